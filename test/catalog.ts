import { readFileSync } from 'node:fs';

import { createAirportCatalog } from 'services/airports/airportCatalog';

import {
  CATALOG_PATH,
  DETAILS_PATH,
  EDITION_PATH,
} from '../scripts/airports/paths';

const readJson = (filePath) => JSON.parse(readFileSync(filePath, 'utf8'));

const details = readJson(DETAILS_PATH);

export const edition = readJson(EDITION_PATH);

export const catalog = createAirportCatalog(
  readJson(CATALOG_PATH),
  () => details,
);
