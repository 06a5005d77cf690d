import { formatDecimal } from 'formats/numberText';
import type { AircraftProfile, FuelUnit } from 'types/aircraftProfile';
import { joinParts } from 'utils/text';

/** Formats an amount that the user entered, keeping up to two of its decimals. */
export const formatEnteredFuel = (amount: number, unit: FuelUnit): string =>
  `${formatDecimal(amount, 2)} ${unit}`;

export const formatAircraftName = ({
  name,
  registration,
}: AircraftProfile): string =>
  registration ? `${name} (${registration})` : name;

export const formatCruise = ({
  cruiseTasKt,
  fuelBurnPerHour,
  fuelUnit,
}: AircraftProfile): string =>
  joinParts(
    `${formatDecimal(cruiseTasKt, 1)} kt`,
    `${formatEnteredFuel(fuelBurnPerHour, fuelUnit)}/h`,
  );

export const formatPerformance = (aircraft: AircraftProfile): string =>
  joinParts(
    formatCruise(aircraft),
    aircraft.usableFuel !== undefined &&
      `${formatEnteredFuel(aircraft.usableFuel, aircraft.fuelUnit)} usable`,
  );
