import { z } from 'zod';

import { idSchema } from 'types/fields';

export const settingsSchema = z.object({
  distanceUnit: z.enum(['NM', 'km']),
  defaultAircraftId: idSchema.optional(),
  disclaimerAccepted: z.boolean(),
  appearance: z.enum(['system', 'light', 'dark']),
  paperSize: z.enum(['A5', 'A4', 'Letter']),
});

export type Settings = z.infer<typeof settingsSchema>;

export type DistanceUnit = Settings['distanceUnit'];

export type PaperSize = Settings['paperSize'];
