import {
  MAX_STORAGE_KEY_BYTES,
  MAX_STORAGE_TOTAL_BYTES,
} from 'constants/limits';
import { RECORD_LABELS, RECORD_NAMES } from 'constants/records';
import { encodeRecord } from 'formats/records/recordCodec';
import {
  formatKey,
  removeObsoleteKeys,
  type KeyValueStorage,
} from 'services/storage/storageKeys';
import { createUnreadState, readStorage } from 'services/storage/storageReader';
import type {
  ReadProblem,
  RecordName,
  StoredRecords,
} from 'types/storedRecords';
import { sumBy } from 'utils/collections';
import { createFailure, SUCCESS, type Outcome } from 'utils/outcome';
import { countUtf8Bytes } from 'utils/text';

interface PendingWrite {
  name: RecordName;
  value: StoredRecords[RecordName];
  text: string;
  sizeBytes: number;
}

/** Calls must not overlap; the store runs them under one mutex. */
export interface RecordRepository {
  readRecords: () => Promise<{
    records: StoredRecords;
    problems: ReadProblem[];
  }>;
  /** Writes all of `records` or none of them. */
  writeRecords: (records: Partial<StoredRecords>) => Promise<Outcome>;
  /** Writes those of `records` whose key is corrupt to new keys, even if unchanged. */
  supersedeCorruptRecords: (records: StoredRecords) => Promise<Outcome>;
}

export const createRecordRepository = (
  storage: KeyValueStorage,
): RecordRepository => {
  let state = createUnreadState();

  const isCorrupt = ({ name }: { name: RecordName }): boolean =>
    state.entries[name].fault === 'corrupt';

  const checkWrites = (writes: PendingWrite[]): Outcome => {
    for (const { name, sizeBytes } of writes) {
      const { fault } = state.entries[name];
      if (fault === 'readFailed')
        return createFailure(
          `Not saved: your stored ${RECORD_LABELS[name]} could not be read, and Legwork will not write over that.`,
        );
      if (fault === 'newerVersion')
        return createFailure(
          `Not saved: a newer version of Legwork stored your ${RECORD_LABELS[name]}. Update the app.`,
        );
      if (sizeBytes > MAX_STORAGE_KEY_BYTES)
        return createFailure(
          `Not saved: your ${RECORD_LABELS[name]} would pass the limit of 1.8 MB.`,
        );
    }
    const currentBytes =
      state.retainedBytes +
      sumBy(Object.values(state.entries), ({ sizeBytes }) => sizeBytes);
    const addedBytes = sumBy(
      writes,
      (write) =>
        write.sizeBytes -
        (isCorrupt(write) ? 0 : state.entries[write.name].sizeBytes),
    );
    return addedBytes > 0 && currentBytes + addedBytes > MAX_STORAGE_TOTAL_BYTES
      ? createFailure(
          'Not saved: Legwork stores at most 5 MB. Delete some waypoints, routes or history.',
        )
      : SUCCESS;
  };

  const updateEntries = (writes: PendingWrite[], generation: number): void => {
    for (const write of writes) {
      if (isCorrupt(write))
        state.retainedBytes += state.entries[write.name].sizeBytes;
      state.entries[write.name] = {
        value: write.value,
        sizeBytes: write.sizeBytes,
        generation,
      };
    }
  };

  const writeInPlace = async (write: PendingWrite): Promise<void> => {
    const { generation } = state.entries[write.name];
    await storage.setItem(formatKey(write.name, generation), write.text);
    updateEntries([write], generation);
  };

  /** Writes new keys behind a marker. Removing the marker commits them all at once. */
  const writeNewGeneration = async (writes: PendingWrite[]): Promise<void> => {
    const generation = ++state.highestGeneration;
    const markerKey = formatKey('uncommitted', generation);
    try {
      await storage.setItem(markerKey, 'true');
      for (const { name, text } of writes)
        await storage.setItem(formatKey(name, generation), text);
      await storage.removeItem(markerKey);
    } catch (error) {
      await removeObsoleteKeys(storage, [
        ...writes.map(({ name }) => formatKey(name, generation)),
        markerKey,
      ]);
      throw error;
    }
    const supersededKeys = writes
      .filter((write) => !isCorrupt(write))
      .map(({ name }) => formatKey(name, state.entries[name].generation));
    updateEntries(writes, generation);
    await removeObsoleteKeys(storage, supersededKeys);
  };

  const writeNamedRecords = async (
    records: Partial<StoredRecords>,
    names: RecordName[],
  ): Promise<Outcome> => {
    const writes = names.flatMap((name) => {
      const value = records[name];
      if (!value) return [];
      const text = encodeRecord(value);
      return { name, value, text, sizeBytes: countUtf8Bytes(text) };
    });
    const check = checkWrites(writes);
    if (writes.length === 0 || !check.isOk) return check;

    try {
      if (writes.length === 1 && !isCorrupt(writes[0]))
        await writeInPlace(writes[0]);
      else await writeNewGeneration(writes);
      return SUCCESS;
    } catch {
      return createFailure(
        'Could not save. This device’s storage may be full.',
      );
    }
  };

  return {
    readRecords: async () => {
      state = await readStorage(storage);
      const { entries } = state;
      return {
        records: Object.assign(
          {},
          ...RECORD_NAMES.map((name) => ({ [name]: entries[name].value })),
        ),
        problems: RECORD_NAMES.flatMap((recordName) => {
          const { fault } = entries[recordName];
          return fault ? { recordName, fault } : [];
        }),
      };
    },

    writeRecords: (records) =>
      writeNamedRecords(
        records,
        RECORD_NAMES.filter(
          (name) => records[name] !== state.entries[name].value,
        ),
      ),

    supersedeCorruptRecords: (records) =>
      writeNamedRecords(
        records,
        RECORD_NAMES.filter((name) => isCorrupt({ name })),
      ),
  };
};
