import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { InMemoryBilling } from '../../../test/InMemoryBilling';
import {
  createPlannedStorage,
  findButton,
  findText,
  pressButton,
  renderApp,
} from '../../../test/renderApp';
import { readAfterRestart } from '../../../test/services';

const OFFLINE_MESSAGE =
  'Purchases need a connection; your plans stay available.';
const SLOW_MS = 60_000;

const createBilling = (overrides) =>
  Object.assign(new InMemoryBilling(), overrides);
const advanceTime = (durationMs) =>
  act(() => jest.advanceTimersByTimeAsync(durationMs));

const openPaywall = async (overrides = {}) => {
  const services = await renderApp({
    storage: createPlannedStorage({
      entitlement: { state: 'free', freeCalcsUsed: 10 },
    }),
    ...overrides,
  });
  await pressButton('Calculate');
  await findButton('Not now');
  return services;
};

const renderSubscriber = (lastVerifiedAt, billing) =>
  renderApp({
    billing,
    storage: createPlannedStorage({
      entitlement: { state: 'subscribed', freeCalcsUsed: 0, lastVerifiedAt },
    }),
  });

beforeEach(() => jest.useFakeTimers());

it('shows the prices of the store', async () => {
  await openPaywall();
  expect(await findText('€3,49')).toBeOnTheScreen();
  expect(await findText('€34,99')).toBeOnTheScreen();
});

it('runs the pending calculation once after a purchase', async () => {
  const { storage } = await openPaywall();
  await pressButton('Subscribe');
  await findText('Results');
  await advanceTime(1000);
  expect((await readAfterRestart(storage)).history).toHaveLength(1);
});

it('runs the pending calculation after a restore', async () => {
  const { billing } = await openPaywall();
  billing.entitlement = { state: 'lifetime' };
  await pressButton('Restore purchases');
  expect(await findText('Results')).toBeOnTheScreen();
});

it.each([
  ['cancelled', 'Purchase cancelled.'],
  ['failed', /could not complete/],
  ['offline', OFFLINE_MESSAGE],
])('stays open when a purchase is %s', async (nextResult, message) => {
  const { billing } = await openPaywall();
  await findButton('Buy lifetime');
  billing.nextResult = nextResult;
  await pressButton('Buy lifetime');
  expect(await findText(message)).toBeOnTheScreen();
  expect(await findButton('Not now')).toBeOnTheScreen();
});

it('says that purchases need a connection when opened offline', async () => {
  await openPaywall({ billing: createBilling({ nextResult: 'offline' }) });
  expect(await findText(OFFLINE_MESSAGE)).toBeOnTheScreen();
});

it('shows a busy button during a slow purchase', async () => {
  const { billing } = await openPaywall();
  billing.latencyMs = SLOW_MS;
  await pressButton('Buy lifetime');
  expect(await findButton('Buy lifetime')).toBeBusy();
});

it('records a purchase that completes after "Not now" without calculating', async () => {
  const { billing, storage } = await openPaywall();
  billing.latencyMs = SLOW_MS;
  await pressButton('Buy lifetime');
  await pressButton('Not now');
  await advanceTime(SLOW_MS);
  expect(await readAfterRestart(storage)).toMatchObject({
    entitlement: { state: 'lifetime' },
    history: [],
  });
});

it('offers nothing without a billing service', async () => {
  await openPaywall({ billing: undefined });
  expect(
    await findText('Purchases are not available in this build.'),
  ).toBeOnTheScreen();
  expect(
    screen.queryByRole('button', { name: /Subscribe|lifetime|Restore/ }),
  ).toBeNull();
});

it('calculates while the store has not answered', async () => {
  await renderApp({ billing: createBilling({ latencyMs: SLOW_MS }) });
  await pressButton('Calculate');
  expect(await findText('Results')).toBeOnTheScreen();
});

it('warns an offline subscriber on Plan from day 5', async () => {
  await renderSubscriber(
    '2027-01-02T12:00:00.000Z',
    createBilling({ nextResult: 'offline' }),
  );
  expect(
    await findText('Go online within 2 days to confirm your subscription.'),
  ).toBeOnTheScreen();
});

it('opens for a subscriber who has been offline for more than 7 days', async () => {
  await renderSubscriber(
    '2026-12-30T12:00:00.000Z',
    createBilling({ nextResult: 'offline' }),
  );
  await pressButton('Calculate');
  expect(await findText(/needs confirming/)).toBeOnTheScreen();
});

it('notices an expiry on return to the foreground', async () => {
  AppState.addEventListener.mockClear();
  const { billing } = await renderSubscriber(
    '2027-01-07T00:00:00.000Z',
    createBilling({ entitlement: { state: 'subscribed' } }),
  );
  billing.expireSubscription();
  act(() =>
    AppState.addEventListener.mock.calls.forEach(([, listener]) =>
      listener('active'),
    ),
  );
  expect(await findText('Your subscription has expired.')).toBeOnTheScreen();
});
