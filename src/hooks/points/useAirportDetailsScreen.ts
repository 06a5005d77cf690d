import { useMemo } from 'react';

import { computeDaylight, type Daylight } from 'flight/daylight';
import { createMagneticModel, type MagneticModel } from 'flight/magneticModel';
import { useAirportCatalog } from 'hooks/common/useAirportCatalog';
import { useServices } from 'hooks/common/useServices';
import type { AirportEdition, DetailedAirport } from 'types/airport';

export interface AirportDetailsModel {
  airport: DetailedAirport;
  edition: AirportEdition;
  daylight: Daylight;
  variationDeg?: number;
  dateFlags: MagneticModel['dateFlags'];
}

/** Returns undefined while the catalog loads, and when it has no such airport. */
export const useAirportDetailsScreen = (
  ident: string,
): AirportDetailsModel | undefined => {
  const {
    airports: { edition },
    getCurrentDate,
  } = useServices();
  const { catalog } = useAirportCatalog();

  return useMemo(() => {
    const airport = catalog?.findDetails(ident);
    if (!airport) return undefined;
    const date = getCurrentDate();
    const { getField, dateFlags } = createMagneticModel(
      date,
      new Date(edition.date),
    );
    return {
      airport,
      edition,
      daylight: computeDaylight(airport, date),
      variationDeg: getField(airport).variationDeg,
      dateFlags,
    };
  }, [catalog, edition, getCurrentDate, ident]);
};
