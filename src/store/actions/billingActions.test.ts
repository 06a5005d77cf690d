import {
  purchaseProduct,
  restorePurchases,
  verifyEntitlement,
} from 'store/actions/billingActions';

import { TEST_DATE } from '../../../test/builders';
import {
  InMemoryBilling,
  LIFETIME,
  SUBSCRIPTION,
} from '../../../test/InMemoryBilling';
import {
  createStorage,
  readAfterRestart,
  startStore,
  waitForAutosave,
} from '../../../test/services';

const USED_UP = { state: 'free', freeCalcsUsed: 10 };
const SUBSCRIBED = {
  state: 'subscribed',
  freeCalcsUsed: 3,
  lastVerifiedAt: '2027-01-05T00:00:00.000Z',
};

const setUpBilling = async (entitlement = USED_UP) => {
  const billing = new InMemoryBilling();
  const storage = createStorage({ entitlement });
  return { billing, storage, store: await startStore(storage, { billing }) };
};

it.each([
  ['subscribed', SUBSCRIPTION],
  ['lifetime', LIFETIME],
])('stores the %s state after a purchase', async (state, product) => {
  const { store, storage } = await setUpBilling();
  await store.dispatch(purchaseProduct(product));
  await waitForAutosave(store);
  expect((await readAfterRestart(storage)).entitlement).toEqual({
    state,
    freeCalcsUsed: 10,
    lastVerifiedAt: TEST_DATE.toISOString(),
  });
});

it.each(['cancelled', 'failed', 'offline'])(
  'changes nothing when a purchase is %s',
  async (nextResult) => {
    const { store, billing } = await setUpBilling();
    billing.nextResult = nextResult;
    expect(await store.dispatch(purchaseProduct(LIFETIME))).toBe(nextResult);
    expect(store.getState().entitlement).toEqual(USED_UP);
  },
);

it('unlocks after a purchase even when storage is failing', async () => {
  const { store, storage } = await setUpBilling();
  storage.remainingWriteCount = 0;
  await store.dispatch(purchaseProduct(LIFETIME));
  expect(store.getState().entitlement.state).toBe('lifetime');
});

it('says when there is nothing to restore', async () => {
  const { store } = await setUpBilling();
  expect(await store.dispatch(restorePurchases())).toBe('nothingToRestore');
});

it('changes nothing when a check fails', async () => {
  const { store, billing } = await setUpBilling(SUBSCRIBED);
  billing.nextResult = 'offline';
  await store.dispatch(verifyEntitlement());
  expect(store.getState().entitlement).toEqual(SUBSCRIBED);
});

it('renews the verification time after a successful check', async () => {
  const { store, billing } = await setUpBilling(SUBSCRIBED);
  billing.entitlement = { state: 'subscribed' };
  await store.dispatch(verifyEntitlement());
  expect(store.getState().entitlement.lastVerifiedAt).toBe(
    TEST_DATE.toISOString(),
  );
});

it.each([
  { state: 'expired' },
  { state: 'free' },
  { state: 'subscribed', expiresAt: '2027-01-06T00:00:00Z' },
])(
  'expires a subscription that the store reports as %j',
  async (entitlement) => {
    const { store, billing } = await setUpBilling(SUBSCRIBED);
    billing.entitlement = entitlement;
    await store.dispatch(verifyEntitlement());
    expect(store.getState().entitlement.state).toBe('expired');
  },
);

it('ignores a slow check that started before a purchase', async () => {
  const { store, billing } = await setUpBilling();
  billing.latencyMs = 20;
  const slowCheck = store.dispatch(verifyEntitlement());
  billing.latencyMs = 0;
  await store.dispatch(purchaseProduct(LIFETIME));
  await slowCheck;
  expect(store.getState().entitlement.state).toBe('lifetime');
});
