import * as fc from 'fast-check';

import { computeShortfall } from 'flight/fuel';
import { calculationResultSchema } from 'types/calculationResult';
import { sumBy } from 'utils/collections';

import { pointsArbitrary } from '../../test/arbitraries';
import {
  buildAircraft,
  buildPoint,
  buildResult,
  SIXTY_NM_DEG,
} from '../../test/builders';

/** One point for each stop, 60 NM apart: 30 minutes and 5 USG a leg. */
const buildLine = (...stops) =>
  stops.map((stop, index) =>
    buildPoint(`P${index}`, 0, index * SIXTY_NM_DEG, { stop }),
  );
const NONE = undefined;

it('adds trip, taxi and reserve fuel', () => {
  expect(buildResult(buildLine(NONE, NONE)).totals).toMatchObject({
    eteMin: expect.closeTo(30),
    tripFuel: expect.closeTo(5),
    taxiFuel: 1,
    reserveFuel: 7.5,
    requiredFuel: expect.closeTo(13.5),
  });
});

it.each([
  [12.04, 12, 0.1],
  [13.5, 12, 1.5],
  [12.3, 12, 0.3],
  [8.3 + 1.1 + 8.3, 17.7, 0],
  [100, undefined, 0],
])(
  'required fuel %d against %s is short by %d',
  (requiredFuel, usableFuel, shortfall) => {
    expect(computeShortfall(requiredFuel, usableFuel)).toBe(shortfall);
  },
);

it('adds taxi and climb fuel for each departure', () => {
  const { totals } = buildResult(buildLine(NONE, 'landing', NONE, NONE), {
    aircraft: buildAircraft({ climbFuel: 2 }),
  });
  expect(totals).toMatchObject({
    taxiFuel: 2,
    climbFuel: 4,
    requiredFuel: expect.closeTo(28.5),
  });
});

it('ignores a stop on the first and last points', () => {
  const { stretches } = buildResult(buildLine('refuel', 'refuel'), {
    alternate: buildPoint('ALT', 0, 0),
  });
  expect(stretches).toMatchObject([{ departureCount: 1 }]);
});

it('gives each stretch between refuellings its own reserve and fuel', () => {
  const { stretches } = buildResult(buildLine(NONE, 'refuel', NONE, NONE), {
    aircraft: buildAircraft({ usableFuel: 20 }),
    fuelOnBoard: 15,
  });
  expect(stretches).toMatchObject([
    {
      fromName: 'P0',
      toName: 'P1',
      requiredFuel: expect.closeTo(13.5),
      availableFuel: 15,
    },
    {
      fromName: 'P1',
      toName: 'P3',
      requiredFuel: expect.closeTo(18.5),
      availableFuel: 20,
    },
  ]);
});

it('adds the alternate to the required fuel but not to the trip', () => {
  const { totals } = buildResult(buildLine(NONE, NONE), {
    alternate: buildPoint('ALT', 0, 1.5 * SIXTY_NM_DEG),
  });
  expect(totals).toMatchObject({
    distanceNm: expect.closeTo(60),
    alternateFuel: expect.closeTo(2.5),
    requiredFuel: expect.closeTo(16),
  });
});

it('tracks the fuel remaining through a landing and a refuelling', () => {
  const { legs } = buildResult(buildLine(NONE, 'landing', 'refuel', NONE), {
    aircraft: buildAircraft({ usableFuel: 40, climbFuel: 1 }),
    fuelOnBoard: 30,
  });
  expect(legs.map(({ remainingFuel }) => Math.round(remainingFuel))).toEqual([
    23, 16, 33,
  ]);
});

it('marks only the leg on which the reserve is first touched', () => {
  const { legs } = buildResult(buildLine(NONE, NONE, NONE, NONE), {
    fuelOnBoard: 13.5,
  });
  expect(legs.map(({ flags }) => flags)).toEqual([[], ['reserveTouched'], []]);
});

it('costs 36 minutes and 14.5 USG in a 20 kt headwind', () => {
  expect(buildResult(buildLine(NONE, NONE)).headwindCases[1]).toMatchObject({
    headwindKt: 20,
    eteMin: expect.closeTo(36),
    requiredFuel: expect.closeTo(14.5),
  });
});

it('marks the headwinds that exceed the fuel', () => {
  const { headwindCases } = buildResult(buildLine(NONE, NONE), {
    fuelOnBoard: 14.5,
  });
  expect(headwindCases.map(({ isFuelExceeded }) => isFuelExceeded)).toEqual([
    false,
    false,
    true,
  ]);
});

it('leaves out a headwind at the TAS', () => {
  const { headwindCases } = buildResult(buildLine(NONE, NONE), {
    aircraft: buildAircraft({ cruiseTasKt: 30 }),
  });
  expect(headwindCases.map(({ headwindKt }) => headwindKt)).toEqual([10, 20]);
});

describe('anywhere on the globe', () => {
  const resultArbitrary = pointsArbitrary.map(([first, ...rest]) => {
    const antipode = buildPoint(
      'Antipode',
      -first.lat,
      first.lon > 0 ? first.lon - 180 : first.lon + 180,
      { stop: 'refuel' },
    );
    return buildResult([first, first, antipode, ...rest], { fuelOnBoard: 30 });
  });

  it('gives finite numbers and angles in range', () => {
    fc.assert(
      fc.property(resultArbitrary, (result) =>
        expect(calculationResultSchema.safeParse(result).error).toBeUndefined(),
      ),
    );
  });

  it('gives totals equal to their parts', () => {
    fc.assert(
      fc.property(resultArbitrary, ({ legs, totals, stretches }) => {
        expect(totals.distanceNm).toBeCloseTo(
          sumBy(legs, (leg) => leg.distanceNm),
          6,
        );
        expect(totals.eteMin).toBeCloseTo(totals.distanceNm / 2, 6);
        expect(totals.tripFuel).toBeCloseTo(
          sumBy(stretches, (stretch) => stretch.tripFuel),
          6,
        );
        expect(totals.requiredFuel).toBeCloseTo(
          totals.distanceNm / 12 + 2 + 7.5,
          6,
        );
      }),
    );
  });

  it('gives a reason for every missing heading', () => {
    fc.assert(
      fc.property(resultArbitrary, ({ legs }) =>
        expect(
          legs.filter(
            ({ magHeadingDeg, flags }) =>
              magHeadingDeg === undefined && flags.length === 0,
          ),
        ).toEqual([]),
      ),
    );
  });
});
