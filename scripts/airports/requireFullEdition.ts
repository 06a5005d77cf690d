import { formatInteger } from 'utils/text';

const PROMISED_AIRPORT_COUNT = 76_000;

export const requireFullEdition = (airportCount: number): void => {
  if (airportCount <= PROMISED_AIRPORT_COUNT) {
    throw new Error(
      `This edition has ${formatInteger(airportCount)} airports; more than ${formatInteger(PROMISED_AIRPORT_COUNT)} are required. Run: npm run airports:update`,
    );
  }
};
