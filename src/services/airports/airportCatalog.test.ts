import { getChartCode } from 'flight/points';

import { catalog } from '../../../test/catalog';

const searchIdents = (query) =>
  catalog.searchAirports(query).airports.map(({ ident }) => ident);

it.each([
  'KSFO',
  ' ksfo ',
  'sfo',
  'francisco san',
  'San-Francisco International',
])('finds San Francisco first for %j', (query) => {
  expect(searchIdents(query)[0]).toBe('KSFO');
});

it.each([
  ['Königsdorf', 'DE-0066'],
  ['Ko\u0308nigsdorf', 'DE-0066'],
  ['Konigsdorf', 'DE-0066'],
  ['Koenigsdorf', 'DE-0066'],
  ['lodz', 'EPLL'],
  ['ŁÓDŹ', 'EPLL'],
  ['tromso', 'ENTC'],
  ['giessen', 'EDFL'],
  ['Gießen', 'EDFL'],
  ['Þórshöfn', 'BITN'],
  ['Đà Nẵng', 'VVDN'],
  ['O’Hare', 'KORD'],
  ["o'hare", 'KORD'],
  ['eathro', 'EGLL'],
])('finds %s', (query, ident) => {
  expect(searchIdents(query)).toContain(ident);
});

it.each(['', 'k', ' k ', '--', 'zzzzqq'])('finds nothing for %j', (query) => {
  expect(searchIdents(query)).toEqual([]);
});

it('caps the list at 50 and says so', () => {
  const { airports, isTruncated } = catalog.searchAirports('san');
  expect([airports.length, isTruncated]).toEqual([50, true]);
});

it.each([
  ['KE16', 'E16'],
  ['00A', '00A'],
  ['KSFO', 'KSFO'],
  ['US-0042', '51AR'],
  ['DE-0066', 'DE-0066'],
])('shows %s as %s and finds it by that code', (ident, code) => {
  expect(getChartCode(catalog.findDetails(ident))).toBe(code);
  expect(searchIdents(code)[0]).toBe(ident);
});

it('holds runways', () => {
  expect(catalog.findDetails('KSFO').runways).toContainEqual(
    expect.objectContaining({ designator: '10L/28R', lengthFt: 11870 }),
  );
});
