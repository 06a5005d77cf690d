import { z } from 'zod';

import {
  MAX_IDENT_LENGTH,
  MAX_NAME_LENGTH,
  MAX_NOTES_LENGTH,
} from 'constants/limits';
import {
  createNameSchema,
  createTextSchema,
  idSchema,
  timestampSchema,
} from 'types/fields';
import { positionSchema } from 'types/position';

export const waypointFieldsSchema = z.object({
  name: createNameSchema(MAX_NAME_LENGTH),
  ident: createTextSchema('Ident', MAX_IDENT_LENGTH).optional(),
  ...positionSchema.shape,
  notes: createTextSchema('Notes', MAX_NOTES_LENGTH).optional(),
});

export const waypointSchema = z.object({
  id: idSchema,
  ...waypointFieldsSchema.shape,
  source: z.enum(['manual', 'kml', 'gpx', 'fpl']),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

/** The fields of a waypoint that a user edits. */
export type WaypointFields = z.infer<typeof waypointFieldsSchema>;

export type Waypoint = z.infer<typeof waypointSchema>;
