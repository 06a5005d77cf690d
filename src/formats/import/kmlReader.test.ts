import { readFileSync } from 'node:fs';

import {
  buildKml,
  buildLargeKml,
  buildPlacemark,
  buildWaypoint,
} from '../../../test/builders';
import {
  listFields,
  listNames,
  readFileContent,
} from '../../../test/importFile';

const readFixture = (name, context) =>
  readFileContent(readFileSync(`test/fixtures/kml/${name}`), context);
const readBody = (body, context) =>
  readFileContent(buildKml(body), context).document;
const listDuplicates = ({ points }) =>
  points.map(({ duplicateOf }) => duplicateOf !== undefined);

it.each([
  'three-points-one-line.kml',
  'WINDOWS-BOM.KML',
  'blank-line-first.kml',
  'prefixed.kml',
])('reads three points and skips the line in %s', (name) => {
  const { document } = readFixture(name);
  expect(listNames(document)).toEqual(['Reservoir', 'Pass', 'Pier']);
  expect(document.skipped).toEqual([
    { name: 'Track', reason: 'A line, not a point' },
  ]);
});

it('keeps names as text', () => {
  expect(listNames(readFixture('names.kml').document).slice(0, 7)).toEqual([
    '007',
    '1E5',
    'true',
    'Mill & Weir',
    'Zürich Süd',
    'A <b> & B',
    '富士山',
  ]);
});

it('shortens a long name to 60 characters and marks it', () => {
  const { fields, isNameShortened } =
    readFixture('names.kml').document.points[7];
  expect([fields.name, isNameShortened]).toEqual([
    'A very long placemark name that goes on well past the sixty',
    true,
  ]);
});

it('reads coordinates in each valid spelling', () => {
  expect(
    listFields(readFixture('coordinates.kml').document).map(({ lat, lon }) => [
      lat,
      lon,
    ]),
  ).toEqual([
    [37.4, -122.1],
    [37.5, -122.2],
    [51.5, 0.001],
    [46.5, 7.5],
  ]);
});

it('skips each invalid coordinate with its reason', () => {
  expect(
    readFixture('coordinates.kml').document.skipped.map(({ reason }) => reason),
  ).toEqual([
    'Latitude must be between −90 and 90',
    'No coordinates',
    'No latitude',
    'Coordinates use decimal commas or have too many parts',
  ]);
});

it.each(['11,57,48,13', '8,50,0 9,51,0'])(
  'skips the coordinates %j',
  (coordinates) => {
    expect(readBody(buildPlacemark('Pin', coordinates)).skipped).toHaveLength(
      1,
    );
  },
);

it('marks a duplicate within the file', () => {
  expect(listDuplicates(readFixture('duplicates.kml').document)).toEqual([
    false,
    true,
    false,
    false,
  ]);
});

it('marks every point when the file is imported again', () => {
  const library = [
    buildWaypoint('Bridge', 50, 8),
    buildWaypoint('Bridge', 50.01, 8.01),
    buildWaypoint('Mast', 50, 8),
  ];
  expect(
    listDuplicates(readFixture('duplicates.kml', { library }).document),
  ).toEqual([true, true, true, true]);
});

it.each([
  ['8.0001,50.0001', true],
  ['7.9999,49.9999', true],
  ['8.00011,50', false],
])('treats %s as a duplicate of 8,50: %s', (coordinates, isDuplicate) => {
  expect(
    listDuplicates(
      readBody(buildPlacemark('Mast', coordinates), {
        library: [buildWaypoint('Mast', 50, 8)],
      }),
    ),
  ).toEqual([isDuplicate]);
});

it.each([
  ['cut-off.kml', /not well-formed/],
  ['latin1.kml', /not UTF-8/],
])('rejects %s and names the cause', (name, reason) => {
  expect(readFixture(name)).toEqual({
    rejection: {
      title: 'Could not read this KML file',
      reason: expect.stringMatching(reason),
    },
  });
});

it.each(['zipped.kmz', 'kmz-renamed.kml'])('rejects %s as KMZ', (name) => {
  expect(readFixture(name).rejection.title).toBe(
    'Unzip KMZ and import the KML',
  );
});

it.each(['<html><body/></html>', 'name,lat,lon'])(
  'rejects %j as not KML',
  (content) => {
    expect(readFileContent(content).rejection.reason).toMatch(/not KML/);
  },
);

it('matches a duplicate name whatever its case, spaces or accent encoding', () => {
  const library = [buildWaypoint('Zürich Süd', 50, 8)];
  expect(
    listDuplicates(
      readBody(buildPlacemark('ZU\u0308RICH\u00a0Süd', '8,50'), { library }),
    ),
  ).toEqual([true]);
});

it('rejects a file over 5 MB', () => {
  expect(
    readFileContent(Buffer.alloc(5 * 1024 * 1024 + 1)).rejection.reason,
  ).toMatch(/too large/);
});

it('lists nested and top-level pins in file order', () => {
  const body = `<Folder><Folder><Folder>${buildPlacemark('Deep', '1,1')}</Folder></Folder></Folder>${buildPlacemark('Top', '2,2')}`;
  expect(listNames(readBody(body))).toEqual(['Deep', 'Top']);
});

it('reads an unnamed point inside a MultiGeometry', () => {
  const body =
    '<Placemark><MultiGeometry><LineString/><Point><coordinates>1,2</coordinates></Point></MultiGeometry></Placemark>';
  expect(listFields(readBody(body))).toEqual([
    { name: 'Point 1', lat: 2, lon: 1 },
  ]);
});

it('accounts for empty placemarks', () => {
  expect(
    readBody(
      '<Placemark></Placemark><Placemark/><Placemark><Point></Point></Placemark>',
    ).skipped,
  ).toHaveLength(3);
});

it('notes a network link', () => {
  expect(
    readBody('<NetworkLink><Link><href>pins.kml</href></Link></NetworkLink>'),
  ).toMatchObject({ hasNetworkLink: true, points: [] });
});

it.each([
  [
    '<![CDATA[<p>Tall <b>mast</b></p><p>R&amp;D</p><script>run()</script>]]>',
    'Tall mast\nR&D',
  ],
  ['One&lt;br&gt;Two', 'One\nTwo'],
  ['Tall <b>red</b> mast', 'Tall red mast'],
  ['Stay &lt; 1500 ft and &gt; 500 ft', 'Stay < 1500 ft and > 500 ft'],
])('reads the description %j as plain text', (description, notes) => {
  expect(
    listFields(
      readBody(
        buildPlacemark(
          'Pin',
          '1,1',
          `<description>${description}</description>`,
        ),
      ),
    )[0].notes,
  ).toBe(notes);
});

describe('a file that is read in many steps', () => {
  const decoy = buildPlacemark('Decoy', '0,0');
  const kml = buildLargeKml(
    600,
    `<!-- </Placemark>${decoy} --><Snippet title="a > b"><![CDATA[</Placemark>${decoy}]]></Snippet><open>1</open>`,
  );

  it('ignores markup in CDATA and comments', () => {
    expect(listNames(readFileContent(kml).document)).toEqual(
      Array.from({ length: 600 }, (_, index) => `Pin ${index + 1}`),
    );
  });

  it('honours prefixes', () => {
    expect(
      readFileContent(kml.replace(/<(\/?)(\w)/g, '<$1k:$2')).document.points,
    ).toHaveLength(600);
  });

  it.each([
    ['a mismatched tag', kml.replace('Pin 400</name>', 'Pin 400</nam>')],
    [
      'a bare ampersand in an unused element',
      kml.replace('Pin 400</name>', 'Pin 400</name><open>a & b</open>'),
    ],
    ['an unclosed folder', kml.replace('<Document>', '<Document><Folder>')],
    ['an unclosed comment', kml.replace('</Document>', '<!-- </Document>')],
    ['a missing end', kml.replace('</kml>', '')],
    ['a second root', `${kml}<kml/>`],
  ])('rejects %s', (_, content) => {
    expect(readFileContent(content).rejection?.reason).toMatch(
      /not well-formed/,
    );
  });
});
