import type { BillingOutcome } from 'store/actions/billingActions';

export const BILLING_MESSAGES: Record<BillingOutcome, string> = {
  unlocked: 'Unlimited calculations unlocked',
  cancelled: 'Purchase cancelled.',
  failed: 'The store could not complete the purchase. Try again.',
  nothingToRestore: 'No purchases to restore.',
  offline: 'Purchases need a connection; your plans stay available.',
  unavailable: 'Purchases are not available in this build.',
};
