import { useState } from 'react';

import { useOverlay } from 'components/overlay/overlayContext';
import { useStackNavigation } from 'hooks/common/useStackNavigation';
import { showOutcome } from 'services/toasts';
import { replacePoints } from 'store/actions/planActions';
import {
  duplicateSavedRoute,
  removeSavedRoute,
  storeNamedRoute,
} from 'store/actions/savedRouteActions';
import { useAppDispatch, useAppSelector } from 'store/typedHooks';
import type { SavedRoute } from 'types/savedRoute';
import { createTextFilter } from 'utils/searchText';

const filterSavedRoutes = createTextFilter<SavedRoute>(({ name, points }) =>
  [name, ...points.flatMap((point) => [point.ident, point.name])].join(' '),
);

interface SavedRoutesModel {
  query: string;
  hasSavedRoutes: boolean;
  matches: SavedRoute[];
  setQuery: (query: string) => void;
  openSavedRoute: (savedRoute: SavedRoute) => void;
  openMenu: (savedRoute: SavedRoute) => void;
}

export const useSavedRoutesScreen = (): SavedRoutesModel => {
  const dispatch = useAppDispatch();
  const navigation = useStackNavigation();
  const showOverlay = useOverlay();
  const savedRoutes = useAppSelector((state) => state.savedRoutes);
  const [query, setQuery] = useState('');

  const promptRename = (savedRoute: SavedRoute): void =>
    showOverlay({
      kind: 'prompt',
      title: 'Rename route',
      initialText: savedRoute.name,
      input: { label: 'Route name' },
      onSubmit: (name) =>
        dispatch(storeNamedRoute(name, savedRoute, savedRoute.id)),
    });

  const confirmDeletion = (savedRoute: SavedRoute): void =>
    showOverlay({
      kind: 'question',
      title: `Delete ${savedRoute.name}?`,
      message: 'Your waypoints and the current plan stay as they are.',
      confirmLabel: 'Delete',
      onConfirm: async () =>
        showOutcome(
          await dispatch(removeSavedRoute(savedRoute)),
          'Route deleted',
        ),
    });

  return {
    query,
    hasSavedRoutes: savedRoutes.length > 0,
    matches: filterSavedRoutes(savedRoutes, query),
    setQuery,
    openSavedRoute: ({ points, alternate }) => {
      if (!navigation.isFocused()) return;
      dispatch(replacePoints(points, alternate));
      navigation.goBack();
    },
    openMenu: (savedRoute) =>
      showOverlay({
        kind: 'sheet',
        title: savedRoute.name,
        items: [
          {
            label: 'Rename',
            icon: 'create-outline',
            onPress: () => promptRename(savedRoute),
          },
          {
            label: 'Duplicate',
            icon: 'copy-outline',
            onPress: async () =>
              showOutcome(
                await dispatch(duplicateSavedRoute(savedRoute)),
                'Route duplicated',
              ),
          },
          {
            label: 'Delete',
            icon: 'trash-outline',
            isDestructive: true,
            onPress: () => confirmDeletion(savedRoute),
          },
        ],
      }),
  };
};
