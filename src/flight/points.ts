import type { Airport } from 'types/airport';
import type { Position } from 'types/position';
import type { PointSnapshot, StopKind } from 'types/routePoint';
import type { Waypoint } from 'types/waypoint';

const isIcaoShaped = (code = ''): boolean => /^[A-Z]{4}$/.test(code);

/** Returns the code that a chart shows: E16 for the ident KE16, 00A for the GPS code K00A. */
export const getChartCode = ({
  ident,
  icaoCode,
  gpsCode,
  localCode,
  isoCountry,
}: Airport): string => {
  if (icaoCode) return icaoCode;
  if (isoCountry === 'US' && localCode && !isIcaoShaped(gpsCode))
    return localCode;
  if (gpsCode) return gpsCode;
  return isIcaoShaped(ident) ? ident : (localCode ?? ident);
};

export const snapshotAirport = (airport: Airport): PointSnapshot => ({
  kind: 'airport',
  refId: airport.ident,
  name: airport.name,
  ident: getChartCode(airport),
  airportType: airport.type,
  lat: airport.lat,
  lon: airport.lon,
});

export const snapshotWaypoint = ({
  id,
  name,
  ident,
  lat,
  lon,
}: Waypoint): PointSnapshot => ({
  kind: 'waypoint',
  refId: id,
  name,
  ident,
  lat,
  lon,
});

export const snapshotCoordinate = (
  name: string,
  { lat, lon }: Position,
): PointSnapshot => ({
  kind: 'coordinate',
  refId: '',
  name,
  lat,
  lon,
});

/** Returns an airport's code, or any other point's name. */
export const getPointLabel = ({ kind, ident, name }: PointSnapshot): string =>
  kind === 'airport' ? (ident ?? name) : name;

/** Returns the stop made at `points[index]`; the departure and destination have none. */
export const getStop = (
  points: readonly PointSnapshot[],
  index: number,
): StopKind | undefined =>
  index > 0 && index < points.length - 1 ? points[index].stop : undefined;

export type SnapshotStatus = 'current' | 'changed' | 'deleted';

export const getSnapshotStatus = (
  point: PointSnapshot,
  waypointsById: ReadonlyMap<string, Waypoint>,
): SnapshotStatus => {
  if (point.kind !== 'waypoint') return 'current';
  const waypoint = waypointsById.get(point.refId);
  if (!waypoint) return 'deleted';
  const isSame = (['name', 'ident', 'lat', 'lon'] as const).every(
    (field) => waypoint[field] === point[field],
  );
  return isSame ? 'current' : 'changed';
};
