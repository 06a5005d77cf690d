import type { RecordName } from 'types/storedRecords';

// A record is stored at legwork/<name>/<generation>, and its highest generation is current.
// While legwork/uncommitted/<generation> exists, keys of that generation are ignored.

export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

type KeyName = RecordName | 'uncommitted';

export const formatKey = (name: KeyName, generation: number): string =>
  `legwork/${name}/${generation}`;

/** Returns the generations of `name` among `keys`, highest first. */
export const listGenerations = (
  keys: readonly string[],
  name: KeyName,
): number[] => {
  const pattern = new RegExp(`^legwork/${name}/(\\d+)$`);
  return keys
    .flatMap((key) => pattern.exec(key)?.[1] ?? [])
    .map(Number)
    .sort((first, second) => second - first);
};

/** Removes `keys` in order and stops at the first failure; the next load removes the rest. */
export const removeObsoleteKeys = async (
  storage: KeyValueStorage,
  keys: string[],
): Promise<void> => {
  try {
    for (const key of keys) await storage.removeItem(key);
  } catch {
    // An obsolete key holds no current data, so leaving it costs only space.
  }
};
