import { calculateFlight } from 'flight/calculateFlight';

export const TEST_DATE = new Date('2027-01-07T12:00:00Z');
export const MARKUP_NAME = `</name><b>&"'`;

const TIMESTAMP = TEST_DATE.toISOString();

/** The longitude that is exactly 60 NM along the equator from 0,0. */
export const SIXTY_NM_DEG = ((60 / 3440.065) * 180) / Math.PI;

export const buildAircraft = (overrides = {}) => ({
  id: 'trainer',
  name: 'Trainer',
  cruiseTasKt: 120,
  fuelBurnPerHour: 10,
  fuelUnit: 'USG',
  taxiFuel: 1,
  reserveMin: 45,
  isPreset: false,
  updatedAt: TIMESTAMP,
  ...overrides,
});

export const buildWaypoint = (name, lat, lon, overrides = {}) => ({
  id: `id-${name}`,
  name,
  lat,
  lon,
  source: 'manual',
  createdAt: TIMESTAMP,
  updatedAt: TIMESTAMP,
  ...overrides,
});

export const buildWaypoints = (count, overrides = {}) =>
  Array.from({ length: count }, (_, index) =>
    buildWaypoint(`Mast ${index + 1}`, 37 + index / 1000, -122, overrides),
  );

export const buildPoint = (name, lat, lon, overrides = {}) => ({
  kind: 'coordinate',
  refId: '',
  name,
  lat,
  lon,
  ...overrides,
});

export const buildAirportPoint = (ident, lat, lon, overrides = {}) =>
  buildPoint(`${ident} Airport`, lat, lon, {
    kind: 'airport',
    refId: ident,
    ident,
    airportType: 'small_airport',
    ...overrides,
  });

/** A zigzag of `legCount` short legs. */
export const buildZigzag = (legCount) =>
  Array.from({ length: legCount + 1 }, (_, index) =>
    buildPoint(
      `Turn ${index + 1}`,
      36 + index * 0.05,
      -121 + (index % 2) * 0.1,
    ),
  );

export const buildRoute = (points, overrides = {}) => ({
  id: 'route',
  aircraftId: 'trainer',
  points: points.map((point, order) => ({
    ...point,
    id: `point-${order}`,
    order,
  })),
  updatedAt: TIMESTAMP,
  ...overrides,
});

export const buildResult = (points, overrides = {}) =>
  calculateFlight({
    resultId: 'result',
    routeId: 'route',
    points,
    aircraft: buildAircraft(),
    date: TEST_DATE,
    airportEdition: '2026-08-07',
    ...overrides,
  });

export const buildPlacemark = (name, coordinates, extraXml = '') =>
  `<Placemark><name>${name}</name>${extraXml}<Point><coordinates>${coordinates}</coordinates></Point></Placemark>`;

export const buildKml = (body) =>
  `<?xml version="1.0" encoding="UTF-8"?>\n<kml xmlns="http://www.opengis.net/kml/2.2"><Document>${body}</Document></kml>`;

export const buildLargeKml = (pointCount, extraXml = '') =>
  buildKml(
    Array.from({ length: pointCount }, (_, index) =>
      buildPlacemark(`Pin ${index + 1}`, `8,${index / 1000}`, extraXml),
    ).join('\n'),
  );
