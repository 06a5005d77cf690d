import { createAirportCatalog } from 'services/airports/airportCatalog';

import packedCatalog from '../../../data/bundled/catalog.json';

export const bundledCatalog = createAirportCatalog(packedCatalog, () =>
  require('../../../data/bundled/details.json'),
);
