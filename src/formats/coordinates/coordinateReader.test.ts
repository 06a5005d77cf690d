import * as fc from 'fast-check';

import {
  parseCoordinate,
  parsePosition,
} from 'formats/coordinates/coordinateReader';
import {
  formatDecimalPosition,
  formatIcaoPosition,
  formatPosition,
} from 'formats/coordinates/coordinateWriter';

import { positionArbitrary } from '../../../test/arbitraries';

it.each([
  '37.51, -122.255',
  '37.51,-122.255',
  '37.51 −122.255',
  '37.51\t-122.255\n',
  '(37.51, -122.255)',
  '37,51; -122,255',
  '37,51, -122,255',
  '37,51 -122,255',
  '37.51° N, 122.255° W',
  'n37.51 w122.255',
  '122.255W 37.51N',
  'Lat: 37.51, Lon: -122.255',
  'N37°30.60′ W122°15.30′',
  '37 30.6 N 122 15.3 W',
  '37 30.6, -122 15.3',
  `37°30'36"N 122°15'18"W`,
  '37º 30’ 36” N / 122º 15’ 18” W',
  '37:30:36N 122:15:18W',
  '37-30-36.0000N 122-15-18.0000W',
  '373036N1221518W',
  '373036.00N 1221518.00W',
  '3730.6N 12215.3W',
  'N373036 W1221518',
])('reads the pair %j', (text) => {
  expect(parsePosition(text).value).toEqual({
    lat: expect.closeTo(37.51, 8),
    lon: expect.closeTo(-122.255, 8),
  });
});

it.each([
  '',
  '37.5',
  'Pacheco Pass',
  '37N 38N',
  '37 61N 122 10W',
  '37,5,122',
  '-122.1,37.4,0',
])('refuses the pair %j', (text) => {
  expect(parsePosition(text).isOk).toBe(false);
});

it.each([
  ['37 60', /Minutes/],
  ['37 30 60', /Seconds/],
  ['37.5 30', /whole number/],
  ['-37N', /contradicts/],
  ['37E', /N or S/],
  ['1e3', /Enter a number/],
  ['37° 30"', /Enter a number/],
  ['', /required/],
])('names what is wrong with the latitude %j', (text, message) => {
  expect(parseCoordinate(text, 'lat').error).toMatch(message);
});

it('never writes 60 minutes', () => {
  expect(formatPosition({ lat: 37 + 59.9999 / 60, lon: -0.905833 })).toBe(
    'N38°00.00′ W000°54.35′',
  );
});

it.each([formatPosition, formatDecimalPosition, formatIcaoPosition])(
  'reads back what %p writes',
  (formatText) => {
    fc.assert(
      fc.property(positionArbitrary, (position) =>
        expect(parsePosition(formatText(position)).value).toEqual({
          lat: expect.closeTo(position.lat, 3),
          lon: expect.closeTo(position.lon, 3),
        }),
      ),
    );
  },
);
