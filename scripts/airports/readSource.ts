import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type { AirportEdition, DetailedAirport } from 'types/airport';

import { EDITION_DATE_FILE, readCsvAirports } from './csvSource';
import { readPackageAirports } from './packageSource';
import { CSV_DIRECTORY } from './paths';

/** Reads the full edition if it has been installed, and the data package otherwise. */
export const readSource = async (): Promise<{
  airports: DetailedAirport[];
  edition: AirportEdition;
}> => {
  if (!existsSync(CSV_DIRECTORY)) {
    const { airports, date } = await readPackageAirports();
    return {
      airports,
      edition: { date, airportCount: airports.length, source: 'package' },
    };
  }
  const airports = readCsvAirports(CSV_DIRECTORY);
  const date = readFileSync(
    path.join(CSV_DIRECTORY, EDITION_DATE_FILE),
    'utf8',
  ).trim();
  return {
    airports,
    edition: { date, airportCount: airports.length, source: 'ourairports' },
  };
};
