import { useMemo } from 'react';

import { useAppSelector } from 'store/typedHooks';
import type { Waypoint } from 'types/waypoint';
import { createTextFilter } from 'utils/searchText';

const filterWaypoints = createTextFilter<Waypoint>(
  ({ name, ident = '' }) => `${name} ${ident}`,
);

export const useWaypointMatches = (query: string): Waypoint[] => {
  const waypoints = useAppSelector((state) => state.waypoints);
  return useMemo(() => filterWaypoints(waypoints, query), [query, waypoints]);
};
