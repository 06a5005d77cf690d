import * as fc from 'fast-check';

import { computeDistanceNm } from 'flight/greatCircle';
import { buildKdTree, findNearestRow } from 'services/airports/kdTree';
import { packPositions } from 'services/airports/positionTable';

import { positionArbitrary } from '../../../test/arbitraries';

// Spans a few cells of the bounding-box grid, where rounding a bound inwards would lose a row.
const clusteredArbitrary = fc.noBias(
  fc.record({
    lat: fc.nat(300_000).map((microdegrees) => 47 + microdegrees / 1e6),
    lon: fc.nat(300_000).map((microdegrees) => 8 + microdegrees / 1e6),
  }),
);

const findNearestIndex = (positions, target) => {
  const packed = packPositions(positions);
  return findNearestRow(buildKdTree(packed, positions.length), packed, target);
};

it.each([
  ['anywhere on the globe', positionArbitrary],
  ['in one cluster', clusteredArbitrary],
])('agrees with a full scan of positions %s', (_, arbitrary) => {
  fc.assert(
    fc.property(
      fc.array(arbitrary, { minLength: 1, maxLength: 300, size: 'max' }),
      arbitrary,
      (positions, target) => {
        const distancesNm = positions.map((position) =>
          computeDistanceNm(target, position),
        );
        expect(distancesNm[findNearestIndex(positions, target)]).toBeCloseTo(
          Math.min(...distancesNm),
          3,
        );
      },
    ),
    // Shrinking a failure of this size takes many minutes.
    { endOnFailure: true },
  );
});

it('returns the first of many rows at one position', () => {
  const positions = [
    ...Array(40).fill({ lat: 10, lon: 10 }),
    ...Array(100).fill({ lat: 50, lon: 8 }),
  ];
  expect(findNearestIndex(positions, { lat: 51, lon: 8 })).toBe(40);
});
