import { computeShortfall } from 'flight/fuel';
import { getPointLabel, getStop } from 'flight/points';
import {
  formatCourse,
  formatDistanceValue,
  formatEte,
  formatFuel,
  formatHeading,
  formatTenths,
  formatVariation,
} from 'formats/figures';
import type { FuelUnit } from 'types/aircraftProfile';
import type { CalculationResult } from 'types/calculationResult';
import type { Leg, LegFlag } from 'types/leg';
import type { Notice } from 'types/notice';
import type { PointSnapshot, StopKind } from 'types/routePoint';
import type { DistanceUnit } from 'types/settings';

const STOP_TITLES: Record<StopKind, string> = {
  landing: 'Land at',
  refuel: 'Land and refuel at',
};

export type LegCells = Record<
  'distance' | 'trueCourse' | 'variation' | 'heading' | 'ete' | 'fuel',
  string
>;

export interface LegRow {
  leg: Leg;
  title: string;
  cells: LegCells;
  notices: Notice[];
}

const describeFlag = (flag: LegFlag, leg: Leg): Notice => {
  switch (flag) {
    case 'zeroLength':
      return { tone: 'caution', title: 'zero-length leg' };
    case 'fromPole':
      return { tone: 'caution', title: 'No course or heading from a pole' };
    case 'antipodal':
      return {
        tone: 'caution',
        title:
          'No single course between opposite points of the globe. Add a point.',
      };
    case 'magneticBlackout':
      return {
        tone: 'critical',
        title:
          'No magnetic heading: compass unreliable in the magnetic blackout zone',
      };
    case 'compassUnreliable':
      return { tone: 'caution', title: 'compass unreliable' };
    case 'courseChange':
      return {
        tone: 'caution',
        title: `Magnetic course changes from ${formatHeading(leg.magHeadingDeg)} to ${formatHeading(leg.finalMagHeadingDeg)}. Add a point along this leg.`,
      };
    case 'reserveTouched':
      return { tone: 'critical', title: 'Reserve first touched on this leg' };
  }
};

const describeRemainingFuel = (
  remainingFuel: number,
  fuelUnit: FuelUnit,
): Notice => {
  const shortfall = computeShortfall(0, remainingFuel);
  return shortfall > 0
    ? {
        tone: 'critical',
        title: `Out of fuel: ${formatFuel(shortfall, fuelUnit)} short`,
      }
    : {
        tone: 'neutral',
        title: `${formatFuel(Math.max(0, remainingFuel), fuelUnit)} remaining`,
      };
};

/** Returns a row for each leg of the trip, then one for the alternate. */
export const buildLegRows = (
  { points, legs, alternate, aircraftSnapshot }: CalculationResult,
  distanceUnit: DistanceUnit,
): LegRow[] => {
  const allPoints: PointSnapshot[] = alternate
    ? [...points, alternate.point]
    : points;

  return (alternate ? [...legs, alternate.leg] : legs).map((leg, index) => {
    const notices: Notice[] = [];
    const stop = getStop(points, index + 1);
    if (leg.remainingFuel !== undefined)
      notices.push(
        describeRemainingFuel(leg.remainingFuel, aircraftSnapshot.fuelUnit),
      );
    if (stop)
      notices.push({
        tone: 'info',
        title: `${STOP_TITLES[stop]} ${leg.toName}`,
      });
    const closedLabels = allPoints
      .slice(index, index + 2)
      .filter(({ airportType }) => airportType === 'closed')
      .map(getPointLabel);
    for (const label of new Set(closedLabels))
      notices.push({ tone: 'critical', title: `${label} is closed` });
    notices.push(...leg.flags.map((flag) => describeFlag(flag, leg)));

    return {
      leg,
      title: `${index === legs.length ? 'Alternate: ' : ''}${leg.fromName} → ${leg.toName}`,
      cells: {
        distance: formatDistanceValue(leg.distanceNm, distanceUnit),
        trueCourse: formatCourse(leg.trueCourseDeg),
        variation: formatVariation(leg.variationDeg),
        heading: formatHeading(leg.magHeadingDeg),
        ete: formatEte(leg.eteMin),
        fuel: formatTenths(leg.fuel),
      },
      notices,
    };
  });
};
