import { readFileSync } from 'node:fs';
import path from 'node:path';

import { parse } from 'csv-parse/sync';

import type { DetailedAirport } from 'types/airport';

import { joinTables } from './sourceTables';

export const EDITION_DATE_FILE = 'edition-date.txt';

export const readCsvAirports = (directory: string): DetailedAirport[] =>
  joinTables((tableName) => {
    try {
      const bytes = readFileSync(path.join(directory, `${tableName}.csv`));
      const text = new TextDecoder('utf-8', { fatal: true }).decode(bytes);
      return parse<Record<string, string>>(text, {
        columns: (header: string[]) =>
          header.map((name) => name.trim().toLowerCase()),
        record_delimiter: ['\r\n', '\n', '\r'],
        trim: true,
        skip_empty_lines: true,
        skip_records_with_empty_values: true,
      });
    } catch (error) {
      throw new Error(
        `${tableName}.csv is not a complete UTF-8 CSV file: ${(error as Error).message}`,
      );
    }
  });
