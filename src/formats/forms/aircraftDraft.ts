import { convertFuel } from 'flight/units';
import {
  validateFields,
  type FieldErrors,
  type FormValidation,
} from 'formats/forms/fieldErrors';
import { formatDecimal, parseOptionalNumber } from 'formats/numberText';
import {
  aircraftFieldsSchema,
  type AircraftFields,
  type FuelUnit,
} from 'types/aircraftProfile';
import { createSuccess, type Outcome } from 'utils/outcome';

const FUEL_FIELDS = [
  'fuelBurnPerHour',
  'taxiFuel',
  'climbFuel',
  'usableFuel',
] as const;
const NUMBER_FIELDS = ['cruiseTasKt', 'reserveMin', ...FUEL_FIELDS] as const;

const DEFAULT_RESERVE_MIN = 45;
const MAX_TYPED_DECIMALS = 5;
const CONVERTED_DECIMALS = 2;
const CONVERSION_TOLERANCE = 1e-10;

export type AircraftNumberField = (typeof NUMBER_FIELDS)[number];

interface NumberDraft {
  text: string;
  /** The unrounded value behind `text`, until it is edited. */
  exactValue?: number;
}

export interface AircraftDraft extends Record<
  AircraftNumberField,
  NumberDraft
> {
  name: string;
  registration: string;
  fuelUnit: FuelUnit;
}

/** A converted value is rounded for display only, so converting back restores the original. */
const createNumberDraft = (value: number | undefined): NumberDraft => {
  if (value === undefined) return { text: '' };
  const text = formatDecimal(value, MAX_TYPED_DECIMALS);
  return Math.abs(Number(text) - value) < CONVERSION_TOLERANCE
    ? { text }
    : { text: formatDecimal(value, CONVERTED_DECIMALS), exactValue: value };
};

const parseNumberDraft = ({
  text,
  exactValue,
}: NumberDraft): Outcome<number | undefined> =>
  exactValue === undefined
    ? parseOptionalNumber(text)
    : createSuccess(exactValue);

export const createAircraftDraft = (
  fields?: AircraftFields,
): AircraftDraft => ({
  name: fields?.name ?? '',
  registration: fields?.registration ?? '',
  fuelUnit: fields?.fuelUnit ?? 'USG',
  cruiseTasKt: createNumberDraft(fields?.cruiseTasKt),
  fuelBurnPerHour: createNumberDraft(fields?.fuelBurnPerHour),
  taxiFuel: createNumberDraft(fields?.taxiFuel),
  climbFuel: createNumberDraft(fields?.climbFuel),
  reserveMin: createNumberDraft(fields?.reserveMin ?? DEFAULT_RESERVE_MIN),
  usableFuel: createNumberDraft(fields?.usableFuel),
});

/** Sets the unit and converts every fuel figure that holds a number. */
export const setFuelUnit = (
  draft: AircraftDraft,
  fuelUnit: FuelUnit,
): AircraftDraft => {
  const converted = { ...draft, fuelUnit };
  for (const field of FUEL_FIELDS) {
    const amount = parseNumberDraft(draft[field]);
    if (amount.isOk && amount.value !== undefined) {
      converted[field] = createNumberDraft(
        convertFuel(amount.value, draft.fuelUnit, fuelUnit),
      );
    }
  }
  return converted;
};

export const validateAircraftDraft = (
  draft: AircraftDraft,
): FormValidation<AircraftFields> => {
  const candidate: Partial<AircraftFields> = {
    name: draft.name.trim(),
    registration: draft.registration.trim().toUpperCase() || undefined,
    fuelUnit: draft.fuelUnit,
  };
  const parseErrors: FieldErrors = {};
  for (const field of NUMBER_FIELDS) {
    const parsed = parseNumberDraft(draft[field]);
    if (parsed.isOk) candidate[field] = parsed.value;
    else parseErrors[field] = parsed.error;
  }
  return validateFields(aircraftFieldsSchema, candidate, parseErrors);
};
