import { readFileSync } from 'node:fs';

import type { AirportEdition } from 'types/airport';
import { formatInteger } from 'utils/text';

const PROMISED_AIRPORT_COUNT = 76_000;

/** Throws unless the edition at `editionPath` has more airports than the product promises. */
export const requireFullEdition = (editionPath: string): void => {
  const { airportCount }: AirportEdition = JSON.parse(
    readFileSync(editionPath, 'utf8'),
  );
  if (airportCount <= PROMISED_AIRPORT_COUNT) {
    throw new Error(
      `This edition has ${formatInteger(airportCount)} airports; more than ${formatInteger(PROMISED_AIRPORT_COUNT)} are required. Run: npm run airports:update`,
    );
  }
};
