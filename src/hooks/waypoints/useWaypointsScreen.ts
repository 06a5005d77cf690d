import { useCallback, useDeferredValue, useState } from 'react';

import { useOverlay } from 'components/overlay/overlayContext';
import { useStackNavigation } from 'hooks/common/useStackNavigation';
import { useWaypointMatches } from 'hooks/waypoints/useWaypointMatches';
import { showOutcome } from 'services/toasts';
import { removeFromLibrary } from 'store/actions/waypointActions';
import { useAppDispatch, useAppSelector } from 'store/typedHooks';
import type { Waypoint } from 'types/waypoint';
import { toggleMember } from 'utils/collections';
import { formatCount } from 'utils/text';

interface WaypointsModel {
  query: string;
  totalCount: number;
  matches: Waypoint[];
  /** Present in selection mode. */
  selection?: ReadonlySet<Waypoint>;
  setQuery: (query: string) => void;
  setSelection: (waypoints: Waypoint[] | undefined) => void;
  toggleWaypoint: (waypoint: Waypoint) => void;
  openEditor: (waypoint?: Waypoint) => void;
  confirmDeletion: (waypoints: Waypoint[]) => void;
}

export const useWaypointsScreen = (): WaypointsModel => {
  const dispatch = useAppDispatch();
  const navigation = useStackNavigation();
  const showOverlay = useOverlay();
  const [query, setQuery] = useState('');
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>();
  const library = useAppSelector(({ waypoints }) => waypoints);

  const confirmDeletion = useCallback(
    (waypoints: Waypoint[]) => {
      const subject =
        waypoints.length === 1
          ? waypoints[0].name
          : formatCount(waypoints.length, 'waypoint');
      showOverlay({
        kind: 'question',
        title: `Delete ${subject}?`,
        message:
          'This cannot be undone. Routes keep the position, tagged “deleted”.',
        confirmLabel: 'Delete',
        onConfirm: async () => {
          const outcome = await dispatch(removeFromLibrary(waypoints));
          showOutcome(outcome, `Deleted ${subject}`);
          if (outcome.isOk) setSelectedIds(undefined);
        },
      });
    },
    [dispatch, showOverlay],
  );

  return {
    query,
    totalCount: library.length,
    matches: useWaypointMatches(useDeferredValue(query)),
    selection:
      selectedIds && new Set(library.filter(({ id }) => selectedIds.has(id))),
    setQuery,
    setSelection: (waypoints) =>
      setSelectedIds(waypoints && new Set(waypoints.map(({ id }) => id))),
    toggleWaypoint: useCallback(
      (waypoint) =>
        setSelectedIds(
          (current) => current && toggleMember(current, waypoint.id),
        ),
      [],
    ),
    openEditor: useCallback(
      (waypoint) =>
        navigation.navigate('WaypointEditor', { waypointId: waypoint?.id }),
      [navigation],
    ),
    confirmDeletion,
  };
};
