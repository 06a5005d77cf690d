import { execFileSync } from 'node:child_process';

import { parse } from 'csv-parse/sync';

import { writeGpxRoute, writeGpxWaypoints } from 'formats/export/gpxWriter';
import { writeKmlRoute, writeKmlWaypoints } from 'formats/export/kmlWriter';

import { buildPoint, MARKUP_NAME } from '../builders';
import { listFields, readFileContent } from '../importFile';

const POINTS = [
  buildPoint('Zürich Süd', 47.3, 8.5),
  buildPoint(MARKUP_NAME, -33.923621, 150.990792),
  buildPoint('007', 51.5, -0.905833),
];
const EXPECTED = POINTS.map(({ name, lat, lon }) => ({ name, lat, lon }));
const CSV = [
  'name,lat,lon',
  ...POINTS.map(
    ({ name, lat, lon }) => `"${name.replaceAll('"', '""')}",${lat},${lon}`,
  ),
].join('\n');

const convertText = (input, inputFormat, outputFormat, filters = []) =>
  execFileSync(
    'gpsbabel',
    [
      '-i',
      inputFormat,
      '-f',
      '-',
      ...filters.flatMap((filter) => ['-x', filter]),
      '-o',
      outputFormat,
      '-F',
      '-',
    ],
    {
      input,
      encoding: 'utf8',
      env: { ...process.env, LC_ALL: 'C.UTF-8' },
    },
  );

it.each([
  ['GPX waypoints', 'gpx', writeGpxWaypoints(POINTS), []],
  ['KML waypoints', 'kml', writeKmlWaypoints(POINTS), []],
  [
    'GPX route',
    'gpx',
    writeGpxRoute(MARKUP_NAME, POINTS),
    ['transform,wpt=rte,del'],
  ],
  [
    'KML route',
    'kml',
    writeKmlRoute(MARKUP_NAME, POINTS),
    ['nuketypes,tracks'],
  ],
])('GPSBabel reads our %s', (_, format, content, filters) => {
  const rows = parse(convertText(content, format, 'unicsv', filters), {
    columns: true,
  });
  expect(
    rows.map((row) => ({
      name: row.Name,
      lat: Number(row.Latitude),
      lon: Number(row.Longitude),
    })),
  ).toEqual(EXPECTED);
});

it.each(['gpx', 'gpx,gpxver=1.1', 'kml'])(
  'we read the waypoints that GPSBabel writes as %s',
  (format) => {
    expect(
      listFields(readFileContent(convertText(CSV, 'unicsv', format)).document),
    ).toMatchObject(EXPECTED);
  },
);

it('we read a GPX route that GPSBabel writes', () => {
  const { routes } = readFileContent(
    convertText(CSV, 'unicsv', 'gpx', ['transform,rte=wpt,del']),
  ).document;
  expect(listFields(routes[0])).toMatchObject(EXPECTED);
});
