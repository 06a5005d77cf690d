import { z } from 'zod';

const LATITUDE_MESSAGE = 'Latitude must be between −90 and 90';
const LONGITUDE_MESSAGE = 'Longitude must be between −180 and 180';

export const positionSchema = z.object({
  lat: z
    .number(LATITUDE_MESSAGE)
    .min(-90, LATITUDE_MESSAGE)
    .max(90, LATITUDE_MESSAGE),
  lon: z
    .number(LONGITUDE_MESSAGE)
    .min(-180, LONGITUDE_MESSAGE)
    .max(180, LONGITUDE_MESSAGE),
});

/** Decimal degrees; north and east are positive. */
export type Position = z.infer<typeof positionSchema>;

export type Axis = keyof Position;
