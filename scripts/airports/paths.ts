import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const CSV_DIRECTORY = path.join(ROOT_DIRECTORY, 'data/ourairports');
export const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'data/bundled');
export const CATALOG_PATH = path.join(OUTPUT_DIRECTORY, 'catalog.json');
export const DETAILS_PATH = path.join(OUTPUT_DIRECTORY, 'details.json');
export const EDITION_PATH = path.join(OUTPUT_DIRECTORY, 'edition.json');
