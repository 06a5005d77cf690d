import { readFileSync } from 'node:fs';

import { INITIAL_RECORDS, RECORD_NAMES } from 'constants/records';
import { encodeRecord } from 'formats/records/recordCodec';
import { createRecordRepository } from 'services/storage/recordRepository';
import { restoreBackup } from 'store/actions/backupActions';
import { insertPoint } from 'store/actions/planActions';
import {
  acceptSalvagedRecords,
  loadRecords,
} from 'store/actions/storageActions';
import { saveToLibrary } from 'store/actions/waypointActions';

import {
  buildPoint,
  buildRoute,
  buildWaypoints,
  buildZigzag,
} from '../builders';
import {
  createStorage,
  readAfterRestart,
  startStore,
  waitForAutosave,
} from '../services';

const TEXTS = Object.fromEntries(
  RECORD_NAMES.map((name) => [
    name,
    readFileSync(`test/fixtures/format-v1/${name}.json`, 'utf8'),
  ]),
);
const RECORDS = Object.fromEntries(
  RECORD_NAMES.map((name) => [name, JSON.parse(TEXTS[name]).data]),
);
const NEW_FIELDS = { name: 'New', lat: 1, lon: 1 };

const FAULTS = [
  ['cut off', 'corrupt', (text) => text.slice(0, text.length / 2)],
  ['empty', 'corrupt', () => ''],
  ['of the wrong shape', 'corrupt', () => '{"version":1,"data":7}'],
  [
    'from a newer version',
    'newerVersion',
    (text) => text.replace('"version":1', '"version":2'),
  ],
  [
    'too large for Android to read',
    'readFailed',
    (text) => text + ' '.repeat(2_200_000),
  ],
];

const omitRecord = (records, name) =>
  Object.fromEntries(Object.entries(records).filter(([key]) => key !== name));
const listNames = (items) => items.map(({ name }) => name);

describe.each(RECORD_NAMES)('the %s key', (name) => {
  describe.each(FAULTS)('when %s', (_, fault, damageText) => {
    const damagedText = damageText(TEXTS[name]);
    const createDamagedStorage = () =>
      createStorage({ ...TEXTS, [name]: damagedText });

    it('is reported while the other keys load', async () => {
      expect(await readAfterRestart(createDamagedStorage())).toMatchObject({
        ...omitRecord(RECORDS, name),
        transient: { readProblems: [{ recordName: name, fault }] },
      });
    });

    it('keeps its bytes through a write and a restart', async () => {
      const storage = createDamagedStorage();
      const repository = createRecordRepository(storage);
      await repository.readRecords();
      await repository.writeRecords({ [name]: RECORDS[name] });
      await startStore(storage);
      expect(storage.values.get(`legwork/${name}/1`)).toBe(damagedText);
    });
  });

  it.each([{ remainingWriteCount: 0 }, { capacityBytes: 0 }])(
    'reports a write that fails with %j and keeps its value',
    async (fault) => {
      const storage = Object.assign(createStorage(TEXTS), fault);
      const repository = createRecordRepository(storage);
      await repository.readRecords();
      expect(
        (await repository.writeRecords({ [name]: INITIAL_RECORDS[name] }))
          .error,
      ).toMatch('Could not save');
      expect(await readAfterRestart(storage)).toMatchObject(RECORDS);
    },
  );
});

it('loads every key from slow storage', async () => {
  const store = await startStore(
    Object.assign(createStorage(TEXTS), { latencyMs: 20 }),
  );
  expect(store.getState()).toMatchObject(RECORDS);
});

it('keeps every one of several saves that overlap on slow storage', async () => {
  const storage = Object.assign(createStorage(), { latencyMs: 5 });
  const store = await startStore(storage);
  await Promise.all(
    ['A', 'B', 'C'].map((name) =>
      store.dispatch(saveToLibrary({ ...NEW_FIELDS, name })),
    ),
  );
  expect(listNames((await readAfterRestart(storage)).waypoints)).toEqual([
    'C',
    'B',
    'A',
  ]);
});

it('keeps the valid waypoints around an invalid one, and saves beside them', async () => {
  const [first, second, third] = buildWaypoints(3);
  const storage = createStorage({
    waypoints: [first, { ...second, lat: 95 }, third],
  });
  await (await startStore(storage)).dispatch(saveToLibrary(NEW_FIELDS));
  expect(listNames((await readAfterRestart(storage)).waypoints)).toEqual([
    'New',
    'Mast 1',
    'Mast 3',
  ]);
});

it('keeps the complete waypoints before a cut', async () => {
  const text = encodeRecord(buildWaypoints(3, { notes: '"}]},{' }));
  expect(
    listNames(
      (await readAfterRestart(createStorage({ waypoints: text.slice(0, -5) })))
        .waypoints,
    ),
  ).toEqual(['Mast 1', 'Mast 2']);
});

it('keeps the complete route points before a cut', async () => {
  const text = encodeRecord(buildRoute(buildZigzag(2)));
  const { route } = await readAfterRestart(
    createStorage({ route: text.slice(0, text.indexOf('Turn 3')) }),
  );
  expect(listNames(route.points)).toEqual(['Turn 1', 'Turn 2']);
});

it('repeats the warning for a corrupt route at the next start', async () => {
  const storage = createStorage({ route: '{' });
  await waitForAutosave(await startStore(storage));
  expect((await readAfterRestart(storage)).transient.readProblems).toHaveLength(
    1,
  );
});

it('ends the warning once it is dismissed', async () => {
  const storage = createStorage({ route: '{' });
  await (await startStore(storage)).dispatch(acceptSalvagedRecords());
  expect((await readAfterRestart(storage)).transient.readProblems).toEqual([]);
});

it('recovers a corrupt free count from the history', async () => {
  const { entitlement } = await readAfterRestart(
    createStorage({ ...TEXTS, entitlement: '{' }),
  );
  expect(entitlement.freeCalcsUsed).toBe(RECORDS.history.length);
});

it('loads everything on a second attempt after the keys could not be listed', async () => {
  const storage = Object.assign(createStorage(TEXTS), { canListKeys: false });
  const store = await startStore(storage);
  await store.dispatch(saveToLibrary(NEW_FIELDS));
  storage.canListKeys = true;
  await store.dispatch(loadRecords());
  expect(store.getState()).toMatchObject(RECORDS);
});

it('saves a route edit on a second attempt', async () => {
  const storage = Object.assign(createStorage(), { failingWriteIndex: 0 });
  const store = await startStore(storage);
  store.dispatch(insertPoint(buildPoint('New', 1, 1), 'end'));
  await waitForAutosave(store);
  expect(listNames((await readAfterRestart(storage)).route.points)).toEqual([
    'New',
  ]);
});

it('refuses a write past 5 MB in all, counting unreadable keys', async () => {
  const filler = 'x'.repeat(1_700_000);
  const store = await startStore(
    createStorage({ history: filler, savedRoutes: filler, aircraft: filler }),
  );
  expect((await store.dispatch(saveToLibrary(NEW_FIELDS))).error).toMatch(
    'at most 5 MB',
  );
});

describe.each(['failingWriteIndex', 'remainingWriteCount'])(
  'a restore with %s',
  (faultName) => {
    const backupRecords = {
      ...omitRecord(INITIAL_RECORDS, 'entitlement'),
      settings: { ...INITIAL_RECORDS.settings, disclaimerAccepted: true },
    };

    const restoreWithFault = async (writeIndex) => {
      const storage = Object.assign(createStorage(TEXTS), {
        [faultName]: writeIndex,
      });
      const store = await startStore(storage);
      const { isOk } = await store.dispatch(restoreBackup(backupRecords));
      return {
        isOk,
        inMemory: store.getState(),
        inStorage: await readAfterRestart(storage),
      };
    };

    it.each([0, 1, 2, 3, 4, 5, 6, 7])(
      '%d, before the commit, changes nothing',
      async (writeIndex) => {
        expect(await restoreWithFault(writeIndex)).toMatchObject({
          isOk: false,
          inMemory: RECORDS,
          inStorage: RECORDS,
        });
      },
    );

    it.each([8, 10, 13])(
      '%d, after the commit, applies everything',
      async (writeIndex) => {
        const expected = { ...backupRecords, entitlement: RECORDS.entitlement };
        expect(await restoreWithFault(writeIndex)).toMatchObject({
          isOk: true,
          inMemory: expected,
          inStorage: expected,
        });
      },
    );
  },
);
