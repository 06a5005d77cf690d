import { removeAircraft, saveAircraft } from 'store/actions/aircraftActions';
import {
  changePointIndex,
  chooseAircraft,
  clearPlan,
  insertPoint,
  removePoint,
  replacePoints,
  reversePoints,
  setFuelOnBoard,
  undoRouteEdit,
} from 'store/actions/planActions';
import { selectFuelOnBoard } from 'store/selectors';

import {
  buildAircraft,
  buildPoint,
  buildRoute,
  buildZigzag,
} from '../../../test/builders';
import { createStorage, startStore } from '../../../test/services';

const AIRCRAFT = buildAircraft({ usableFuel: 38 });
const ROUTE = buildRoute(buildZigzag(2), {
  alternate: buildPoint('Alternate', 1, 1),
  fuelOnBoard: { amount: 20, fuelUnit: 'USG' },
});
const NEW_POINT = buildPoint('New', 0, 0);

const startPlan = (route = ROUTE) =>
  startStore(
    createStorage({
      aircraft: [AIRCRAFT, buildAircraft({ id: 'other' })],
      route,
    }),
  );
const listPoints = (store) =>
  store.getState().route.points.map(({ order, name }) => `${order} ${name}`);

it.each([
  [
    'inserts a point between two others',
    insertPoint(NEW_POINT, 1),
    ['0 Turn 1', '1 New', '2 Turn 2', '3 Turn 3'],
  ],
  [
    'moves a point',
    changePointIndex(0, 2),
    ['0 Turn 2', '1 Turn 3', '2 Turn 1'],
  ],
  ['reverses the route', reversePoints(), ['0 Turn 3', '1 Turn 2', '2 Turn 1']],
])('%s', async (_, action, expectedPoints) => {
  const store = await startPlan();
  store.dispatch(action);
  expect(listPoints(store)).toEqual(expectedPoints);
});

it('refuses a 101st point', async () => {
  const store = await startPlan(buildRoute(buildZigzag(99)));
  expect(store.dispatch(insertPoint(NEW_POINT, 'end')).error).toBe(
    'A route holds at most 100 points',
  );
  expect(listPoints(store)).toHaveLength(100);
});

it.each([
  ['remove', removePoint(ROUTE.points[1])],
  ['clear', clearPlan()],
  ['replace', replacePoints([NEW_POINT])],
])('undoes a %s', async (_, action) => {
  const store = await startPlan();
  store.dispatch(action);
  store.dispatch(undoRouteEdit());
  expect(store.getState().route).toEqual(ROUTE);
});

it('withdraws the undo after a later edit', async () => {
  const store = await startPlan();
  store.dispatch(clearPlan());
  store.dispatch(insertPoint(NEW_POINT, 'end'));
  store.dispatch(undoRouteEdit());
  expect(listPoints(store)).toEqual(['0 New']);
});

it.each(['38.1', '0', 'full'])('refuses fuel on board of %j', async (text) => {
  const store = await startPlan();
  expect(store.dispatch(setFuelOnBoard(text)).isOk).toBe(false);
  expect(selectFuelOnBoard(store.getState())).toBe(20);
});

it.each([
  ['another aircraft is chosen', chooseAircraft('other')],
  ['the aircraft is deleted', removeAircraft(AIRCRAFT)],
  ['the field is left blank', setFuelOnBoard(' ')],
])('clears the fuel on board when %s', async (_, action) => {
  const store = await startPlan();
  await store.dispatch(action);
  expect(store.getState().route.fuelOnBoard).toBeUndefined();
});

it.each([
  ['keeps', { climbFuel: 1.5 }, 20],
  ['keeps', { usableFuel: undefined }, 20],
  ['converts', { fuelUnit: 'LB', usableFuel: 228 }, 120],
  ['caps', { usableFuel: 15 }, 15],
])(
  '%s the fuel on board after the aircraft edit %p',
  async (_, changes, expectedAmount) => {
    const store = await startPlan();
    await store.dispatch(saveAircraft({ ...AIRCRAFT, ...changes }, AIRCRAFT));
    expect(selectFuelOnBoard(store.getState())).toBe(expectedAmount);
  },
);
