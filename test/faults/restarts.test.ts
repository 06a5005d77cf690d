import * as fc from 'fast-check';

import { INITIAL_RECORDS } from 'constants/records';
import { writeGpxRoute } from 'formats/export/gpxWriter';
import { readBackup, writeBackup } from 'formats/records/backup';
import {
  duplicateAircraft,
  removeAircraft,
  restorePresets,
} from 'store/actions/aircraftActions';
import { restoreBackup } from 'store/actions/backupActions';
import { verifyEntitlement } from 'store/actions/billingActions';
import {
  archiveResult,
  runCalculation,
} from 'store/actions/calculationActions';
import { importSelection, undoImport } from 'store/actions/importActions';
import {
  insertPoint,
  replacePoints,
  reversePoints,
  undoRouteEdit,
} from 'store/actions/planActions';
import {
  removeSavedRoute,
  storeNamedRoute,
} from 'store/actions/savedRouteActions';
import {
  removeFromLibrary,
  saveToLibrary,
} from 'store/actions/waypointActions';

import {
  buildPoint,
  buildWaypoints,
  buildZigzag,
  TEST_DATE,
} from '../builders';
import { readFileContent } from '../importFile';
import { InMemoryStorage } from '../InMemoryStorage';
import { startStore, waitForAutosave } from '../services';

const { document } = readFileContent(writeGpxRoute('Trip', buildZigzag(2)));
const backupText = writeBackup(
  { ...INITIAL_RECORDS, waypoints: buildWaypoints(3) },
  TEST_DATE,
);

const calculateAndArchive = async (dispatch) => {
  const { result } = await dispatch(runCalculation());
  if (result) await dispatch(archiveResult(result));
};

/** Each returns a thunk, or nothing when it does not apply to the state. */
const USER_ACTIONS = {
  saveWaypoint: () => saveToLibrary({ name: 'Mast', lat: 1, lon: 1 }),
  removeWaypoints: ({ waypoints }) => removeFromLibrary(waypoints.slice(0, 2)),
  importFile: () => importSelection(document, document.points, document.routes),
  undoImport: ({ transient }) =>
    transient.latestImport && undoImport(transient.latestImport),
  appendPoint: () => insertPoint(buildPoint('Pier', 2, 2), 'end'),
  typeRoute: () => replacePoints(buildZigzag(2)),
  reversePoints,
  undoRouteEdit,
  saveRoute: ({ route }) => storeNamedRoute('Saved', route),
  removeRoute: ({ savedRoutes }) =>
    savedRoutes[0] && removeSavedRoute(savedRoutes[0]),
  duplicateAircraft: ({ aircraft }) => duplicateAircraft(aircraft[0]),
  removeAircraft: ({ aircraft }) => aircraft[5] && removeAircraft(aircraft[5]),
  restorePresets,
  verifyEntitlement,
  calculateRoute: () => calculateAndArchive,
  restoreBackup: () =>
    restoreBackup(readBackup(Buffer.from(backupText)).value.records),
};

const launchArbitrary = fc.record({
  actionNames: fc.array(fc.constantFrom(...Object.keys(USER_ACTIONS)), {
    minLength: 4,
    maxLength: 14,
  }),
  writesBeforeKill: fc.nat(24),
});

/** Runs actions until the storage stops accepting writes. Returns what the user saw as saved. */
const runUntilKilled = async (store, storage, actionNames) => {
  let savedRoute = store.getState().route;
  for (const actionName of actionNames) {
    if (storage.remainingWriteCount < 0) break;
    const thunk = USER_ACTIONS[actionName](store.getState());
    if (thunk) await store.dispatch(thunk);
    await waitForAutosave(store);
    if (!store.getState().transient.autosaveError)
      savedRoute = store.getState().route;
  }
  return { ...store.getState(), route: savedRoute };
};

const pickDurableState = ({
  waypoints,
  aircraft,
  savedRoutes,
  history,
  route,
  entitlement,
  transient,
}) => ({
  waypoints,
  aircraft,
  savedRoutes,
  history,
  route,
  freeCalcsUsed: entitlement.freeCalcsUsed,
  readProblems: transient.readProblems,
});

it('keeps all that was reported saved, and the free count, when killed at any write', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(launchArbitrary, { minLength: 3, maxLength: 6 }),
      async (launches) => {
        const values = new Map();
        let expected = pickDurableState((await startStore()).getState());

        for (const { actionNames, writesBeforeKill } of launches) {
          const storage = Object.assign(new InMemoryStorage(values), {
            remainingWriteCount: writesBeforeKill,
          });
          const store = await startStore(storage);
          expect(pickDurableState(store.getState())).toEqual(expected);

          const reported = pickDurableState(
            await runUntilKilled(store, storage, actionNames),
          );
          expect(reported.freeCalcsUsed).toBeGreaterThanOrEqual(
            expected.freeCalcsUsed,
          );
          expected = reported;
        }
      },
    ),
  );
});
