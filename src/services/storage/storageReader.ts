import { INITIAL_RECORDS, RECORD_NAMES } from 'constants/records';
import { decodeRecord, type DecodedRecord } from 'formats/records/recordCodec';
import {
  formatKey,
  listGenerations,
  removeObsoleteKeys,
  type KeyValueStorage,
} from 'services/storage/storageKeys';
import type { RecordName } from 'types/storedRecords';
import { sumBy } from 'utils/collections';
import { countUtf8Bytes } from 'utils/text';

const FIRST_GENERATION = 1;

/** The current key of one record. */
export interface StorageEntry extends DecodedRecord<RecordName> {
  generation: number;
  sizeBytes: number;
}

export interface StorageState {
  entries: Record<RecordName, StorageEntry>;
  highestGeneration: number;
  /** The size of superseded keys that are kept because they could not be read. */
  retainedBytes: number;
}

const createEmptyEntry = (
  name: RecordName,
  generation = FIRST_GENERATION,
): StorageEntry => ({
  value: INITIAL_RECORDS[name],
  generation,
  sizeBytes: 0,
});

const indexEntries = (entries: StorageEntry[]): StorageState['entries'] =>
  Object.fromEntries(
    RECORD_NAMES.map((name, index) => [name, entries[index]]),
  ) as StorageState['entries'];

export const createUnreadState = (): StorageState => ({
  entries: indexEntries(
    RECORD_NAMES.map((name) => ({
      ...createEmptyEntry(name),
      fault: 'readFailed',
    })),
  ),
  highestGeneration: FIRST_GENERATION,
  retainedBytes: 0,
});

const readEntry = async (
  storage: KeyValueStorage,
  name: RecordName,
  generation: number,
): Promise<StorageEntry> => {
  let text: string | null;
  try {
    text = await storage.getItem(formatKey(name, generation));
  } catch {
    return { ...createEmptyEntry(name, generation), fault: 'readFailed' };
  }
  // The key was listed, so a null value means that its content is gone.
  return {
    ...decodeRecord(name, text ?? ''),
    generation,
    sizeBytes: countUtf8Bytes(text ?? ''),
  };
};

/** Reads every record, and removes what an interrupted transaction left behind. */
export const readStorage = async (
  storage: KeyValueStorage,
): Promise<StorageState> => {
  let keys: readonly string[];
  try {
    keys = await storage.getAllKeys();
  } catch {
    return createUnreadState();
  }

  const uncommittedGenerations = listGenerations(keys, 'uncommitted');
  const entryLists = await Promise.all(
    RECORD_NAMES.map((name) =>
      Promise.all(
        listGenerations(keys, name)
          .filter((generation) => !uncommittedGenerations.includes(generation))
          .map((generation) => readEntry(storage, name, generation)),
      ),
    ),
  );
  const supersededEntries = RECORD_NAMES.flatMap((name, index) =>
    entryLists[index].slice(1).map((entry) => ({ ...entry, name })),
  );

  // A marker is removed after the keys that it hides.
  await removeObsoleteKeys(storage, [
    ...uncommittedGenerations.flatMap((generation) =>
      [...RECORD_NAMES, 'uncommitted' as const].map((name) =>
        formatKey(name, generation),
      ),
    ),
    ...supersededEntries
      .filter(({ fault }) => !fault)
      .map(({ name, generation }) => formatKey(name, generation)),
  ]);

  const entries = RECORD_NAMES.map(
    (name, index) => entryLists[index][0] ?? createEmptyEntry(name),
  );
  return {
    entries: indexEntries(entries),
    highestGeneration: Math.max(
      ...uncommittedGenerations,
      ...entries.map(({ generation }) => generation),
    ),
    retainedBytes: sumBy(supersededEntries, ({ fault, sizeBytes }) =>
      fault ? sizeBytes : 0,
    ),
  };
};
