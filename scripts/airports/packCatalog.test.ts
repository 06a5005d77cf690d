import * as fc from 'fast-check';

import { computeDistanceNm } from 'flight/greatCircle';
import { foldText, listSpellings } from 'utils/searchText';

import { positionArbitrary } from '../../test/arbitraries';
import { catalog } from '../../test/catalog';
import { readSourceAirports } from '../../test/sourceAirports';

// The packed catalog is compared with plain code that runs over the source rows.

const TIERS = {
  large_airport: 0,
  medium_airport: 1,
  small_airport: 2,
  heliport: 3,
  seaplane_base: 3,
  balloonport: 3,
  closed: 4,
};

const airports = readSourceAirports();
const rows = airports.map((airport) => {
  const codes = [
    airport.ident,
    airport.icaoCode,
    airport.iataCode,
    airport.gpsCode,
    airport.localCode,
  ]
    .filter(Boolean)
    .map(foldText);
  return {
    airport,
    codes,
    text: [
      '',
      ...codes,
      ...listSpellings(`${airport.name} ${airport.municipality ?? ''}`),
    ].join(' '),
  };
});

const compareKeys = (firstKey, secondKey) => {
  const index = firstKey.findIndex(
    (value, keyIndex) => value !== secondKey[keyIndex],
  );
  return firstKey[index] < secondKey[index] ? -1 : 1;
};

const searchPlainly = (query) => {
  const code = foldText(query);
  if (query.trim().length < 2 || code === '') return [];
  const wordLists = listSpellings(query).map((spelling) => spelling.split(' '));
  const hasWords = (text, prefix) =>
    wordLists.some((words) =>
      words.every((word) => text.includes(prefix + word)),
    );
  const getSortKey = ({ airport, codes, text }) => {
    const tier = TIERS[airport.type];
    const hasCode = codes.includes(code);
    const runwayFt =
      tier < 2
        ? Math.max(0, ...airport.runways.map(({ lengthFt = 0 }) => lengthFt))
        : 0;
    return [
      codes[0] !== code,
      !hasCode,
      tier,
      !hasCode && !hasWords(text, ' '),
      -runwayFt,
      airport.ident,
    ];
  };
  return rows
    .filter(({ text }) => hasWords(text, ''))
    .map(getSortKey)
    .sort(compareKeys)
    .map((key) => key.at(-1));
};

const createPicker = (items) =>
  fc.noBias(fc.nat(items.length - 1)).map((index) => items[index]);
const airportArbitrary = fc.oneof(
  createPicker(airports),
  createPicker(airports.filter(({ name }) => /[^ -~]/.test(name))),
);

const queryArbitrary = fc.oneof(
  fc
    .tuple(airportArbitrary, fc.nat(10), fc.integer({ min: 2, max: 20 }))
    .map(([{ name }, start, length]) => name.slice(start, start + length)),
  airportArbitrary.map(
    ({ name, municipality = '' }) =>
      `${municipality.slice(0, 3)} ${name.slice(0, 2)}`,
  ),
  airportArbitrary.map(
    ({ iataCode, localCode, ident }) => iataCode ?? localCode ?? ident,
  ),
  fc.stringMatching(/^[a-z0-9 |;öü]{2,5}$/),
);

it('searches exactly as a plain filter and sort does', () => {
  fc.assert(
    fc.property(queryArbitrary, (query) => {
      const expectedIdents = searchPlainly(query);
      const { airports: matches, isTruncated } = catalog.searchAirports(query);
      expect(matches.map(({ ident }) => ident)).toEqual(
        expectedIdents.slice(0, 50),
      );
      expect(isTruncated).toBe(expectedIdents.length > 50);
    }),
  );
});

it('finds the nearest airport that a haversine over all rows finds', () => {
  fc.assert(
    fc.property(positionArbitrary, (position) => {
      const expectedNm = airports.reduce(
        (nearestNm, airport) =>
          Math.min(nearestNm, computeDistanceNm(position, airport)),
        Infinity,
      );
      expect(
        computeDistanceNm(position, catalog.findNearest(position)),
      ).toBeCloseTo(expectedNm, 3);
    }),
    { numRuns: 60 },
  );
});

it('restores every field of an airport', () => {
  fc.assert(
    fc.property(airportArbitrary, (airport) =>
      expect(catalog.findDetails(airport.ident)).toEqual({
        ...airport,
        lat: expect.closeTo(airport.lat, 5),
        lon: expect.closeTo(airport.lon, 5),
      }),
    ),
    { numRuns: 3000 },
  );
});
