export const convertToRadians = (angleDeg: number): number =>
  (angleDeg * Math.PI) / 180;

export const convertToDegrees = (angleRad: number): number =>
  (angleRad * 180) / Math.PI;

/** Wraps `angleDeg` to [0, 360). */
export const normalizeDegrees = (angleDeg: number): number =>
  ((angleDeg % 360) + 360) % 360;

/** Rounds `angleDeg`, then wraps it to 0–359. */
export const roundCourse = (angleDeg: number): number =>
  normalizeDegrees(Math.round(angleDeg));

/** Rounds `angleDeg`, then wraps it to 1–360. */
export const roundHeading = (angleDeg: number): number =>
  roundCourse(angleDeg) || 360;

/** Returns the smaller angle between two directions, 0–180. */
export const getAngleBetween = (firstDeg: number, secondDeg: number): number =>
  Math.abs(normalizeDegrees(secondDeg - firstDeg + 180) - 180);
