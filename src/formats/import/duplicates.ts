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

/** Returns the key of the latitude band of `point`, then those of the adjacent bands. */
const listKeys = ({ name, lat }: WaypointFields): string[] => {
  const band = Math.floor(lat / BAND_HEIGHT_DEG);
  const normalizedName = name.normalize('NFKC').toLowerCase();
  return [band, band - 1, band + 1].map(
    (index) => `${index} ${normalizedName}`,
  );
};

/**
 * Returns a function that finds the library waypoint, or earlier argument, with the same
 * name and position as its argument.
 */
export const createDuplicateFinder = (
  library: WaypointFields[],
): ((point: WaypointFields) => WaypointFields | undefined) => {
  const pointsByKey = new Map<string, WaypointFields[]>();

  const indexPoint = (point: WaypointFields, key: string): void => {
    const points = pointsByKey.get(key);
    if (points) points.push(point);
    else pointsByKey.set(key, [point]);
  };

  library.forEach((point) => indexPoint(point, listKeys(point)[0]));

  return (point) => {
    const keys = listKeys(point);
    for (const key of keys) {
      const original = pointsByKey
        .get(key)
        ?.find((other) => isSamePosition(point, other));
      if (original) return original;
    }
    indexPoint(point, keys[0]);
    return undefined;
  };
};
