import { listFields, readFileContent } from '../importFile';
import { readReferenceFile } from './referenceFiles';

const readDocument = (relativePath) =>
  readFileContent(readReferenceFile(relativePath)).document;

const describePoint = (point) =>
  point
    ? expect.objectContaining({ ...point, name: point.name ?? 'Point 1' })
    : undefined;

it.each(
  Object.entries(JSON.parse(readReferenceFile('kml/public/expected.json'))),
)('reads %s as counted independently', (fileName, expected) => {
  const document = readDocument(`kml/public/${fileName}`);
  const fields = listFields(document);
  expect({
    points: fields.length,
    skipped: document.skipped.length,
    first: fields[0],
    last: fields.at(-1),
  }).toEqual({
    ...expected,
    first: describePoint(expected.first),
    last: describePoint(expected.last),
  });
});

it.each([
  ['wpt', 40, []],
  ['opencpn', 16, [['Around Orcas', 16, undefined]]],
  [
    'trek',
    120,
    [
      [
        'Imported route 1',
        120,
        'A route holds at most 100 points; this one has 120',
      ],
    ],
  ],
])('reads the GPX file %s', (name, pointCount, expectedRoutes) => {
  const { points, routes } = readDocument(`gpx/togeojson-${name}.gpx`);
  expect(points).toHaveLength(pointCount);
  expect(
    routes.map((route) => [route.name, route.points.length, route.error]),
  ).toEqual(expectedRoutes);
});
