import { PRESET_PROFILES } from 'constants/presets';
import { convertFuel } from 'flight/units';
import type { AircraftProfile } from 'types/aircraftProfile';

const BURN_TOLERANCE = 1e-6;

export const findFactoryProfile = ({
  presetKey,
}: AircraftProfile): AircraftProfile | undefined =>
  PRESET_PROFILES.find((preset) => preset.presetKey === presetKey);

/** True while a preset has its factory speed and burn, whatever its name or fuel unit. */
export const hasSampleFigures = (aircraft: AircraftProfile): boolean => {
  const factory = findFactoryProfile(aircraft);
  if (!factory) return false;
  const burnPerHour = convertFuel(
    aircraft.fuelBurnPerHour,
    aircraft.fuelUnit,
    factory.fuelUnit,
  );
  return (
    aircraft.cruiseTasKt === factory.cruiseTasKt &&
    Math.abs(burnPerHour - factory.fuelBurnPerHour) < BURN_TOLERANCE
  );
};
