import { differenceInHours } from 'date-fns/differenceInHours';

import { FREE_CALCULATION_LIMIT } from 'constants/limits';
import type { CalculationAccess, Entitlement } from 'types/entitlement';

const HOURS_PER_DAY = 24;
const CACHE_WINDOW_HOURS = 7 * HOURS_PER_DAY;
const WARNING_AGE_HOURS = 5 * HOURS_PER_DAY;
const MAX_CLOCK_SKEW_HOURS = HOURS_PER_DAY;

const getSubscriberAccess = (
  lastVerifiedAt: string | undefined,
  now: Date,
): CalculationAccess => {
  if (!lastVerifiedAt) return { kind: 'unverified' };
  const isStale =
    differenceInHours(now, lastVerifiedAt, { roundingMethod: 'ceil' }) >
    CACHE_WINDOW_HOURS;
  const ageHours = differenceInHours(now, lastVerifiedAt, {
    roundingMethod: 'floor',
  });
  if (isStale || ageHours < -MAX_CLOCK_SKEW_HOURS)
    return { kind: 'unverified' };
  if (ageHours < WARNING_AGE_HOURS) return { kind: 'subscribed' };
  return {
    kind: 'subscribed',
    verificationDueInDays: Math.max(
      1,
      Math.ceil((CACHE_WINDOW_HOURS - ageHours) / HOURS_PER_DAY),
    ),
  };
};

export const getCalculationAccess = (
  { state, freeCalcsUsed, lastVerifiedAt }: Entitlement,
  now: Date,
): CalculationAccess => {
  if (state === 'free')
    return {
      kind: 'free',
      remainingCount: FREE_CALCULATION_LIMIT - freeCalcsUsed,
    };
  return state === 'subscribed'
    ? getSubscriberAccess(lastVerifiedAt, now)
    : { kind: state };
};

export const isUnlimited = ({ kind }: CalculationAccess): boolean =>
  kind === 'subscribed' || kind === 'lifetime';
