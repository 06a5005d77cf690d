import type { LineTable } from 'services/airports/lineTable';

/**
 * The bundled airport file. Rows are in search rank order. Every string is
 * ASCII, which Hermes stores at one byte a character. See docs/architecture.md.
 */
export interface PackedCatalog {
  /** The exclusive end row of each tier: large, medium, small, other, closed. */
  tierEndRows: number[];
  searchLines: LineTable;
  attributeLines: LineTable;
  facilityLines: LineTable;
  positions: string;
  ngramIndex: string;
  kdTree: string;
}
