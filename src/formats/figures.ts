import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { roundCourse } from 'flight/angles';
import { convertDistance } from 'flight/units';
import type { FuelUnit } from 'types/aircraftProfile';
import type { DistanceUnit } from 'types/settings';

export const NO_VALUE = '—';

export const formatTenths = (value: number): string => value.toFixed(1);

export const formatDistanceValue = (
  distanceNm: number,
  unit: DistanceUnit,
): string => formatTenths(convertDistance(distanceNm, unit));

export const formatDistanceWithUnit = (
  distanceNm: number,
  unit: DistanceUnit,
): string => `${formatDistanceValue(distanceNm, unit)} ${unit}`;

export const formatFuel = (amount: number, unit: FuelUnit): string =>
  `${formatTenths(amount)} ${unit}`;

export const formatHeading = (wholeDeg: number | undefined): string =>
  wholeDeg === undefined ? NO_VALUE : `${String(wholeDeg).padStart(3, '0')}°`;

export const formatCourse = (courseDeg: number | undefined): string =>
  courseDeg === undefined ? NO_VALUE : formatHeading(roundCourse(courseDeg));

export const formatVariation = (variationDeg: number | undefined): string => {
  if (variationDeg === undefined) return NO_VALUE;
  const magnitude = formatTenths(Math.abs(variationDeg));
  if (magnitude === '0.0') return '0.0°';
  return `${magnitude}°${variationDeg > 0 ? 'E' : 'W'}`;
};

export const formatEte = (eteMin: number): string => {
  const wholeMinutes = Math.round(eteMin);
  const hours = Math.floor(wholeMinutes / 60);
  return hours === 0
    ? `${wholeMinutes} min`
    : `${hours} h ${wholeMinutes % 60} min`;
};

export const formatDate = (isoDate: string): string =>
  format(parseISO(isoDate), 'd MMM yyyy');

export const formatDateTime = (timestamp: string): string =>
  format(parseISO(timestamp), 'd MMM yyyy, HH:mm');

/** Formats `date` in UTC to the nearest minute: `15:23 UTC, 7 Jan`. */
export const formatUtcTime = (date: Date): string => {
  const timestamp = new Date(date.getTime() + 30_000).toISOString();
  return `${timestamp.slice(11, 16)} UTC, ${format(parseISO(timestamp.slice(0, 10)), 'd MMM')}`;
};
