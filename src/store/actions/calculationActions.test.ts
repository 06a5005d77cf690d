import { saveAircraft } from 'store/actions/aircraftActions';
import {
  archiveResult,
  runCalculation,
} from 'store/actions/calculationActions';

import {
  buildAircraft,
  buildResult,
  buildRoute,
  buildZigzag,
} from '../../../test/builders';
import {
  createStorage,
  readAfterRestart,
  startStore,
} from '../../../test/services';

const setUpPlan = async (records = {}) => {
  const storage = createStorage({
    aircraft: [buildAircraft()],
    route: buildRoute(buildZigzag(1)),
    ...records,
  });
  return { storage, store: await startStore(storage) };
};

const buildHistory = (points) =>
  Array.from({ length: 50 }, (_, index) =>
    buildResult(points, { resultId: `old-${index}` }),
  );

it('stores the count before it resolves', async () => {
  const { store, storage } = await setUpPlan();
  storage.latencyMs = 5;
  await store.dispatch(runCalculation());
  expect((await readAfterRestart(storage)).entitlement.freeCalcsUsed).toBe(1);
});

it('counts a double tap once', async () => {
  const { store } = await setUpPlan();
  await Promise.all([
    store.dispatch(runCalculation()),
    store.dispatch(runCalculation()),
  ]);
  expect(store.getState().entitlement.freeCalcsUsed).toBe(1);
});

it('gives no result when the count cannot be stored', async () => {
  const { store, storage } = await setUpPlan();
  storage.remainingWriteCount = 0;
  expect(await store.dispatch(runCalculation())).toMatchObject({
    status: 'countNotStored',
  });
});

it.each([[{ route: buildRoute(buildZigzag(0)) }], [{ aircraft: [] }]])(
  'does not count an incomplete plan (%#)',
  async (records) => {
    const { store } = await setUpPlan(records);
    expect(await store.dispatch(runCalculation())).toEqual({
      status: 'incompletePlan',
    });
    expect(store.getState().entitlement.freeCalcsUsed).toBe(0);
  },
);

it.each([
  ['free', 9, 'calculated', 10],
  ['free', 10, 'paymentRequired', 10],
  ['expired', 2, 'paymentRequired', 2],
  ['lifetime', 2, 'calculated', 2],
])(
  'a %s user with %d used gets %s and a count of %d',
  async (state, freeCalcsUsed, status, expectedCount) => {
    const { store } = await setUpPlan({
      entitlement: { state, freeCalcsUsed },
    });
    expect(await store.dispatch(runCalculation())).toMatchObject({ status });
    expect(store.getState().entitlement.freeCalcsUsed).toBe(expectedCount);
  },
);

it('keeps the latest 50 results', async () => {
  const { store } = await setUpPlan({ history: buildHistory(buildZigzag(1)) });
  await store.dispatch(
    archiveResult(buildResult(buildZigzag(1), { resultId: 'new' })),
  );
  const ids = store.getState().history.map(({ id }) => id);
  expect([ids.length, ids[0], ids[49]]).toEqual([50, 'new', 'old-48']);
});

it('drops the oldest results when 50 would not fit in a key', async () => {
  const { store } = await setUpPlan();
  const points = buildZigzag(99).map((point) => ({
    ...point,
    name: '富'.repeat(60),
  }));
  for (const result of buildHistory(points).slice(0, 25))
    expect(await store.dispatch(archiveResult(result))).toMatchObject({
      isOk: true,
    });
  expect(store.getState().history.length).toBeLessThan(25);
});

it('leaves a past result unchanged when its aircraft is edited', async () => {
  const { store } = await setUpPlan();
  await store.dispatch(
    archiveResult((await store.dispatch(runCalculation())).result),
  );
  await store.dispatch(
    saveAircraft(buildAircraft({ cruiseTasKt: 90 }), buildAircraft()),
  );
  expect(store.getState().history[0].aircraftSnapshot.cruiseTasKt).toBe(120);
});
