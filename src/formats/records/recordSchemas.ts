import { z } from 'zod';

import { MAX_HISTORY_RESULTS, MAX_WAYPOINTS } from 'constants/limits';
import { aircraftProfileSchema } from 'types/aircraftProfile';
import { calculationResultSchema } from 'types/calculationResult';
import { entitlementSchema } from 'types/entitlement';
import { routeSchema } from 'types/route';
import { savedRouteSchema } from 'types/savedRoute';
import { settingsSchema } from 'types/settings';
import type { RecordName, StoredRecords } from 'types/storedRecords';
import { waypointSchema } from 'types/waypoint';

/** The version of stored values and of backups. Raising it needs a migration and new fixtures. */
export const FORMAT_VERSION = 1;

export const versionedSchema = z.looseObject({ version: z.int().min(1) });

const createListSchema = <T extends { id: string }>(
  itemSchema: z.ZodType<T>,
  maxLength = Infinity,
): z.ZodType<T[]> =>
  z
    .array(itemSchema)
    .max(maxLength, `At most ${maxLength} are allowed`)
    .refine(
      (items) => new Set(items.map(({ id }) => id)).size === items.length,
      'An id is used twice',
    );

export const RECORD_SCHEMAS: {
  [Name in RecordName]: z.ZodType<StoredRecords[Name]>;
} = {
  waypoints: createListSchema(waypointSchema, MAX_WAYPOINTS),
  aircraft: createListSchema(aircraftProfileSchema),
  route: routeSchema,
  savedRoutes: createListSchema(savedRouteSchema),
  history: createListSchema(calculationResultSchema, MAX_HISTORY_RESULTS),
  settings: settingsSchema,
  entitlement: entitlementSchema,
};
