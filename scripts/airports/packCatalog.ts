import { buildKdTree } from 'services/airports/kdTree';
import { buildLineTable } from 'services/airports/lineTable';
import { buildNgramIndex } from 'services/airports/ngramIndex';
import type {
  PackedCatalog,
  PackedDetails,
} from 'services/airports/packedCatalog';
import { packPositions } from 'services/airports/positionTable';
import {
  encodeAttributeLine,
  encodeFacilityLine,
  encodeSearchLine,
} from 'services/airports/rowCodec';
import type { AirportType, DetailedAirport } from 'types/airport';

const TIER_COUNT = 5;
const TIERS: Record<AirportType, number> = {
  large_airport: 0,
  medium_airport: 1,
  small_airport: 2,
  heliport: 3,
  seaplane_base: 3,
  balloonport: 3,
  closed: 4,
};

/**
 * Among large and medium airports, the longest runway stands for importance. The rest stay in
 * ident order, which keeps a country's words in few blocks of the index.
 */
const getImportance = ({ type, runways }: DetailedAirport): number =>
  TIERS[type] <= TIERS.medium_airport
    ? Math.max(0, ...runways.map(({ lengthFt = 0 }) => lengthFt))
    : 0;

const compareRank = (first: DetailedAirport, second: DetailedAirport): number =>
  TIERS[first.type] - TIERS[second.type] ||
  getImportance(second) - getImportance(first) ||
  (first.ident < second.ident ? -1 : 1);

export interface PackedAirports {
  catalog: PackedCatalog;
  details: PackedDetails;
}

export const packCatalog = (airports: DetailedAirport[]): PackedAirports => {
  const rows = [...airports].sort(compareRank);
  const searchLines = buildLineTable(rows.map(encodeSearchLine));
  const positions = packPositions(rows);
  return {
    catalog: {
      tierEndRows: Array.from(
        { length: TIER_COUNT },
        (_, tier) => rows.filter(({ type }) => TIERS[type] <= tier).length,
      ),
      searchLines,
      attributeLines: buildLineTable(rows.map(encodeAttributeLine)),
      positions,
      ngramIndex: buildNgramIndex(searchLines),
    },
    details: {
      facilityLines: buildLineTable(rows.map(encodeFacilityLine)),
      kdTree: buildKdTree(positions, rows.length),
    },
  };
};
