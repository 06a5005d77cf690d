import { MAX_ROUTE_POINTS, ROUTE_LIMIT_MESSAGE } from 'constants/limits';
import { computeDistanceNm } from 'flight/greatCircle';
import { snapshotAirport } from 'flight/points';
import type { Airport } from 'types/airport';
import type { RouteCandidate } from 'types/importDocument';

// Databases differ on an airport's reference point.
const AIRPORT_TOLERANCE_NM = 1;

/** Names `route`, checks its length, and links the points that are known airports. */
export const finalizeRoute = (
  route: RouteCandidate,
  routeIndex: number,
  findAirports: (code: string) => Airport[],
): void => {
  route.name ||= `Imported route ${routeIndex + 1}`;
  if (route.points.length === 0) route.error ??= 'The route has no points';
  if (route.points.length > MAX_ROUTE_POINTS)
    route.error = `${ROUTE_LIMIT_MESSAGE}; this one has ${route.points.length}`;
  if (route.error) return;

  for (const point of route.points) {
    const airport = findAirports(point.fields.ident ?? point.fields.name).find(
      (candidate) =>
        computeDistanceNm(candidate, point.fields) <= AIRPORT_TOLERANCE_NM,
    );
    if (airport) point.airport = snapshotAirport(airport);
  }
};
