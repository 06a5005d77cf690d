import { PRESET_PROFILES } from 'constants/presets';
import {
  duplicateAircraft,
  removeAircraft,
  resetPreset,
  restorePresets,
  saveAircraft,
  setDefaultAircraft,
} from 'store/actions/aircraftActions';
import { chooseAircraft, clearPlan } from 'store/actions/planActions';
import { selectAircraft } from 'store/selectors';

import {
  createStorage,
  readAfterRestart,
  startStore,
} from '../../../test/services';

const [CESSNA, PIPER] = PRESET_PROFILES;

it('starts with the Cessna 172 selected', async () => {
  expect(selectAircraft((await startStore()).getState()).name).toBe(
    'Cessna 172',
  );
});

it('clears the selection and the default when their aircraft is deleted', async () => {
  const store = await startStore();
  store.dispatch(setDefaultAircraft(CESSNA.id));
  await store.dispatch(removeAircraft(CESSNA));
  const { route, settings } = store.getState();
  expect([route.aircraftId, settings.defaultAircraftId]).toEqual([
    undefined,
    undefined,
  ]);
});

it('keeps a deleted preset deleted after a restart', async () => {
  const storage = createStorage();
  await (await startStore(storage)).dispatch(removeAircraft(CESSNA));
  expect((await readAfterRestart(storage)).aircraft).toEqual(
    PRESET_PROFILES.slice(1),
  );
});

it('restores missing presets and leaves edited ones alone', async () => {
  const editedCessna = { ...CESSNA, cruiseTasKt: 110 };
  const store = await startStore(createStorage({ aircraft: [editedCessna] }));
  await store.dispatch(restorePresets());
  expect(store.getState().aircraft).toEqual([
    editedCessna,
    ...PRESET_PROFILES.slice(1),
  ]);
});

it('makes the duplicate of a preset an ordinary profile', async () => {
  const { value } = await (
    await startStore()
  ).dispatch(duplicateAircraft(CESSNA));
  expect(value).toMatchObject({
    name: 'Cessna 172 copy',
    isPreset: false,
    presetKey: undefined,
  });
});

it('resets the unit and figures together', async () => {
  const store = await startStore();
  const { value: edited } = await store.dispatch(
    saveAircraft(
      { ...CESSNA, fuelUnit: 'L', fuelBurnPerHour: 32, climbFuel: 5 },
      CESSNA,
    ),
  );
  await store.dispatch(resetPreset(edited));
  expect(store.getState().aircraft[0]).toEqual({
    ...CESSNA,
    updatedAt: expect.any(String),
  });
});

it('selects the default aircraft for a new plan', async () => {
  const store = await startStore();
  store.dispatch(setDefaultAircraft(PIPER.id));
  store.dispatch(chooseAircraft(CESSNA.id));
  store.dispatch(clearPlan());
  expect(store.getState().route.aircraftId).toBe(PIPER.id);
});
