import { getAngleBetween, roundHeading } from 'flight/angles';
import {
  computeDistanceNm,
  computeFinalCourseDeg,
  computeInitialCourseDeg,
  findMissingCourseReason,
} from 'flight/greatCircle';
import type { MagneticField, MagneticModel } from 'flight/magneticModel';
import { getPointLabel } from 'flight/points';
import type { AircraftProfile } from 'types/aircraftProfile';
import type { Leg, LegFlag } from 'types/leg';
import type { PointSnapshot } from 'types/routePoint';

const MAX_COURSE_CHANGE_DEG = 5;

interface Endpoint {
  point: PointSnapshot;
  field: MagneticField;
}

type Direction = Pick<
  Leg,
  | 'trueCourseDeg'
  | 'variationDeg'
  | 'magHeadingDeg'
  | 'finalMagHeadingDeg'
  | 'flags'
>;

/** Returns the heading on arrival if it differs too much from `magCourseDeg`. */
const findChangedHeading = (
  from: Endpoint,
  to: Endpoint,
  magCourseDeg: number,
): number | undefined => {
  if (to.field.variationDeg === undefined) return undefined;
  const finalMagCourseDeg =
    computeFinalCourseDeg(from.point, to.point) - to.field.variationDeg;
  return getAngleBetween(magCourseDeg, finalMagCourseDeg) >
    MAX_COURSE_CHANGE_DEG
    ? roundHeading(finalMagCourseDeg)
    : undefined;
};

const computeDirection = (from: Endpoint, to: Endpoint): Direction => {
  const { variationDeg } = from.field;
  const missingCourseReason = findMissingCourseReason(from.point, to.point);
  if (missingCourseReason)
    return { variationDeg, flags: [missingCourseReason] };

  const trueCourseDeg = computeInitialCourseDeg(from.point, to.point);
  if (variationDeg === undefined)
    return { trueCourseDeg, flags: ['magneticBlackout'] };

  const magCourseDeg = trueCourseDeg - variationDeg;
  const finalMagHeadingDeg = findChangedHeading(from, to, magCourseDeg);
  const flags: LegFlag[] = [];
  if (from.field.isCompassUnreliable || to.field.isCompassUnreliable)
    flags.push('compassUnreliable');
  if (finalMagHeadingDeg !== undefined) flags.push('courseChange');

  return {
    trueCourseDeg,
    variationDeg,
    magHeadingDeg: roundHeading(magCourseDeg),
    finalMagHeadingDeg,
    flags,
  };
};

/** Returns the time and fuel to cover `distanceNm` at cruise against `headwindKt`. */
export const computeCruise = (
  distanceNm: number,
  aircraft: AircraftProfile,
  headwindKt = 0,
): Pick<Leg, 'eteMin' | 'fuel'> => {
  const eteMin = (distanceNm / (aircraft.cruiseTasKt - headwindKt)) * 60;
  return { eteMin, fuel: (eteMin / 60) * aircraft.fuelBurnPerHour };
};

/** Returns one leg for each consecutive pair of `points`. */
export const computeLegs = (
  points: PointSnapshot[],
  aircraft: AircraftProfile,
  model: MagneticModel,
): Leg[] => {
  const endpoints = points.map((point) => ({
    point,
    field: model.getField(point),
  }));

  return endpoints.slice(1).map((to, index) => {
    const from = endpoints[index];
    const direction = computeDirection(from, to);
    const distanceNm = direction.flags.includes('zeroLength')
      ? 0
      : computeDistanceNm(from.point, to.point);
    return {
      fromName: getPointLabel(from.point),
      toName: getPointLabel(to.point),
      distanceNm,
      ...computeCruise(distanceNm, aircraft),
      ...direction,
    };
  });
};
