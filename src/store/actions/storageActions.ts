import type { UnknownAction } from '@reduxjs/toolkit';

import { FREE_CALCULATION_LIMIT, MAX_WAYPOINTS } from 'constants/limits';
import { RECORD_NAMES } from 'constants/records';
import { rootReducer } from 'store/rootReducer';
import { recordsLoaded } from 'store/slices/recordEvents';
import {
  autosaveFinished,
  storageInspected,
} from 'store/slices/transientSlice';
import type { AppThunk, WriteThunk } from 'store/thunkTypes';
import type { RecordName, StoredRecords } from 'types/storedRecords';
import { createFailure, type Failure } from 'utils/outcome';
import { formatInteger } from 'utils/text';

/** These change on screen first and are saved by a listener. The rest go through commitAction. */
export const AUTOSAVED_RECORDS: RecordName[] = [
  'route',
  'settings',
  'entitlement',
];

const pickRecords = (
  records: StoredRecords,
  names: RecordName[],
): Partial<StoredRecords> =>
  Object.fromEntries(names.map((name) => [name, records[name]]));

export const createWaypointLimitFailure = (waypointCount: number): Failure =>
  createFailure(
    `Legwork holds at most ${formatInteger(MAX_WAYPOINTS)} waypoints, and has room for ${formatInteger(MAX_WAYPOINTS - waypointCount)} more.`,
  );

/** Writes what `action` does to `recordNames`, and dispatches it only if the write succeeds. */
export const commitAction =
  (action: UnknownAction, recordNames: RecordName[]): WriteThunk =>
  (dispatch, getState, { repository, runExclusive }) =>
    runExclusive(async () => {
      const state = getState();
      const nextState = rootReducer(state, action);
      if (nextState.waypoints.length > MAX_WAYPOINTS)
        return createWaypointLimitFailure(state.waypoints.length);
      const changedNames = recordNames.filter(
        (name) => nextState[name] !== state[name],
      );
      const outcome = await repository.writeRecords(
        pickRecords(nextState, changedNames),
      );
      if (outcome.isOk) dispatch(action);
      return outcome;
    });

export const flushAutosave =
  (): AppThunk<Promise<void>> =>
  (dispatch, getState, { repository, runExclusive }) =>
    runExclusive(async () => {
      let error: string | undefined;
      for (const name of AUTOSAVED_RECORDS) {
        const outcome = await repository.writeRecords(
          pickRecords(getState(), [name]),
        );
        if (!outcome.isOk) error ??= outcome.error;
      }
      dispatch(autosaveFinished({ error }));
    });

/** Loads every record at start-up. Called again, it reloads only those that could not be read. */
export const loadRecords =
  (): AppThunk<Promise<void>> =>
  (dispatch, getState, { repository, runExclusive }) =>
    runExclusive(async () => {
      const { records, problems } = await repository.readRecords();
      if (
        problems.some(
          ({ recordName, fault }) =>
            recordName === 'entitlement' && fault === 'corrupt',
        )
      ) {
        // The history is a lower bound on a count that was lost.
        const knownCount = Math.min(
          FREE_CALCULATION_LIMIT,
          records.history.length,
        );
        records.entitlement = {
          ...records.entitlement,
          freeCalcsUsed: Math.max(
            records.entitlement.freeCalcsUsed,
            knownCount,
          ),
        };
      }
      const { hasReadStorage, readProblems } = getState().transient;
      const unreadNames = readProblems
        .filter(({ fault }) => fault === 'readFailed')
        .map(({ recordName }) => recordName);
      dispatch(
        recordsLoaded(
          pickRecords(records, hasReadStorage ? unreadNames : RECORD_NAMES),
        ),
      );
      dispatch(storageInspected(problems));
    });

/** Stores the valid part of each corrupt record under a new key, which ends the warning. */
export const acceptSalvagedRecords =
  (): WriteThunk =>
  (dispatch, getState, { repository, runExclusive }) =>
    runExclusive(async () => {
      const { readProblems } = getState().transient;
      const outcome = await repository.supersedeCorruptRecords(getState());
      if (outcome.isOk)
        dispatch(
          storageInspected(
            readProblems.filter(({ fault }) => fault !== 'corrupt'),
          ),
        );
      return outcome;
    });
