import { z } from 'zod';

import { AIRPORT_TYPES } from 'types/airport';
import { idSchema } from 'types/fields';
import { positionSchema } from 'types/position';

export const pointSnapshotSchema = z.object({
  /** A coordinate is a typed or imported position with no record behind it. */
  kind: z.enum(['airport', 'waypoint', 'coordinate']),
  /** The airport's database ident, the waypoint's id, or empty for a coordinate. */
  refId: z.string(),
  name: z.string().min(1),
  ident: z.string().optional(),
  airportType: z.enum(AIRPORT_TYPES).optional(),
  ...positionSchema.shape,
  /** Has no effect on the first and last points of a route. */
  stop: z.enum(['landing', 'refuel']).optional(),
});

export const routePointSchema = z.object({
  id: idSchema,
  order: z.int().min(0),
  ...pointSnapshotSchema.shape,
});

export type PointSnapshot = z.infer<typeof pointSnapshotSchema>;

export type StopKind = NonNullable<PointSnapshot['stop']>;

export type RoutePoint = z.infer<typeof routePointSchema>;
