import type { Axis } from 'types/position';

export type Hemisphere = 'N' | 'S' | 'E' | 'W';

export const HEMISPHERES: Record<
  Axis,
  [positive: Hemisphere, negative: Hemisphere]
> = {
  lat: ['N', 'S'],
  lon: ['E', 'W'],
};

export const AXIS_LABELS: Record<Axis, string> = {
  lat: 'Latitude',
  lon: 'Longitude',
};

export const getHemisphere = (degrees: number, axis: Axis): Hemisphere =>
  HEMISPHERES[axis][degrees < 0 ? 1 : 0];

export const applyHemisphere = (
  magnitudeDeg: number,
  hemisphere: Hemisphere | undefined,
): number =>
  magnitudeDeg > 0 && (hemisphere === 'S' || hemisphere === 'W')
    ? -magnitudeDeg
    : magnitudeDeg;
