import { createContext, use, useEffect, useMemo, useState } from 'react';

import { useServices } from 'hooks/common/useServices';
import type { AirportCatalog } from 'services/airports/airportCatalog';

interface CatalogState {
  /** Absent while loading and after a failure. */
  catalog?: AirportCatalog;
  /** Present after a failure. */
  retryLoad?: () => void;
}

export const CatalogContext = createContext<CatalogState>({});

export const useAirportCatalog = (): CatalogState => use(CatalogContext);

/** Loads the catalog once `isEnabled`, and returns the value for CatalogContext. */
export const useCatalogLoader = (isEnabled: boolean): CatalogState => {
  const { airports } = useServices();
  const [catalog, setCatalog] = useState<AirportCatalog>();
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (!isEnabled || hasFailed) return undefined;
    // The timeout lets the first screen paint.
    const timeout = setTimeout(
      () => airports.loadCatalog().then(setCatalog, () => setHasFailed(true)),
      0,
    );
    return () => clearTimeout(timeout);
  }, [airports, isEnabled, hasFailed]);

  return useMemo(
    () => ({
      catalog,
      retryLoad: hasFailed ? () => setHasFailed(false) : undefined,
    }),
    [catalog, hasFailed],
  );
};
