import { MAX_ROUTE_POINTS, ROUTE_LIMIT_MESSAGE } from 'constants/limits';
import { getPointLabel, snapshotWaypoint } from 'flight/points';
import { parseFuelOnBoard } from 'formats/forms/fuelOnBoard';
import { selectAircraft, selectWaypointsById } from 'store/selectors';
import { routeEdited } from 'store/slices/routeSlice';
import type { AppThunk } from 'store/thunkTypes';
import type { PointTarget } from 'types/navigation';
import type { Route } from 'types/route';
import type { PointSnapshot, RoutePoint } from 'types/routePoint';
import { omitById } from 'utils/collections';
import { createFailure, SUCCESS, type Outcome } from 'utils/outcome';

type RouteChanges = Partial<
  Pick<Route, 'aircraftId' | 'alternate' | 'fuelOnBoard'>
> & {
  points?: (PointSnapshot & { id?: string })[];
};

/** Applies `changes`. With an `undoMessage`, the edit can be undone until the next one. */
const applyChanges =
  (changes: RouteChanges, undoMessage?: string): AppThunk =>
  (dispatch, getState, { getCurrentDate, createId }) => {
    const previousRoute = getState().route;
    const points =
      changes.points?.map((point, order) => ({
        ...point,
        id: point.id ?? createId(),
        order,
      })) ?? previousRoute.points;
    dispatch(
      routeEdited({
        route: {
          ...previousRoute,
          ...changes,
          points,
          updatedAt: getCurrentDate().toISOString(),
        },
        undo: undoMessage ? { message: undoMessage, previousRoute } : undefined,
      }),
    );
  };

export const insertPoint =
  (point: PointSnapshot, target: PointTarget): AppThunk<Outcome> =>
  (dispatch, getState) => {
    if (target === 'alternate') {
      dispatch(applyChanges({ alternate: point }));
      return SUCCESS;
    }
    const points: PointSnapshot[] = [...getState().route.points];
    if (points.length >= MAX_ROUTE_POINTS)
      return createFailure(ROUTE_LIMIT_MESSAGE);
    points.splice(target === 'end' ? points.length : target, 0, point);
    dispatch(applyChanges({ points }));
    return SUCCESS;
  };

export const removePoint =
  (point: RoutePoint): AppThunk =>
  (dispatch, getState) =>
    dispatch(
      applyChanges(
        { points: omitById(getState().route.points, [point]) },
        `${getPointLabel(point)} removed`,
      ),
    );

export const changePointIndex =
  (fromIndex: number, toIndex: number): AppThunk =>
  (dispatch, getState) => {
    const points = [...getState().route.points];
    if (fromIndex === toIndex || !points[fromIndex] || !points[toIndex]) return;
    const [point] = points.splice(fromIndex, 1);
    points.splice(toIndex, 0, point);
    dispatch(applyChanges({ points }));
  };

export const patchPoint =
  (pointId: string, patch: Partial<PointSnapshot>): AppThunk =>
  (dispatch, getState) =>
    dispatch(
      applyChanges({
        points: getState().route.points.map((point) =>
          point.id === pointId ? { ...point, ...patch } : point,
        ),
      }),
    );

/** Takes a new snapshot of a waypoint wherever the route uses it. */
export const refreshSnapshots =
  (waypointId: string): AppThunk =>
  (dispatch, getState) => {
    const waypoint = selectWaypointsById(getState()).get(waypointId);
    if (!waypoint) return;
    const refreshPoint = (point: PointSnapshot): PointSnapshot =>
      point.refId === waypointId
        ? { ...point, ...snapshotWaypoint(waypoint) }
        : point;
    const { points, alternate } = getState().route;
    dispatch(
      applyChanges({
        points: points.map(refreshPoint),
        alternate: alternate && refreshPoint(alternate),
      }),
    );
  };

/** The alternate is removed, because it was chosen for the other end. */
export const reversePoints = (): AppThunk => (dispatch, getState) => {
  const { points, alternate } = getState().route;
  dispatch(
    applyChanges(
      { points: [...points].reverse(), alternate: undefined },
      alternate && 'Route reversed, alternate removed',
    ),
  );
};

export const replacePoints =
  (points: PointSnapshot[], alternate?: PointSnapshot): AppThunk =>
  (dispatch, getState) =>
    dispatch(
      applyChanges(
        { points, alternate },
        getState().route.points.length > 0 ? 'Route replaced' : undefined,
      ),
    );

/** Starts a new plan, with the default aircraft if one is set. */
export const clearPlan = (): AppThunk => (dispatch, getState) => {
  const { settings, route } = getState();
  dispatch(
    applyChanges(
      {
        points: [],
        alternate: undefined,
        fuelOnBoard: undefined,
        aircraftId: settings.defaultAircraftId ?? route.aircraftId,
      },
      'Route cleared',
    ),
  );
};

export const removeAlternate = (): AppThunk =>
  applyChanges({ alternate: undefined }, 'Alternate removed');

export const undoRouteEdit = (): AppThunk => (dispatch, getState) => {
  const { routeUndo } = getState().transient;
  if (routeUndo) dispatch(routeEdited({ route: routeUndo.previousRoute }));
};

export const chooseAircraft =
  (aircraftId: string): AppThunk =>
  (dispatch, getState) => {
    if (aircraftId !== getState().route.aircraftId)
      dispatch(applyChanges({ aircraftId, fuelOnBoard: undefined }));
  };

/** Sets the fuel on board from typed `text`; blank text clears it. */
export const setFuelOnBoard =
  (text: string): AppThunk<Outcome> =>
  (dispatch, getState) => {
    const aircraft = selectAircraft(getState());
    if (!aircraft) return createFailure('Choose an aircraft first');
    const amount = parseFuelOnBoard(text, aircraft);
    if (!amount.isOk) return amount;
    dispatch(
      applyChanges({
        fuelOnBoard:
          amount.value === undefined
            ? undefined
            : { amount: amount.value, fuelUnit: aircraft.fuelUnit },
      }),
    );
    return SUCCESS;
  };
