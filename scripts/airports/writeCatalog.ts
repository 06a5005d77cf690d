import { createHash } from 'node:crypto';
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';

import { formatInteger } from 'utils/text';

import { packCatalog } from './packCatalog';
import {
  CATALOG_PATH,
  CSV_DIRECTORY,
  DETAILS_PATH,
  EDITION_PATH,
  OUTPUT_DIRECTORY,
  ROOT_DIRECTORY,
} from './paths';
import { readSource } from './readSource';

const INPUT_HASH_PATH = path.join(OUTPUT_DIRECTORY, 'input-hash.txt');

/** Hashes the data and the code that determine the output. */
const hashInputs = (): string => {
  const directories = [
    CSV_DIRECTORY,
    __dirname,
    path.join(ROOT_DIRECTORY, 'src/services/airports'),
  ];
  const filePaths = [
    ...directories
      .filter(existsSync)
      .flatMap((directory) =>
        readdirSync(directory).map((name) => path.join(directory, name)),
      ),
    path.join(ROOT_DIRECTORY, 'src/utils/searchText.ts'),
    path.join(ROOT_DIRECTORY, 'package-lock.json'),
  ];
  const hash = createHash('sha256');
  filePaths.forEach((filePath) => hash.update(readFileSync(filePath)));
  return hash.digest('hex');
};

/** Writes the bundled airport files, unless they are up to date. */
export const writeCatalog = async (): Promise<void> => {
  const inputHash = hashInputs();
  const hasOutput = [
    CATALOG_PATH,
    DETAILS_PATH,
    EDITION_PATH,
    INPUT_HASH_PATH,
  ].every(existsSync);
  if (hasOutput && readFileSync(INPUT_HASH_PATH, 'utf8') === inputHash) return;

  const { airports, edition } = await readSource();
  rmSync(INPUT_HASH_PATH, { force: true });
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  const { catalog, details } = packCatalog(airports);
  writeFileSync(CATALOG_PATH, JSON.stringify(catalog));
  writeFileSync(DETAILS_PATH, JSON.stringify(details));
  writeFileSync(EDITION_PATH, JSON.stringify(edition));
  writeFileSync(INPUT_HASH_PATH, inputHash);
  console.log(
    `Packed ${formatInteger(edition.airportCount)} airports, edition ${edition.date}.`,
  );
};
