import { MAX_WAYPOINTS } from 'constants/limits';
import { snapshotCoordinate, snapshotWaypoint } from 'flight/points';
import {
  commitAction,
  createWaypointLimitFailure,
} from 'store/actions/storageActions';
import {
  fileImported,
  importUndone,
  type CompletedImport,
} from 'store/slices/importEvents';
import type { WriteThunk } from 'store/thunkTypes';
import type {
  ImportDocument,
  ImportedPoint,
  RouteCandidate,
} from 'types/importDocument';
import type { PointSnapshot } from 'types/routePoint';
import type { Waypoint, WaypointFields } from 'types/waypoint';

/** A route keeps every point, whether or not that point was imported as a waypoint. */
const snapshotImportedPoint = (
  { fields, airport, duplicateOf }: ImportedPoint,
  waypointsByFields: Map<WaypointFields, Waypoint>,
): PointSnapshot => {
  const ownWaypoint = waypointsByFields.get(fields);
  if (ownWaypoint) return snapshotWaypoint(ownWaypoint);
  if (airport) return airport;
  const original =
    duplicateOf &&
    ('id' in duplicateOf ? duplicateOf : waypointsByFields.get(duplicateOf));
  return original
    ? snapshotWaypoint(original)
    : snapshotCoordinate(fields.name, fields);
};

/** Saves the chosen `points` and `routes` of `document`, all or nothing. */
export const importSelection =
  (
    document: ImportDocument,
    points: ImportedPoint[],
    routes: RouteCandidate[],
  ): WriteThunk =>
  async (dispatch, getState, { getCurrentDate, createId }) => {
    if (points.length > MAX_WAYPOINTS)
      return createWaypointLimitFailure(getState().waypoints.length);

    const timestamp = getCurrentDate().toISOString();
    const waypointsByFields = new Map<WaypointFields, Waypoint>(
      points.map(({ fields }) => [
        fields,
        {
          id: createId(),
          ...fields,
          source: document.format,
          createdAt: timestamp,
          updatedAt: timestamp,
        },
      ]),
    );
    const completedImport: CompletedImport = {
      waypoints: [...waypointsByFields.values()],
      routes: routes.map((route) => ({
        id: createId(),
        name: route.name,
        points: route.points.map((point) =>
          snapshotImportedPoint(point, waypointsByFields),
        ),
        updatedAt: timestamp,
      })),
      skippedCount:
        document.skipped.length + document.points.length - points.length,
    };
    return dispatch(
      commitAction(fileImported(completedImport), ['waypoints', 'savedRoutes']),
    );
  };

export const undoImport = (completedImport: CompletedImport): WriteThunk =>
  commitAction(importUndone(completedImport), ['waypoints', 'savedRoutes']);
