import { packIntegers, readInteger } from 'services/airports/integerArray';

const AXES = [0, 1, 2];
// Bounds are rounded outwards to a grid of about 10 km, so that each fits in two characters.
const CELLS_PER_UNIT = 640;
const BOUND_WIDTH = 2;

/** The extent of some unit vectors along each axis, in grid cells. */
export type BoundingBox = { min: number; max: number }[];

const convertToCells = (coordinate: number): number =>
  (coordinate + 1) * CELLS_PER_UNIT;

export const computeBoundingBox = (vectors: number[][]): BoundingBox =>
  AXES.map((axis) => {
    const cells = vectors.map((vector) => convertToCells(vector[axis]));
    return {
      min: Math.floor(cells.reduce((min, cell) => Math.min(min, cell))),
      max: Math.ceil(cells.reduce((max, cell) => Math.max(max, cell))),
    };
  });

export const findLongestAxis = (box: BoundingBox): number => {
  const lengths = box.map(({ min, max }) => max - min);
  return lengths.indexOf(Math.max(...lengths));
};

export const packBoxes = (boxes: BoundingBox[]): string =>
  packIntegers(
    boxes.flat().flatMap(({ min, max }) => [min, max]),
    BOUND_WIDTH,
  );

/** Returns the distance from the unit vector `target` to a packed box, or 0 inside it. */
export const computeBoxDistance = (
  packed: string,
  boxIndex: number,
  target: number[],
): number => {
  const gaps = AXES.map((axis) => {
    const minIndex = (boxIndex * AXES.length + axis) * 2;
    const min = readInteger(packed, BOUND_WIDTH, minIndex);
    const max = readInteger(packed, BOUND_WIDTH, minIndex + 1);
    const cell = convertToCells(target[axis]);
    return Math.max(0, min - cell, cell - max);
  });
  return Math.hypot(...gaps) / CELLS_PER_UNIT;
};
