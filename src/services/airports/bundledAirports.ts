import type { AirportCatalog } from 'services/airports/airportCatalog';
import type { AirportEdition } from 'types/airport';

import edition from '../../../data/bundled/edition.json';

export interface AirportSource {
  edition: AirportEdition;
  loadCatalog: () => Promise<AirportCatalog>;
}

export const bundledAirports: AirportSource = {
  edition: edition as AirportEdition,
  loadCatalog: async () =>
    (await import('services/airports/bundledCatalog')).bundledCatalog,
};
