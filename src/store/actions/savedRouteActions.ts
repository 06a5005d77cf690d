import { MAX_NAME_LENGTH } from 'constants/limits';
import { commitAction } from 'store/actions/storageActions';
import {
  savedRouteDeleted,
  savedRouteStored,
} from 'store/slices/savedRoutesSlice';
import type { WriteThunk } from 'store/thunkTypes';
import { savedRouteSchema, type SavedRoute } from 'types/savedRoute';
import { createFailure } from 'utils/outcome';
import { createCopyName } from 'utils/text';

/** Stores the points of `source` as `name`, replacing the saved route `routeId` if given. */
export const storeNamedRoute =
  (
    name: string,
    source: Pick<SavedRoute, 'points' | 'alternate'>,
    routeId?: string,
  ): WriteThunk =>
  async (dispatch, _getState, { getCurrentDate, createId }) => {
    const savedRoute = savedRouteSchema.safeParse({
      id: routeId ?? createId(),
      name: name.trim(),
      points: source.points,
      alternate: source.alternate,
      updatedAt: getCurrentDate().toISOString(),
    });
    if (!savedRoute.success)
      return createFailure(savedRoute.error.issues[0].message);
    return dispatch(
      commitAction(savedRouteStored(savedRoute.data), ['savedRoutes']),
    );
  };

export const duplicateSavedRoute = (savedRoute: SavedRoute): WriteThunk =>
  storeNamedRoute(createCopyName(savedRoute.name, MAX_NAME_LENGTH), savedRoute);

export const removeSavedRoute = (savedRoute: SavedRoute): WriteThunk =>
  commitAction(savedRouteDeleted(savedRoute), ['savedRoutes']);
