import type { KdTree } from 'services/airports/kdTree';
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

  positions: string;
  ngramIndex: string;
}

/** The part that search does not need. Its rows are those of the catalog. */
export interface PackedDetails {
  facilityLines: LineTable;
  kdTree: KdTree;
}
