import { getHemisphere } from 'formats/coordinates/hemispheres';
import type { Axis, Position } from 'types/position';

const DEGREE_DIGITS: Record<Axis, number> = { lat: 2, lon: 3 };

const padDigits = (value: number | string, length: number): string =>
  String(value).padStart(length, '0');

/** Splits the magnitude of `angleDeg`, rounding first so that minutes never reach 60. */
export const splitDegrees = (
  angleDeg: number,
  minuteDecimals: number,
): { degrees: number; minutes: number } => {
  const unitsPerMinute = 10 ** minuteDecimals;
  const unitsPerDegree = 60 * unitsPerMinute;
  const units = Math.round(Math.abs(angleDeg) * unitsPerDegree);
  return {
    degrees: Math.floor(units / unitsPerDegree),
    minutes: (units % unitsPerDegree) / unitsPerMinute,
  };
};

const formatDegreesMinutes = (angleDeg: number, axis: Axis): string => {
  const { degrees, minutes } = splitDegrees(angleDeg, 2);
  return `${getHemisphere(angleDeg, axis)}${padDigits(degrees, DEGREE_DIGITS[axis])}°${padDigits(minutes.toFixed(2), 5)}′`;
};

/** `N37°27.67′ W122°06.90′` */
export const formatPosition = ({ lat, lon }: Position): string =>
  `${formatDegreesMinutes(lat, 'lat')} ${formatDegreesMinutes(lon, 'lon')}`;

/** `37.06600, −121.20900` */
export const formatDecimalPosition = ({ lat, lon }: Position): string =>
  `${lat.toFixed(5)}, ${lon.toFixed(5)}`.replaceAll('-', '−');

/** `3530N12030W`, or `353012N1203045W` when the seconds are not zero. */
export const formatIcaoPosition = (position: Position): string => {
  const countSeconds = (axis: Axis): number =>
    Math.round(Math.abs(position[axis]) * 3600);
  const hasSeconds =
    countSeconds('lat') % 60 > 0 || countSeconds('lon') % 60 > 0;

  const formatAxis = (axis: Axis): string => {
    const seconds = countSeconds(axis);
    return [
      padDigits(Math.floor(seconds / 3600), DEGREE_DIGITS[axis]),
      padDigits(Math.floor(seconds / 60) % 60, 2),
      hasSeconds ? padDigits(seconds % 60, 2) : '',
      getHemisphere(position[axis], axis),
    ].join('');
  };
  return formatAxis('lat') + formatAxis('lon');
};
