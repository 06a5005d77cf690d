import { readFileSync } from 'node:fs';

import * as fc from 'fast-check';

import { RECORD_NAMES } from 'constants/records';
import { writeFplRoute } from 'formats/export/fplWriter';
import { writeGpxRoute } from 'formats/export/gpxWriter';
import {
  createWaypointDraft,
  editCoordinate,
  validateWaypointDraft,
} from 'formats/forms/waypointDraft';
import { parseNumber } from 'formats/numberText';
import { readBackup } from 'formats/records/backup';
import { decodeRecord } from 'formats/records/recordCodec';
import { RECORD_SCHEMAS } from 'formats/records/recordSchemas';
import { buildReport } from 'formats/report/report';
import {
  createPointLookup,
  readRouteString,
} from 'formats/routeString/routeStringReader';
import { positionSchema } from 'types/position';
import { pointSnapshotSchema } from 'types/routePoint';
import { waypointFieldsSchema } from 'types/waypoint';

import {
  buildAirportPoint,
  buildKml,
  buildPlacemark,
  buildZigzag,
} from '../builders';
import { catalog } from '../catalog';
import { listFields, readFileContent } from '../importFile';

const FRAGMENTS = [
  ...`<>/&"'[]{},.-−°′″NSEW 019\n\u0000\ud800`,
  '',
  '<![CDATA[',
  ']]>',
  '<!--',
  '-->',
  '<?',
  '?>',
  '<!DOCTYPE a>',
  '&#0;',
  '&#x110000;',
  '1e999',
  'null',
  '__proto__',
  '<constructor/>',
  '<toString a="1"/>',
  '<Placemark>',
  '<rte>',
  '<a:b:c/>',
  '<name/>',
];

const editArbitrary = fc.record({
  offset: fc.noBias(fc.nat()),
  removedLength: fc.oneof(fc.nat(2), fc.nat(40)),
  insertedText: fc.oneof(
    fc.constantFrom(...FRAGMENTS),
    fc.string({ unit: 'binary', maxLength: 3 }),
  ),
});

const applyEdit = (text, { offset, removedLength, insertedText }) => {
  const index = offset % (text.length + 1);
  return (
    text.slice(0, index) + insertedText + text.slice(index + removedLength)
  );
};

const fuzzReader = (samples, checkText) =>
  fc.assert(
    fc.property(
      fc.constantFrom(...samples),
      fc.array(editArbitrary, { minLength: 1, maxLength: 3 }),
      (sample, edits) => {
        checkText(edits.reduce(applyEdit, sample));
      },
    ),
  );

const expectMessage = (message) => expect(message).toMatch(/[a-z]+ [a-z]+/i);
const expectValid = (schema, value) =>
  expect(schema.safeParse(value).error).toBeUndefined();
const readFixture = (filePath) =>
  readFileSync(`test/fixtures/${filePath}`, 'utf8');

const ROUTE_POINTS = [
  buildAirportPoint('KPAO', 37.46, -122.11),
  ...buildZigzag(1),
];

it('reads any text as a finite number or a named error', () => {
  fuzzReader(['8,9', '−122.115', ' 110 '], (text) => {
    const { isOk, value, error } = parseNumber(text);
    if (isOk) expect(Number.isFinite(value)).toBe(true);
    else expectMessage(error);
  });
});

it('reads any text as a position or a named error', () => {
  const draft = createWaypointDraft({ name: 'Mast', lat: 1, lon: 1 });
  fuzzReader(
    ['37.51, -122.255', `37°30'36"N 122°15'18"W`, '3730N12215W', '-4° 30′'],
    (text) => {
      const { fields, errors } = validateWaypointDraft(
        editCoordinate(draft, 'lat', 'degreesText', text),
      );
      if (fields) expectValid(positionSchema, fields);
      else expectMessage(errors.lat ?? errors.lon);
    },
  );
});

it('reads each token of any route string as a point or a named error', () => {
  const lookUpPoints = createPointLookup([], catalog.findByCode);
  fuzzReader(['kpao dct KSNS, 3530N12030W - ksbp US-0042'], (text) => {
    for (const { point, error } of readRouteString(text, lookUpPoints).value) {
      if (point) expectValid(pointSnapshotSchema, point);
      else expectMessage(error);
    }
  });
});

it.each([
  [
    'KML',
    [
      readFixture('kml/names.kml'),
      readFixture('kml/prefixed.kml'),
      buildKml(
        buildPlacemark(
          'Pin',
          '8,50',
          '<description><![CDATA[<p>Mast</p>]]></description>',
        ),
      ),
    ],
  ],
  ['GPX', [writeGpxRoute('Trip', ROUTE_POINTS)]],
  ['FPL', [writeFplRoute('Trip', ROUTE_POINTS)]],
])('reads any damaged %s as valid points or a named error', (_, samples) => {
  fuzzReader(samples, (text) => {
    const { document, rejection } = readFileContent(text);
    if (document)
      expectValid(waypointFieldsSchema.array(), listFields(document));
    else expectMessage(rejection.reason);
  });
});

it('reads any damaged backup as results that can be shown or a named error', () => {
  fuzzReader([readFixture('format-v1/backup.json')], (text) => {
    const { isOk, value, error } = readBackup(Buffer.from(text));
    if (isOk)
      expect(() =>
        value.records.history.map((result) => buildReport(result, 'NM')),
      ).not.toThrow();
    else expectMessage(error);
  });
});

it.each(RECORD_NAMES)('reads any damaged %s key as a valid record', (name) => {
  fuzzReader([readFixture(`format-v1/${name}.json`)], (text) =>
    expectValid(RECORD_SCHEMAS[name], decodeRecord(name, text).value),
  );
});
