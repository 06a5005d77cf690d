import { useCallback, useDeferredValue, useMemo, useState } from 'react';

import { MIN_SEARCH_CHARACTERS } from 'constants/limits';
import { snapshotAirport, snapshotWaypoint } from 'flight/points';
import { useAirportCatalog } from 'hooks/common/useAirportCatalog';
import { useStackNavigation } from 'hooks/common/useStackNavigation';
import { usePointInsertion } from 'hooks/points/usePointInsertion';
import { useWaypointMatches } from 'hooks/waypoints/useWaypointMatches';
import type { AirportMatches } from 'services/airports/airportCatalog';
import type { Airport } from 'types/airport';
import type { PointTarget } from 'types/navigation';
import type { Waypoint } from 'types/waypoint';

export interface PointPickerModel {
  query: string;
  isQueryTooShort: boolean;
  /** Absent until the catalog has loaded. */
  airportMatches?: AirportMatches;
  waypoints: Waypoint[];
  setQuery: (query: string) => void;
  pickAirport: (airport: Airport) => void;
  pickWaypoint: (waypoint: Waypoint) => void;
  openDetails: (airport: Airport) => void;
  openWaypointEditor: () => void;
}

export const usePointPickerScreen = (target: PointTarget): PointPickerModel => {
  const navigation = useStackNavigation();
  const { catalog } = useAirportCatalog();
  const addToRoute = usePointInsertion(target);
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);

  return {
    query,
    isQueryTooShort: deferredQuery.trim().length < MIN_SEARCH_CHARACTERS,
    airportMatches: useMemo(
      () => catalog?.searchAirports(deferredQuery),
      [catalog, deferredQuery],
    ),
    waypoints: useWaypointMatches(deferredQuery),
    setQuery,
    pickAirport: useCallback(
      (airport) => addToRoute(snapshotAirport(airport)),
      [addToRoute],
    ),
    pickWaypoint: useCallback(
      (waypoint) => addToRoute(snapshotWaypoint(waypoint)),
      [addToRoute],
    ),
    openDetails: useCallback(
      ({ ident }) => navigation.navigate('AirportDetails', { ident, target }),
      [navigation, target],
    ),
    openWaypointEditor: () =>
      navigation.navigate('WaypointEditor', {
        initialText: query.trim(),
        target,
      }),
  };
};
