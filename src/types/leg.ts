import { z } from 'zod';

const legFlagSchema = z.enum([
  'zeroLength',
  'fromPole',
  'antipodal',
  'magneticBlackout',
  'compassUnreliable',
  'courseChange',
  'reserveTouched',
]);

export const legSchema = z.object({
  fromName: z.string(),
  toName: z.string(),
  distanceNm: z.number().min(0),
  /** Angles are absent where none exists; a flag gives the reason. */
  trueCourseDeg: z.number().min(0).lt(360).optional(),
  variationDeg: z.number().min(-180).max(180).optional(),
  magHeadingDeg: z.int().min(1).max(360).optional(),
  /** Present with the courseChange flag. */
  finalMagHeadingDeg: z.int().min(1).max(360).optional(),
  eteMin: z.number().min(0),
  fuel: z.number().min(0),
  /** Present when fuel on board was given. Negative once the tanks are empty. */
  remainingFuel: z.number().optional(),
  flags: z.array(legFlagSchema),
});

export type LegFlag = z.infer<typeof legFlagSchema>;

export type Leg = z.infer<typeof legSchema>;
