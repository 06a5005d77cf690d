import { z } from 'zod';

import { MAX_ROUTE_POINTS } from 'constants/limits';
import { aircraftProfileSchema } from 'types/aircraftProfile';
import { idSchema, timestampSchema } from 'types/fields';
import { legSchema } from 'types/leg';
import { pointSnapshotSchema } from 'types/routePoint';

const quantitySchema = z.number().min(0);

const fuelBudgetSchema = z.object({
  taxiFuel: quantitySchema,
  climbFuel: quantitySchema,
  tripFuel: quantitySchema,
  alternateFuel: quantitySchema,
  reserveFuel: quantitySchema,
  requiredFuel: quantitySchema,
  departureCount: z.int().min(1),
});

const fuelStretchSchema = z.object({
  fromName: z.string(),
  toName: z.string(),
  ...fuelBudgetSchema.shape,
  /** Fuel in the tanks on departure; absent when unknown. */
  availableFuel: quantitySchema.optional(),
});

const headwindCaseSchema = z.object({
  headwindKt: quantitySchema,
  eteMin: quantitySchema,
  requiredFuel: quantitySchema,
  isFuelExceeded: z.boolean(),
});

export const calculationResultSchema = z
  .object({
    id: idSchema,
    routeId: idSchema,
    aircraftSnapshot: aircraftProfileSchema,
    hasSampleFigures: z.boolean(),
    points: z.array(pointSnapshotSchema).min(2).max(MAX_ROUTE_POINTS),
    legs: z.array(legSchema),
    alternate: z
      .object({ point: pointSnapshotSchema, leg: legSchema })
      .optional(),
    fuelOnBoard: quantitySchema.optional(),
    totals: z.object({
      distanceNm: quantitySchema,
      eteMin: quantitySchema,
      ...fuelBudgetSchema.shape,
    }),
    stretches: z.array(fuelStretchSchema).min(1),
    headwindCases: z.array(headwindCaseSchema),
    wmmEpoch: z.string(),
    /** The instant at which the magnetic model was evaluated. */
    variationDate: timestampSchema,
    dateFlags: z.array(z.enum(['clockBeforeEdition', 'modelOutOfDate'])),
    airportEdition: z.iso.date(),
    computedAt: timestampSchema,
  })
  .refine(
    ({ points, legs }) => legs.length === points.length - 1,
    'The legs do not match the points',
  );

export type FuelBudget = z.infer<typeof fuelBudgetSchema>;

/** The legs between two refuellings, checked alone with their own reserve. */
export type FuelStretch = z.infer<typeof fuelStretchSchema>;

export type HeadwindCase = z.infer<typeof headwindCaseSchema>;

export type CalculationResult = z.infer<typeof calculationResultSchema>;
