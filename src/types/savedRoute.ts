import { z } from 'zod';

import { MAX_NAME_LENGTH, MAX_ROUTE_POINTS } from 'constants/limits';
import { createNameSchema, idSchema, timestampSchema } from 'types/fields';
import { pointSnapshotSchema } from 'types/routePoint';

export const savedRouteSchema = z.object({
  id: idSchema,
  name: createNameSchema(MAX_NAME_LENGTH),
  points: z
    .array(pointSnapshotSchema)
    .min(1, 'Add a point before saving')
    .max(MAX_ROUTE_POINTS),
  alternate: pointSnapshotSchema.optional(),
  updatedAt: timestampSchema,
});

export type SavedRoute = z.infer<typeof savedRouteSchema>;
