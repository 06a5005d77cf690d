import { useMemo } from 'react';

import {
  createPointLookup,
  type PointLookup,
} from 'formats/routeString/routeStringReader';
import { useAirportCatalog } from 'hooks/common/useAirportCatalog';
import { useAppSelector } from 'store/typedHooks';

/** Returns undefined until the airport catalog has loaded. */
export const usePointLookup = (): PointLookup | undefined => {
  const { catalog } = useAirportCatalog();
  const waypoints = useAppSelector((state) => state.waypoints);
  return useMemo(
    () => catalog && createPointLookup(waypoints, catalog.findByCode),
    [catalog, waypoints],
  );
};
