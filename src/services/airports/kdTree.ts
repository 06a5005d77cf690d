import { convertToRadians } from 'flight/angles';
import {
  computeBoundingBox,
  computeBoxDistance,
  findLongestAxis,
  packBoxes,
  type BoundingBox,
} from 'services/airports/boundingBoxes';
import { packIntegers, readInteger } from 'services/airports/integerArray';
import { readPosition } from 'services/airports/positionTable';
import type { Position } from 'types/position';

const ROW_WIDTH = 4;
const MAX_LEAF_ROWS = 32;

/**
 * A k-d tree over unit vectors, so the poles and the antimeridian need no special case.
 * Node n covers a range of `rows`, whose halves belong to nodes 2n + 1 and 2n + 2.
 */
export interface KdTree {
  rows: string;
  /** One per node. Splitting planes alone prune poorly for a position far from land. */
  boxes: string;
  firstLeaf: number;
}

const convertToUnitVector = ({ lat, lon }: Position): number[] => {
  const latRad = convertToRadians(lat);
  const lonRad = convertToRadians(lon);
  return [
    Math.cos(latRad) * Math.cos(lonRad),
    Math.cos(latRad) * Math.sin(lonRad),
    Math.sin(latRad),
  ];
};

export const buildKdTree = (positions: string, rowCount: number): KdTree => {
  const vectors = Array.from({ length: rowCount }, (_, row) =>
    convertToUnitVector(readPosition(positions, row)),
  );
  const depth = Math.max(0, Math.ceil(Math.log2(rowCount / MAX_LEAF_ROWS)));
  const firstLeaf = 2 ** depth - 1;
  const boxes: BoundingBox[] = [];

  const arrangeRows = (node: number, rows: number[]): number[] => {
    boxes[node] = computeBoundingBox(rows.map((row) => vectors[row]));
    if (node >= firstLeaf) return rows;
    const axis = findLongestAxis(boxes[node]);
    rows.sort((first, second) => vectors[first][axis] - vectors[second][axis]);
    const middle = Math.floor(rows.length / 2);
    return [
      ...arrangeRows(2 * node + 1, rows.slice(0, middle)),
      ...arrangeRows(2 * node + 2, rows.slice(middle)),
    ];
  };

  const rows = arrangeRows(0, [...vectors.keys()]);
  return {
    rows: packIntegers(rows, ROW_WIDTH),
    boxes: packBoxes(boxes),
    firstLeaf,
  };
};

/** Of rows at the same distance, returns the first. */
export const findNearestRow = (
  { rows, boxes, firstLeaf }: KdTree,
  positions: string,
  position: Position,
): number => {
  const target = convertToUnitVector(position);
  let nearestRow = 0;
  let nearestDistance = Infinity;

  const visitRow = (row: number): void => {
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
  };

  const visitNode = (node: number, start: number, end: number): void => {
    if (node >= firstLeaf) {
      for (let index = start; index < end; index++)
        visitRow(readInteger(rows, ROW_WIDTH, index));
      return;
    }
    const middle = Math.floor((start + end) / 2);
    const children = [
      { node: 2 * node + 1, start, end: middle },
      { node: 2 * node + 2, start: middle, end },
    ]
      .map((child) => ({
        child,
        distance: computeBoxDistance(boxes, child.node, target),
      }))
      .sort((first, second) => first.distance - second.distance);
    for (const { child, distance } of children) {
      if (distance <= nearestDistance)
        visitNode(child.node, child.start, child.end);
    }
  };

  visitNode(0, 0, rows.length / ROW_WIDTH);
  return nearestRow;
};
