import * as fc from 'fast-check';

import { computeDistanceNm } from 'flight/greatCircle';
import { snapshotAirport, snapshotWaypoint } from 'flight/points';
import {
  createPointLookup,
  readRouteString,
} from 'formats/routeString/routeStringReader';
import { writeRouteString } from 'formats/routeString/routeStringWriter';

import { pointsArbitrary } from '../../../test/arbitraries';
import { buildAirportPoint, buildWaypoint } from '../../../test/builders';
import { catalog } from '../../../test/catalog';

const waypoints = [
  buildWaypoint('Rhine bridge', 50, 8, { ident: 'BRIDGE' }),
  buildWaypoint('Bay bridge', 37.8, -122.4, { ident: 'BRIDGE' }),
];
const lookUpPoints = createPointLookup(waypoints, catalog.findByCode);
const readTokens = (text, choices) =>
  readRouteString(text, lookUpPoints, choices).value;

it('reads codes and coordinates in any case, with any separator', () => {
  expect(
    readTokens('kpao dct KSNS, 3530N12030W - ksbp').map(({ point }) => point),
  ).toMatchObject([
    { ident: 'KPAO' },
    { ident: 'KSNS' },
    { kind: 'coordinate', lat: 35.5, lon: -120.5 },
    { ident: 'KSBP' },
  ]);
});

it('keeps the dash inside an ident', () => {
  expect(readTokens('US-0042')).toMatchObject([
    { point: { refId: 'US-0042' } },
  ]);
});

it.each(['ZZZZ9', '9530N12030W', '3560N12030W', '***'])(
  'names the bad token %s',
  (token) => {
    expect(readTokens(`KPAO ${token} KMOD`).map(({ error }) => error)).toEqual([
      undefined,
      expect.stringContaining(token),
      undefined,
    ]);
  },
);

it.each([
  ['KSFO BRIDGE KOAK', 'Bay bridge'],
  ['EDDF BRIDGE', 'Rhine bridge'],
])('resolves the ident in %s to the %s', (text, name) => {
  expect(readTokens(text)[1].point.name).toBe(name);
});

it('prefers the meaning that the user chose', () => {
  const { key } = readTokens('KSFO BRIDGE')[1];
  expect(readTokens('KSFO BRIDGE', { [key]: 0 })[1].point.name).toBe(
    'Rhine bridge',
  );
});

it('prefers an open airport to a nearer closed one', () => {
  const meanings = [
    buildAirportPoint('AAA', 1, 1, { airportType: 'closed' }),
    buildAirportPoint('AAA', 2, 2),
  ];
  expect(readRouteString('00N000E AAA', () => meanings).value[1].point).toBe(
    meanings[1],
  );
});

it('refuses more than 100 points', () => {
  expect(readRouteString('KSFO '.repeat(101), lookUpPoints).error).toBe(
    'A route holds at most 100 points; this one has 101',
  );
});

it('writes coordinates for an ident that would read back as another point', () => {
  const points = [...lookUpPoints('KSFO'), snapshotWaypoint(waypoints[0])];
  expect(writeRouteString(points, lookUpPoints)).toBe('KSFO DCT 5000N00800E');
});

it('reads back any written route to within 40 metres', () => {
  fc.assert(
    fc.property(pointsArbitrary, (coordinates) => {
      const points = coordinates.map((point, index) =>
        index % 2 ? point : snapshotAirport(catalog.findNearest(point)),
      );
      const tokens = readTokens(writeRouteString(points, lookUpPoints));
      expect(tokens).toHaveLength(points.length);
      tokens.forEach(({ point }, index) =>
        expect(computeDistanceNm(point, points[index])).toBeLessThan(0.02),
      );
    }),
  );
});
