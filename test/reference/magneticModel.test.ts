import { model as createWmm } from 'geomagnetism';

import { createMagneticModel } from 'flight/magneticModel';

import { readReferenceFile } from './referenceFiles';

const convertDecimalYear = (decimalYear) => {
  const year = Math.floor(decimalYear);
  return new Date(
    Date.UTC(year) +
      (decimalYear - year) * (Date.UTC(year + 1) - Date.UTC(year)),
  );
};

const TEST_VALUES = String(readReferenceFile('wmm/WMM2025_TEST_VALUES.txt'))
  .split('\n')
  .filter((line) => /^\d/.test(line))
  .map((line) => {
    const [decimalYear, altitudeKm, lat, lon, declinationDeg, , horizontalNt] =
      line.trim().split(/\s+/).map(Number);
    return {
      date: convertDecimalYear(decimalYear),
      altitudeKm,
      lat,
      lon,
      declinationDeg,
      horizontalNt,
    };
  });

it('has all 100 of NOAA’s values', () => {
  expect(TEST_VALUES).toHaveLength(100);
});

describe.each(TEST_VALUES)(
  'at $lat, $lon',
  ({ date, altitudeKm, lat, lon, declinationDeg, horizontalNt }) => {
    const { decl } = createWmm(date).point([lat, lon, altitudeKm]);

    it('the model is within 0.01° of NOAA', () => {
      expect(Math.abs(decl - declinationDeg)).toBeLessThan(0.01);
    });

    it('the app gives that variation outside the blackout zone', () => {
      expect(
        createMagneticModel(date, new Date(0)).getField(
          { lat, lon },
          altitudeKm,
        ),
      ).toEqual({
        variationDeg: horizontalNt < 2000 ? undefined : decl,
        isCompassUnreliable: horizontalNt < 6000,
      });
    });
  },
);
