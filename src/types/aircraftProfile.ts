import { z } from 'zod';

import {
  MAX_AIRCRAFT_NAME_LENGTH,
  MAX_REGISTRATION_LENGTH,
} from 'constants/limits';
import {
  createNameSchema,
  createTextSchema,
  idSchema,
  timestampSchema,
} from 'types/fields';

const TAS_MESSAGE = 'Cruise TAS must be 30–400 kt';
const BURN_MESSAGE = 'Burn must be greater than 0 and at most 200 per hour';
const RESERVE_MESSAGE = 'Reserve must be 0–120 minutes';

export const fuelUnitSchema = z.enum(['USG', 'L', 'LB']);

export const aircraftFieldsSchema = z.object({
  name: createNameSchema(MAX_AIRCRAFT_NAME_LENGTH),
  registration: createTextSchema(
    'Registration',
    MAX_REGISTRATION_LENGTH,
  ).optional(),
  cruiseTasKt: z
    .number('Cruise TAS is required')
    .min(30, TAS_MESSAGE)
    .max(400, TAS_MESSAGE),
  fuelBurnPerHour: z
    .number('Fuel burn is required')
    .gt(0, BURN_MESSAGE)
    .max(200, BURN_MESSAGE),
  fuelUnit: fuelUnitSchema,
  taxiFuel: z
    .number('Taxi fuel is required; enter 0 for none')
    .min(0, 'Taxi fuel must be 0 or more'),
  climbFuel: z.number().min(0, 'Climb allowance must be 0 or more').optional(),
  reserveMin: z
    .number('Reserve is required; enter 0 for none')
    .min(0, RESERVE_MESSAGE)
    .max(120, RESERVE_MESSAGE)
    .int('Reserve must be a whole number of minutes'),
  usableFuel: z.number().gt(0, 'Usable fuel must be greater than 0').optional(),
});

export const aircraftProfileSchema = z.object({
  id: idSchema,
  ...aircraftFieldsSchema.shape,
  isPreset: z.boolean(),
  presetKey: z.string().optional(),
  updatedAt: timestampSchema,
});

export type FuelUnit = z.infer<typeof fuelUnitSchema>;

/** The fields of a profile that a user edits. Fuel quantities are in `fuelUnit`. */
export type AircraftFields = z.infer<typeof aircraftFieldsSchema>;

export type AircraftProfile = z.infer<typeof aircraftProfileSchema>;
