import { readFileSync } from 'node:fs';

import { INITIAL_RECORDS, RECORD_NAMES } from 'constants/records';
import { readBackup } from 'formats/records/backup';
import { buildReport } from 'formats/report/report';
import { restoreBackup } from 'store/actions/backupActions';

import { createStorage, readAfterRestart, startStore } from '../services';

// These files were written by a released version. Never edit them: add a migration instead.
const readFixture = (name) =>
  readFileSync(`test/fixtures/format-v1/${name}.json`, 'utf8');

it.each(RECORD_NAMES)(
  'opens the %s key of format version 1 whole',
  async (name) => {
    const state = await readAfterRestart(
      createStorage({ [name]: readFixture(name) }),
    );
    expect(state.transient.readProblems).toEqual([]);
    expect(state[name]).toEqual(JSON.parse(readFixture(name)).data);
  },
);

it('restores a backup of format version 1 whole', async () => {
  const storage = createStorage({
    settings: { ...INITIAL_RECORDS.settings, disclaimerAccepted: true },
  });
  const store = await startStore(storage);
  await store.dispatch(
    restoreBackup(readBackup(Buffer.from(readFixture('backup'))).value.records),
  );
  expect(await readAfterRestart(storage)).toMatchObject(
    JSON.parse(readFixture('backup')).records,
  );
});

it('shows a result of format version 1', async () => {
  const { history } = await readAfterRestart(
    createStorage({ history: readFixture('history') }),
  );
  expect(buildReport(history[0], 'NM').legRows[0].cells).toMatchObject({
    distance: '49.4',
    heading: '106°',
  });
});
