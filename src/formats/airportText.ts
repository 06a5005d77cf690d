import {
  computeDistanceNm,
  computeInitialCourseDeg,
  findMissingCourseReason,
} from 'flight/greatCircle';
import { getChartCode } from 'flight/points';
import { formatDistanceWithUnit } from 'formats/figures';
import type { Airport, AirportType, Frequency, Runway } from 'types/airport';
import type { Position } from 'types/position';
import type { DistanceUnit } from 'types/settings';
import { formatInteger, joinParts } from 'utils/text';

const METERS_PER_FOOT = 0.3048;
const COMPASS_POINTS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'];

export const AIRPORT_TYPE_LABELS: Record<AirportType, string> = {
  large_airport: 'Large',
  medium_airport: 'Medium',
  small_airport: 'Small',
  heliport: 'Heliport',
  seaplane_base: 'Seaplane base',
  balloonport: 'Balloonport',
  closed: 'closed',
};

/** `San Jose, US-CA` */
export const formatLocality = ({
  municipality,
  isoCountry,
  region,
}: Airport): string =>
  [municipality, region ? `${isoCountry}-${region}` : isoCountry]
    .filter(Boolean)
    .join(', ');

export const formatElevation = ({ elevationFt }: Airport): string =>
  elevationFt === undefined
    ? 'not in the data'
    : `${formatInteger(elevationFt)} ft`;

const formatRunwaySize = ({ lengthFt, widthFt }: Runway): string => {
  if (lengthFt === undefined) return 'length unknown';
  const width = widthFt === undefined ? '' : ` × ${formatInteger(widthFt)}`;
  return `${formatInteger(lengthFt)}${width} ft (${formatInteger(Math.round(lengthFt * METERS_PER_FOOT))} m)`;
};

export const formatRunway = (runway: Runway): string =>
  joinParts(
    formatRunwaySize(runway),
    runway.surface ?? 'surface unknown',
    runway.isLighted && 'lighted',
  );

export const formatFrequency = ({ frequencyMhz }: Frequency): string =>
  frequencyMhz.toFixed(3);

/** Describes where `position` lies from `airport`: `12.3 NM NE of KSNS`. */
export const formatOffset = (
  airport: Airport,
  position: Position,
  unit: DistanceUnit,
): string => {
  const distance = formatDistanceWithUnit(
    computeDistanceNm(airport, position),
    unit,
  );
  if (findMissingCourseReason(airport, position))
    return `${distance} from ${getChartCode(airport)}`;
  const sector =
    Math.round(computeInitialCourseDeg(airport, position) / 45) %
    COMPASS_POINTS.length;
  return `${distance} ${COMPASS_POINTS[sector]} of ${getChartCode(airport)}`;
};
