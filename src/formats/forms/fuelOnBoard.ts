import { formatEnteredFuel } from 'formats/aircraftText';
import { parseOptionalNumber } from 'formats/numberText';
import type { AircraftProfile } from 'types/aircraftProfile';
import { createFailure, createSuccess, type Outcome } from 'utils/outcome';

/** Parses an amount above 0 and at most the usable fuel. Blank text gives undefined. */
export const parseFuelOnBoard = (
  text: string,
  { usableFuel, fuelUnit }: AircraftProfile,
): Outcome<number | undefined> => {
  const amount = parseOptionalNumber(text);
  if (!amount.isOk || amount.value === undefined) return amount;
  if (amount.value <= 0)
    return createFailure('Fuel on board must be greater than 0');
  if (usableFuel === undefined || amount.value <= usableFuel) return amount;

  // A converted usable fuel is shown rounded, and typing that figure means full tanks.
  const usableText = formatEnteredFuel(usableFuel, fuelUnit);
  return formatEnteredFuel(amount.value, fuelUnit) === usableText
    ? createSuccess(usableFuel)
    : createFailure(
        `Fuel on board must be at most the usable fuel, ${usableText}`,
      );
};
