import { getAngleBetween } from 'flight/angles';
import type { WaypointFields } from 'types/waypoint';

// 0.0001°, plus floating-point error.
const TOLERANCE_DEG = 0.0001 + 1e-9;
// Twice the tolerance, so a point and its duplicate are in the same or adjacent bands.
const BAND_HEIGHT_DEG = 0.0002;

const isSamePosition = (
  first: WaypointFields,
  second: WaypointFields,
): boolean =>
  Math.abs(first.lat - second.lat) <= TOLERANCE_DEG &&
  getAngleBetween(first.lon, second.lon) <= TOLERANCE_DEG;

/**
 * Returns a function that finds the library waypoint, or earlier argument, with the same
 * name and position as its argument.
 */
export const createDuplicateFinder = (
  library: WaypointFields[],
): ((point: WaypointFields) => WaypointFields | undefined) => {
  const pointsByKey = new Map<string, WaypointFields[]>();

  const getKey = ({ name, lat }: WaypointFields, bandOffset: number): string =>
    `${Math.floor(lat / BAND_HEIGHT_DEG) + bandOffset} ${name.toLowerCase()}`;

  const indexPoint = (point: WaypointFields): void => {
    const key = getKey(point, 0);
    const points = pointsByKey.get(key);
    if (points) points.push(point);
    else pointsByKey.set(key, [point]);
  };

  library.forEach(indexPoint);

  return (point) => {
    for (let bandOffset = -1; bandOffset <= 1; bandOffset++) {
      const original = pointsByKey
        .get(getKey(point, bandOffset))
        ?.find((other) => isSamePosition(point, other));
      if (original) return original;
    }
    indexPoint(point);
    return undefined;
  };
};
