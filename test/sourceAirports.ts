import { execFileSync } from 'node:child_process';

const PRINT_SOURCE = `require('./scripts/airports/readSource.ts').readSource().then(({ airports }) => console.log(JSON.stringify(airports)))`;

/** Returns the unpacked rows of the current edition. Jest cannot import the data package itself. */
export const readSourceAirports = () =>
  JSON.parse(
    execFileSync(
      process.execPath,
      ['--import', 'tsx', '--eval', PRINT_SOURCE],
      { encoding: 'utf8', maxBuffer: 2 ** 28 },
    ),
  );
