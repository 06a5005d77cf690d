import { readFileSync } from 'node:fs';

import { createAirportCatalog } from 'services/airports/airportCatalog';

import { CATALOG_PATH, EDITION_PATH } from '../scripts/airports/paths';

export const edition = JSON.parse(readFileSync(EDITION_PATH, 'utf8'));

export const catalog = createAirportCatalog(
  JSON.parse(readFileSync(CATALOG_PATH, 'utf8')),
);
