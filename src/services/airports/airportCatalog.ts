import { MAX_SEARCH_RESULTS, MIN_SEARCH_CHARACTERS } from 'constants/limits';
import { findNearestRow } from 'services/airports/kdTree';
import { readLine } from 'services/airports/lineTable';
import type {
  PackedCatalog,
  PackedDetails,
} from 'services/airports/packedCatalog';
import { readPosition } from 'services/airports/positionTable';
import { decodeAirport, decodeFacilities } from 'services/airports/rowCodec';
import { findRowsByCode, findRowsByQuery } from 'services/airports/rowSearch';
import type { Airport, DetailedAirport } from 'types/airport';
import type { Position } from 'types/position';

export interface AirportMatches {
  airports: Airport[];
  /** True when more airports match than are returned. */
  isTruncated: boolean;
}

export interface AirportCatalog {
  searchAirports: (query: string) => AirportMatches;
  findByCode: (code: string) => Airport[];
  findNearest: (position: Position) => Airport;
  findDetails: (ident: string) => DetailedAirport | undefined;
}

export const createAirportCatalog = (
  packed: PackedCatalog,
  loadDetails: () => PackedDetails,
): AirportCatalog => {
  const readAirport = (row: number): Airport =>
    decodeAirport(
      readLine(packed.searchLines, row),
      readLine(packed.attributeLines, row),
      readPosition(packed.positions, row),
    );

  return {
    searchAirports: (query) => {
      const rows =
        query.trim().length < MIN_SEARCH_CHARACTERS
          ? []
          : findRowsByQuery(packed, query, MAX_SEARCH_RESULTS + 1);
      return {
        airports: rows.slice(0, MAX_SEARCH_RESULTS).map(readAirport),
        isTruncated: rows.length > MAX_SEARCH_RESULTS,
      };
    },
    findByCode: (code) => findRowsByCode(packed, code).map(readAirport),
    findNearest: (position) =>
      readAirport(
        findNearestRow(loadDetails().kdTree, packed.positions, position),
      ),
    findDetails: (ident) => {
      const row = findRowsByCode(packed, ident).find(
        (candidate) => readAirport(candidate).ident === ident,
      );
      if (row === undefined) return undefined;
      return {
        ...readAirport(row),
        ...decodeFacilities(readLine(loadDetails().facilityLines, row)),
      };
    },
  };
};
