import { formatCourse, formatHeading, formatVariation } from 'formats/figures';

import { buildPoint, buildResult } from '../../test/builders';
import reference from '../../test/fixtures/legs.json';

const computeResult = (from, to, overrides) =>
  buildResult([buildPoint('A', ...from), buildPoint('B', ...to)], overrides);
const computeLeg = (from, to) => computeResult(from, to).legs[0];

describe.each(reference.legs)('reference leg: $shows', (expected) => {
  const leg = computeLeg(
    [expected.from.lat, expected.from.lon],
    [expected.to.lat, expected.to.lon],
  );

  it('has the reference distance and true course', () => {
    expect(leg.distanceNm).toBeCloseTo(expected.distanceNm, 2);
    expect(leg.trueCourseDeg).toBeCloseTo(expected.trueCourseDeg, 2);
  });

  if (expected.horizontalFieldNt >= 2000) {
    it('has the reference variation and heading', () => {
      expect(Math.abs(leg.variationDeg - expected.variationDeg)).toBeLessThan(
        0.01,
      );
      expect(leg.magHeadingDeg).toBe(expected.magHeadingDeg);
    });
  }
});

it('adds west variation to the course', () => {
  const leg = computeLeg([0, 0], [0, 1]);
  expect([
    formatVariation(leg.variationDeg),
    formatHeading(leg.magHeadingDeg),
  ]).toEqual(['3.8°W', '094°']);
});

it('matches the LAX to JFK example of the Aviation Formulary', () => {
  const leg = computeLeg(
    [33 + 57 / 60, -(118 + 24 / 60)],
    [40 + 38 / 60, -(73 + 47 / 60)],
  );
  expect(leg.distanceNm).toBeCloseTo(2145.17, 2);
  expect(formatCourse(leg.trueCourseDeg)).toBe('066°');
});

it.each([
  ['zeroLength', [37, -122], [37, -122]],
  ['zeroLength', [10, 180], [10, -180]],
  ['zeroLength', [90, 0], [90, 100]],
  ['fromPole', [-90, -1], [-77.9, 166.5]],
  ['antipodal', [10, 20], [-10, -160]],
])(
  'gives no course or heading for a %s leg from %j to %j',
  (flag, from, to) => {
    const { flags, trueCourseDeg, magHeadingDeg } = computeLeg(from, to);
    expect([flags, trueCourseDeg, magHeadingDeg]).toEqual([
      [flag],
      undefined,
      undefined,
    ]);
  },
);

it('keeps distance, time and fuel on a leg from a pole', () => {
  expect(computeLeg([-90, 0], [-89, 0])).toMatchObject({
    distanceNm: expect.closeTo(60.04),
    eteMin: expect.closeTo(30.02),
    fuel: expect.closeTo(5),
  });
});

it('gives a true course but no heading in the blackout zone', () => {
  const { flags, trueCourseDeg, magHeadingDeg } = computeLeg(
    [86, 140],
    [85, 140],
  );
  expect([flags, trueCourseDeg, magHeadingDeg]).toEqual([
    ['magneticBlackout'],
    180,
    undefined,
  ]);
});

it('flags the compass in the caution zone', () => {
  expect(computeLeg([74.7169, -94.9694], [69.1081, -105.138]).flags).toContain(
    'compassUnreliable',
  );
});

it('flags KSFO to KDEN for its change of magnetic course', () => {
  expect(computeLeg([37.6198, -122.3748], [39.86, -104.6738])).toMatchObject({
    flags: ['courseChange'],
    magHeadingDeg: 63,
    finalMagHeadingDeg: 79,
  });
});

it('does not flag a short leg whose course passes through north', () => {
  expect(computeLeg([37, -122], [38, -121.72]).flags).toEqual([]);
});

it('uses the edition date when the clock is earlier', () => {
  const result = computeResult([64.8, -147.9], [65, -147], {
    date: new Date(0),
  });
  expect(result).toMatchObject({
    dateFlags: ['clockBeforeEdition'],
    variationDate: '2026-08-07T00:00:00.000Z',
    wmmEpoch: 'WMM-2025',
  });
});

it.each([
  ['2029-12-31', []],
  ['2030-01-01', ['modelOutOfDate']],
])('extrapolates the model on %s with the flags %j', (date, dateFlags) => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const result = computeResult([0, 0], [0, 1], { date: new Date(date) });
  consoleError.mockRestore();
  expect(result).toMatchObject({ dateFlags, legs: [{ magHeadingDeg: 93 }] });
});
