import {
  normalizeDegrees,
  convertToDegrees,
  convertToRadians,
} from 'flight/angles';
import type { Position } from 'types/position';

const EARTH_RADIUS_NM = 3440.065;

// About 2 mm: above the rounding error between longitudes 180 and −180.
const ZERO_LENGTH_TOLERANCE_NM = 1e-6;
// The haversine loses precision near the antipode, so this tolerance is wider.
const ANTIPODE_TOLERANCE_NM = 1e-3;
const POLE_TOLERANCE_DEG = 1e-8;

export type MissingCourseReason = 'zeroLength' | 'fromPole' | 'antipodal';

/** Haversine distance (Williams, Aviation Formulary, "Distance between points"). */
export const computeDistanceNm = (from: Position, to: Position): number => {
  const haversine =
    Math.sin(convertToRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(convertToRadians(from.lat)) *
      Math.cos(convertToRadians(to.lat)) *
      Math.sin(convertToRadians(to.lon - from.lon) / 2) ** 2;
  return 2 * EARTH_RADIUS_NM * Math.asin(Math.sqrt(Math.min(1, haversine)));
};

/** Initial true course in [0, 360) (Williams, Aviation Formulary, "Course between points"). */
export const computeInitialCourseDeg = (
  from: Position,
  to: Position,
): number => {
  const fromLatRad = convertToRadians(from.lat);
  const toLatRad = convertToRadians(to.lat);
  const deltaLonRad = convertToRadians(to.lon - from.lon);
  const east = Math.sin(deltaLonRad) * Math.cos(toLatRad);
  const north =
    Math.cos(fromLatRad) * Math.sin(toLatRad) -
    Math.sin(fromLatRad) * Math.cos(toLatRad) * Math.cos(deltaLonRad);
  return normalizeDegrees(convertToDegrees(Math.atan2(east, north)));
};

export const computeFinalCourseDeg = (from: Position, to: Position): number =>
  normalizeDegrees(computeInitialCourseDeg(to, from) + 180);

export const isPole = ({ lat }: Position): boolean =>
  90 - Math.abs(lat) < POLE_TOLERANCE_DEG;

/** Returns why no single course leads from `from` to `to`, or undefined if one does. */
export const findMissingCourseReason = (
  from: Position,
  to: Position,
): MissingCourseReason | undefined => {
  const distanceNm = computeDistanceNm(from, to);
  if (distanceNm < ZERO_LENGTH_TOLERANCE_NM) return 'zeroLength';
  if (isPole(from)) return 'fromPole';
  if (Math.PI * EARTH_RADIUS_NM - distanceNm < ANTIPODE_TOLERANCE_NM)
    return 'antipodal';
  return undefined;
};
