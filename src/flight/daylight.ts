import { getTimes } from 'suncalc';

import type { Position } from 'types/position';

/** An event is null when it does not occur on that day. */
export interface Daylight {
  civilDawn: Date | null;
  sunrise: Date | null;
  sunset: Date | null;
  civilDusk: Date | null;
  isPolarDay: boolean;
  isPolarNight: boolean;
}

/** Returns the sun events of the local solar day at `position` that contains `date`. */
export const computeDaylight = (
  { lat, lon }: Position,
  date: Date,
): Daylight => {
  const {
    dawn,
    sunrise,
    sunset,
    dusk,
    alwaysUp = false,
    alwaysDown = false,
  } = getTimes(date, lat, lon);
  return {
    civilDawn: dawn,
    sunrise,
    sunset,
    civilDusk: dusk,
    isPolarDay: alwaysUp,
    isPolarNight: alwaysDown,
  };
};
