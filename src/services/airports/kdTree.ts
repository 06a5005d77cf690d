import { convertToRadians } from 'flight/angles';
import { packIntegers, readInteger } from 'services/airports/integerArray';
import { readPosition } from 'services/airports/positionTable';
import type { Position } from 'types/position';

// An implicit k-d tree of row indexes: the middle of each range is its node. Positions
// are unit vectors, so the poles and the antimeridian need no special case.
const ROW_WIDTH = 4;
const AXIS_COUNT = 3;

const convertToUnitVector = ({ lat, lon }: Position): number[] => {
  const latRad = convertToRadians(lat);
  const lonRad = convertToRadians(lon);
  return [
    Math.cos(latRad) * Math.cos(lonRad),
    Math.cos(latRad) * Math.sin(lonRad),
    Math.sin(latRad),
  ];
};

export const buildKdTree = (positions: string, rowCount: number): string => {
  const vectors = Array.from({ length: rowCount }, (_, row) =>
    convertToUnitVector(readPosition(positions, row)),
  );

  const arrangeRows = (rows: number[], axis: number): number[] => {
    if (rows.length <= 1) return rows;
    rows.sort((first, second) => vectors[first][axis] - vectors[second][axis]);
    const middle = Math.floor(rows.length / 2);
    const nextAxis = (axis + 1) % AXIS_COUNT;
    return [
      ...arrangeRows(rows.slice(0, middle), nextAxis),
      rows[middle],
      ...arrangeRows(rows.slice(middle + 1), nextAxis),
    ];
  };

  return packIntegers(arrangeRows([...vectors.keys()], 0), ROW_WIDTH);
};

export const findNearestRow = (
  kdTree: string,
  positions: string,
  position: Position,
): number => {
  const target = convertToUnitVector(position);
  // The distance along each axis from the target to the bounding box being visited.
  const boxOffsets = [0, 0, 0];
  let nearestRow = 0;
  let nearestDistance = Infinity;

  const visitRange = (start: number, end: number, axis: number): void => {
    if (start >= end) return;
    const middle = Math.floor((start + end) / 2);
    const row = readInteger(kdTree, ROW_WIDTH, middle);
    const vector = convertToUnitVector(readPosition(positions, row));
    const distance = Math.hypot(
      target[0] - vector[0],
      target[1] - vector[1],
      target[2] - vector[2],
    );
    if (
      distance < nearestDistance ||
      (distance === nearestDistance && row < nearestRow)
    ) {
      nearestRow = row;
      nearestDistance = distance;
    }

    const nextAxis = (axis + 1) % AXIS_COUNT;
    const planeOffset = target[axis] - vector[axis];
    const isLowerHalfNearer = planeOffset < 0;
    if (isLowerHalfNearer) visitRange(start, middle, nextAxis);
    else visitRange(middle + 1, end, nextAxis);

    const previousOffset = boxOffsets[axis];
    boxOffsets[axis] = planeOffset;
    if (
      Math.hypot(boxOffsets[0], boxOffsets[1], boxOffsets[2]) <= nearestDistance
    ) {
      if (isLowerHalfNearer) visitRange(middle + 1, end, nextAxis);
      else visitRange(start, middle, nextAxis);
    }
    boxOffsets[axis] = previousOffset;
  };

  visitRange(0, kdTree.length / ROW_WIDTH, 0);
  return nearestRow;
};
