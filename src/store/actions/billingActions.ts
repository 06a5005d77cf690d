import type { StoreEntitlement } from 'services/billing';
import { entitlementVerified } from 'store/slices/entitlementSlice';
import type { AppThunk } from 'store/thunkTypes';
import type { Entitlement } from 'types/entitlement';
import type { Product } from 'types/product';

export type BillingOutcome =
  | 'unlocked'
  | 'cancelled'
  | 'failed'
  | 'nothingToRestore'
  | 'offline'
  | 'unavailable';

const resolveState = (
  { state, expiresAt }: StoreEntitlement,
  now: Date,
): Entitlement['state'] =>
  state === 'subscribed' &&
  expiresAt !== undefined &&
  new Date(expiresAt) <= now
    ? 'expired'
    : state;

const recordVerification =
  (state: Entitlement['state']): AppThunk =>
  (dispatch, _getState, { getCurrentDate }) => {
    dispatch(
      entitlementVerified({
        state,
        verifiedAt: getCurrentDate().toISOString(),
      }),
    );
  };

export const verifyEntitlement =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, { billing, getCurrentDate }) => {
    const before = getState().entitlement;
    // An unreachable store leaves the cached entitlement in force.
    const storeEntitlement = await billing
      ?.currentEntitlement()
      .catch(() => undefined);
    const after = getState().entitlement;
    // A purchase made during the check is newer than its answer.
    const isSuperseded =
      after.state !== before.state ||
      after.lastVerifiedAt !== before.lastVerifiedAt;
    if (storeEntitlement && !isSuperseded)
      dispatch(
        recordVerification(resolveState(storeEntitlement, getCurrentDate())),
      );
  };

export const purchaseProduct =
  (product: Product): AppThunk<Promise<BillingOutcome>> =>
  async (dispatch, getState, { billing }) => {
    if (!billing) return 'unavailable';
    const result = await billing.purchase(product.id).catch(() => undefined);
    if (!result) return 'offline';
    if (result.status !== 'purchased') return result.status;
    const isLifetime =
      product.kind === 'lifetime' ||
      getState().entitlement.state === 'lifetime';
    dispatch(recordVerification(isLifetime ? 'lifetime' : 'subscribed'));
    return 'unlocked';
  };

export const restorePurchases =
  (): AppThunk<Promise<BillingOutcome>> =>
  async (dispatch, _getState, { billing, getCurrentDate }) => {
    if (!billing) return 'unavailable';
    const entitlements = await billing.restore().catch(() => undefined);
    if (!entitlements) return 'offline';
    const states = entitlements.map((entitlement) =>
      resolveState(entitlement, getCurrentDate()),
    );
    const bestState = (['lifetime', 'subscribed'] as const).find((state) =>
      states.includes(state),
    );
    if (!bestState) return 'nothingToRestore';
    dispatch(recordVerification(bestState));
    return 'unlocked';
  };
