import { z } from 'zod';

import { MAX_ROUTE_POINTS } from 'constants/limits';
import { fuelUnitSchema } from 'types/aircraftProfile';
import { idSchema, timestampSchema } from 'types/fields';
import { pointSnapshotSchema, routePointSchema } from 'types/routePoint';

export const routeSchema = z.object({
  id: idSchema,
  aircraftId: idSchema.optional(),
  points: z.array(routePointSchema).max(MAX_ROUTE_POINTS),
  alternate: pointSnapshotSchema.optional(),
  fuelOnBoard: z
    .object({ amount: z.number().gt(0), fuelUnit: fuelUnitSchema })
    .optional(),
  updatedAt: timestampSchema,
});

export type Route = z.infer<typeof routeSchema>;
