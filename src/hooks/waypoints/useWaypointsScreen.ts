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
  setSelection: (selection: ReadonlySet<Waypoint> | undefined) => void;
  toggleWaypoint: (waypoint: Waypoint) => void;
  openEditor: (waypoint?: Waypoint) => void;
  confirmDeletion: (waypoints: Waypoint[]) => void;
}

export const useWaypointsScreen = (): WaypointsModel => {
  const dispatch = useAppDispatch();
  const navigation = useStackNavigation();
  const showOverlay = useOverlay();
  const [query, setQuery] = useState('');
  const [selection, setSelection] = useState<ReadonlySet<Waypoint>>();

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
          if (outcome.isOk) setSelection(undefined);
        },
      });
    },
    [dispatch, showOverlay],
  );

  return {
    query,
    totalCount: useAppSelector(({ waypoints }) => waypoints.length),
    matches: useWaypointMatches(useDeferredValue(query)),
    selection,
    setQuery,
    setSelection,
    toggleWaypoint: useCallback(
      (waypoint) =>
        setSelection((current) => current && toggleMember(current, waypoint)),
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
