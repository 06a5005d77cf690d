import {
  existsSync,
  mkdirSync,
  readFileSync,
  renameSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import { EDITION_DATE_FILE, readCsvAirports } from './csvSource';
import { TABLE_NAMES } from './sourceTables';

const DOWNLOAD_TIMEOUT_MS = 300_000;
// A file cut at a line break is valid CSV, so its size is compared with the installed one.
const MIN_SIZE_RATIO = 0.9;

interface SourceFile {
  bytes: Uint8Array;
  modifiedAt: Date;
}

interface InstallOptions {
  /** A directory or base URL that holds the three CSV files. */
  source: string;
  targetDirectory: string;
  /** YYYY-MM-DD. Defaults to the modification date of airports.csv. */
  date?: string;
}

const downloadFile = async (url: string): Promise<SourceFile> => {
  try {
    const response = await fetch(url, {
      signal: AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS),
    });
    if (!response.ok) throw new Error(`HTTP status ${response.status}`);
    return {
      bytes: new Uint8Array(await response.arrayBuffer()),
      modifiedAt: new Date(response.headers.get('last-modified') ?? Date.now()),
    };
  } catch (error) {
    throw new Error(
      `Download of ${url} failed or was cut off: ${(error as Error).message}`,
    );
  }
};

const readSourceFile = async (
  source: string,
  fileName: string,
): Promise<SourceFile> => {
  if (/^https?:\/\//.test(source))
    return downloadFile(`${source.replace(/\/$/, '')}/${fileName}`);
  const filePath = path.join(source, fileName);
  return {
    bytes: readFileSync(filePath),
    modifiedAt: statSync(filePath).mtime,
  };
};

const stageFiles = async (
  { source, targetDirectory, date }: InstallOptions,
  stagingDirectory: string,
): Promise<void> => {
  for (const tableName of TABLE_NAMES) {
    const fileName = `${tableName}.csv`;
    const { bytes, modifiedAt } = await readSourceFile(source, fileName);
    const installedPath = path.join(targetDirectory, fileName);
    if (
      existsSync(installedPath) &&
      bytes.length < statSync(installedPath).size * MIN_SIZE_RATIO
    ) {
      throw new Error(
        `${fileName} is much smaller than the installed file and may be cut off. Delete ${targetDirectory} to accept it`,
      );
    }
    writeFileSync(path.join(stagingDirectory, fileName), bytes);
    if (tableName === 'airports') {
      writeFileSync(
        path.join(stagingDirectory, EDITION_DATE_FILE),
        date ?? modifiedAt.toISOString().slice(0, 10),
      );
    }
  }
};

/** Replaces `targetDirectory` only after all three files have been read and validated. */
export const installEdition = async (
  options: InstallOptions,
): Promise<void> => {
  const { targetDirectory, date } = options;
  if (
    date !== undefined &&
    (!z.iso.date().safeParse(date).success || new Date(date) > new Date())
  ) {
    throw new Error(
      `--date must be YYYY-MM-DD and not in the future, received "${date}"`,
    );
  }

  const stagingDirectory = `${targetDirectory}.staging`;
  mkdirSync(stagingDirectory, { recursive: true });
  try {
    await stageFiles(options, stagingDirectory);
    readCsvAirports(stagingDirectory);
  } catch (error) {
    rmSync(stagingDirectory, { recursive: true });
    throw new Error(
      `${(error as Error).message}. The earlier edition is unchanged.`,
    );
  }
  rmSync(targetDirectory, { recursive: true, force: true });
  renameSync(stagingDirectory, targetDirectory);
};
