import { randomUUID } from 'node:crypto';

import { encodeRecord } from 'formats/records/recordCodec';
import { flushAutosave, loadRecords } from 'store/actions/storageActions';
import { createAppStore } from 'store/createAppStore';

import { TEST_DATE } from './builders';
import { catalog, edition } from './catalog';
import { InMemoryBilling } from './InMemoryBilling';
import { InMemoryStorage } from './InMemoryStorage';

/** A string in `records` is stored as it is. */
export const createStorage = (records = {}) =>
  new InMemoryStorage(
    new Map(
      Object.entries(records).map(([name, data]) => [
        `legwork/${name}/1`,
        typeof data === 'string' ? data : encodeRecord(data),
      ]),
    ),
  );

export const createServices = (overrides = {}) => ({
  storage: createStorage(),
  billing: new InMemoryBilling(),
  airports: { edition, loadCatalog: async () => catalog },
  files: { pickFile: jest.fn(), readBytes: jest.fn() },
  sharing: { shareFile: jest.fn(), sharePdf: jest.fn() },
  getCurrentDate: () => TEST_DATE,
  createId: randomUUID,
  ...overrides,
});

export const startStore = async (storage = createStorage(), overrides = {}) => {
  const store = createAppStore(createServices({ storage, ...overrides }));
  await store.dispatch(loadRecords());
  return store;
};

/** Returns the state that a restart would load from a healthy copy of `storage`. */
export const readAfterRestart = async (storage) =>
  (await startStore(new InMemoryStorage(new Map(storage.values)))).getState();

export const waitForAutosave = (store) => store.dispatch(flushAutosave());
