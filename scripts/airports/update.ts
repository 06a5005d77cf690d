import { parseArgs } from 'node:util';

import { runScript } from '../runScript';
import { installEdition } from './installEdition';
import { CSV_DIRECTORY } from './paths';
import { writeCatalog } from './writeCatalog';

const OURAIRPORTS_URL = 'https://davidmegginson.github.io/ourairports-data/';

void runScript(async () => {
  const { values, positionals } = parseArgs({
    options: { date: { type: 'string' } },
    allowPositionals: true,
  });
  await installEdition({
    source: positionals[0] ?? OURAIRPORTS_URL,
    targetDirectory: CSV_DIRECTORY,
    date: values.date,
  });
  await writeCatalog();
  if (!values.date) {
    console.log(
      'The edition date is the modification date of airports.csv. Pass --date YYYY-MM-DD to set another.',
    );
  }
});
