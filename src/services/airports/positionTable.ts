import { packIntegers, readInteger } from 'services/airports/integerArray';
import type { Position } from 'types/position';

// A microdegree is at most 11 cm.
const UNITS_PER_DEGREE = 1e6;
const OFFSET_UNITS = 180 * UNITS_PER_DEGREE;
const COORDINATE_WIDTH = 6;

export const packPositions = (positions: Position[]): string =>
  packIntegers(
    positions
      .flatMap(({ lat, lon }) => [lat, lon])
      .map((degrees) => Math.round(degrees * UNITS_PER_DEGREE) + OFFSET_UNITS),
    COORDINATE_WIDTH,
  );

const readDegrees = (packed: string, index: number): number =>
  (readInteger(packed, COORDINATE_WIDTH, index) - OFFSET_UNITS) /
  UNITS_PER_DEGREE;

export const readPosition = (packed: string, row: number): Position => ({
  lat: readDegrees(packed, row * 2),
  lon: readDegrees(packed, row * 2 + 1),
});
