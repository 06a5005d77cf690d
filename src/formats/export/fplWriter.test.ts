import * as fc from 'fast-check';

import { writeFplRoute } from 'formats/export/fplWriter';

import { nameArbitrary, pointsArbitrary } from '../../../test/arbitraries';
import { buildAirportPoint, buildPoint } from '../../../test/builders';

const KPAO = buildAirportPoint('KPAO', 37.46, -122.11);

const listValues = (fpl, tag) =>
  [...fpl.matchAll(new RegExp(`<${tag}>(.*?)</${tag}>`, 'g'))].map(
    ([, value]) => value,
  );
const listIdentifiers = (points) =>
  listValues(writeFplRoute('Trip', points), 'identifier');

it.each([
  ['identifier', /^[A-Z0-9]{1,12}$/],
  ['comment', /^[A-Z0-9 /]{0,25}$/],
  ['route-name', /^[A-Z0-9 /]{0,25}$/],
  ['lat', /^-?\d+(\.\d+)?$/],
])('writes every %s within the schema pattern', (tag, pattern) => {
  fc.assert(
    fc.property(nameArbitrary, pointsArbitrary, (name, points) => {
      const values = listValues(writeFplRoute(name, points), tag);
      expect(values).not.toHaveLength(0);
      values.forEach((value) => expect(value).toMatch(pattern));
    }),
  );
});

it('keeps two points named Bridge apart', () => {
  expect(
    listIdentifiers([buildPoint('Bridge', 1, 1), buildPoint('Bridge', 2, 2)]),
  ).toEqual(['BRIDGE', 'BRIDGE2']);
});

it('keeps long names apart that share their first 12 letters', () => {
  expect(
    listIdentifiers([
      buildPoint('Golden Gate Bridge N', 1, 1),
      buildPoint('Golden Gate Bridge S', 2, 2),
    ]),
  ).toEqual(['GOLDENGATEBR', 'GOLDENGATEB2']);
});

it('lists the airport of a round trip once', () => {
  expect(
    listIdentifiers([
      KPAO,
      buildPoint('Pier', 37, -122),
      { ...KPAO, stop: 'landing' },
    ]),
  ).toEqual(['KPAO', 'PIER']);
});

it('gives an airport its code even when a waypoint before it has the same name', () => {
  expect(
    listValues(
      writeFplRoute('Trip', [buildPoint('KPAO', 1, 1), KPAO]),
      'waypoint-identifier',
    ),
  ).toEqual(['KPAO2', 'KPAO']);
});
