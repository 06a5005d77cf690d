import * as fc from 'fast-check';

import { INITIAL_RECORDS } from 'constants/records';
import { readBackup, writeBackup } from 'formats/records/backup';
import { listBackupChanges } from 'formats/records/backupChanges';

import {
  pointsArbitrary,
  waypointFieldsArbitrary,
} from '../../../test/arbitraries';
import {
  buildResult,
  buildRoute,
  buildWaypoint,
  buildWaypoints,
  TEST_DATE,
} from '../../../test/builders';

const writeRecords = (records) =>
  writeBackup({ ...INITIAL_RECORDS, ...records }, TEST_DATE);
const readText = (text) => readBackup(Buffer.from(text));

it('reads back the records that it wrote', () => {
  fc.assert(
    fc.property(waypointFieldsArbitrary, pointsArbitrary, (fields, points) => {
      const records = {
        aircraft: INITIAL_RECORDS.aircraft,
        settings: INITIAL_RECORDS.settings,
        waypoints: [buildWaypoint('Mast', 0, 0, fields)],
        route: buildRoute(points),
        savedRoutes: [
          {
            id: 'saved',
            name: fields.name,
            points,
            updatedAt: TEST_DATE.toISOString(),
          },
        ],
        history: [buildResult(points)],
      };
      expect(readText(writeRecords(records)).value.records).toEqual(records);
    }),
  );
});

it('never writes the entitlement', () => {
  expect(
    writeRecords({ entitlement: { state: 'lifetime', freeCalcsUsed: 3 } }),
  ).not.toMatch(/entitlement|lifetime|freeCalcsUsed/);
});

it('never reads an entitlement', () => {
  const text = writeRecords({}).replace(
    '"records":{',
    '"records":{"entitlement":{"state":"lifetime","freeCalcsUsed":0},',
  );
  expect(readText(text).value.records).not.toHaveProperty('entitlement');
});

it('reads a file that an editor saved with a byte order mark', () => {
  expect(readText(`\ufeff${writeRecords({})}\r\n`).isOk).toBe(true);
});

it.each([
  [/cut off/, writeRecords({}).slice(0, -5)],
  [/not a Legwork backup/, '{"version":1}'],
  [/newer version/, writeRecords({}).replace('"version":1', '"version":2')],
  [
    /waypoints, entry 1: Latitude/,
    writeRecords({ waypoints: [buildWaypoint('Mast', 95, 0)] }),
  ],
  [
    /id is used twice/,
    writeRecords({ waypoints: buildWaypoints(2, { id: 'same' }) }),
  ],
  [/At most 5000/, writeRecords({ waypoints: buildWaypoints(5001) })],
  [/too large/, ' '.repeat(7_000_000)],
])('refuses a file with the cause %s', (cause, text) => {
  expect(readText(text).error).toMatch(cause);
});

it('counts what a restore adds, changes and removes', () => {
  const [kept, edited, removed, added] = buildWaypoints(4);
  const [change] = listBackupChanges(
    {
      ...INITIAL_RECORDS,
      waypoints: [{ ...kept, notes: undefined }, edited, removed],
    },
    { ...INITIAL_RECORDS, waypoints: [kept, { ...edited, lat: 1 }, added] },
  );
  expect(change).toEqual({
    label: 'Waypoints',
    summary: '1 added · 1 changed · 1 removed · 1 unchanged',
    removal: 'Removes Mast 3',
  });
});
