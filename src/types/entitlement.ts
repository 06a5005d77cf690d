import { z } from 'zod';

import { FREE_CALCULATION_LIMIT } from 'constants/limits';
import { timestampSchema } from 'types/fields';

export const entitlementSchema = z.object({
  state: z.enum(['free', 'subscribed', 'lifetime', 'expired']),
  freeCalcsUsed: z.int().min(0).max(FREE_CALCULATION_LIMIT),
  lastVerifiedAt: timestampSchema.optional(),
});

export type Entitlement = z.infer<typeof entitlementSchema>;

/** What a cached entitlement allows at a given time. */
export type CalculationAccess =
  | { kind: 'free'; remainingCount: number }
  | { kind: 'subscribed'; verificationDueInDays?: number }
  | { kind: 'lifetime' | 'expired' | 'unverified' };
