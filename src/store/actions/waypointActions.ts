import { commitAction } from 'store/actions/storageActions';
import { waypointSaved, waypointsDeleted } from 'store/slices/waypointsSlice';
import type { AppThunk, WriteThunk } from 'store/thunkTypes';
import type { Waypoint, WaypointFields } from 'types/waypoint';
import { createSuccess, type Outcome } from 'utils/outcome';

/** Replaces the fields of `existing`, or adds a new waypoint when it is absent. */
export const saveToLibrary =
  (
    fields: WaypointFields,
    existing?: Waypoint,
  ): AppThunk<Promise<Outcome<Waypoint>>> =>
  async (dispatch, _getState, { getCurrentDate, createId }) => {
    const timestamp = getCurrentDate().toISOString();
    const waypoint: Waypoint = {
      id: existing?.id ?? createId(),
      ...fields,
      source: existing?.source ?? 'manual',
      createdAt: existing?.createdAt ?? timestamp,
      updatedAt: timestamp,
    };
    const outcome = await dispatch(
      commitAction(waypointSaved(waypoint), ['waypoints']),
    );
    return outcome.isOk ? createSuccess(waypoint) : outcome;
  };

export const removeFromLibrary = (waypoints: Waypoint[]): WriteThunk =>
  commitAction(waypointsDeleted(waypoints), ['waypoints']);
