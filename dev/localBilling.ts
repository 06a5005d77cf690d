import { addMonths } from 'date-fns/addMonths';

import type { AppServices } from 'services/appServices';
import type { BillingService, StoreEntitlement } from 'services/billing';
import type { Product } from 'types/product';

const PURCHASE_RECORD_KEY = 'test-store/entitlement';
const LATENCY_MS = 300;

const PRODUCTS: Product[] = [
  {
    id: 'monthly',
    kind: 'subscription',
    title: 'Monthly subscription',
    description: 'Test store: nothing is charged. Ends after a month.',
    price: '$2.99 a month',
  },
  {
    id: 'lifetime',
    kind: 'lifetime',
    title: 'Lifetime',
    description: 'Test store: nothing is charged. Never ends.',
    price: '$29.99',
  },
];

/** A test store that charges nothing and remembers its purchase across restarts. */
export const createLocalBilling = (
  { storage, getCurrentDate }: Pick<AppServices, 'storage' | 'getCurrentDate'>,
  isOnline: () => boolean,
): BillingService => {
  const simulateRequest = async (): Promise<void> => {
    await new Promise((resolve) => setTimeout(resolve, LATENCY_MS));
    if (!isOnline())
      throw new Error('The test store is unreachable while offline');
  };

  const fetchEntitlement = async (): Promise<StoreEntitlement> => {
    await simulateRequest();
    const storedText = await storage.getItem(PURCHASE_RECORD_KEY);
    const entitlement: StoreEntitlement = storedText
      ? JSON.parse(storedText)
      : { state: 'free' };
    const hasExpired =
      entitlement.expiresAt !== undefined &&
      new Date(entitlement.expiresAt) <= getCurrentDate();
    return hasExpired ? { ...entitlement, state: 'expired' } : entitlement;
  };

  return {
    getProducts: async () => {
      await simulateRequest();
      return PRODUCTS;
    },
    purchase: async (productId) => {
      await simulateRequest();
      const entitlement: StoreEntitlement =
        productId === 'lifetime'
          ? { state: 'lifetime' }
          : {
              state: 'subscribed',
              expiresAt: addMonths(getCurrentDate(), 1).toISOString(),
            };
      await storage.setItem(PURCHASE_RECORD_KEY, JSON.stringify(entitlement));
      return {
        status: 'purchased',
        productId,
        expiresAt: entitlement.expiresAt,
      };
    },
    restore: async () =>
      [await fetchEntitlement()].filter(
        ({ state }) => state === 'lifetime' || state === 'subscribed',
      ),
    currentEntitlement: fetchEntitlement,
  };
};
