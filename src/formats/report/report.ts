import { formatAircraftName, formatCruise } from 'formats/aircraftText';
import {
  formatDate,
  formatDistanceValue,
  formatEte,
  formatFuel,
  formatTenths,
} from 'formats/figures';
import {
  buildFuelSummaries,
  type FuelSummary,
} from 'formats/report/fuelSummary';
import { buildLegRows, type LegRow } from 'formats/report/legRows';
import { listAssumptions, listBanners } from 'formats/report/reportNotices';
import { formatRouteTitle } from 'formats/report/routeTitle';
import type { FuelUnit } from 'types/aircraftProfile';
import type { CalculationResult } from 'types/calculationResult';
import type { Notice } from 'types/notice';
import type { DistanceUnit } from 'types/settings';
import { joinParts } from 'utils/text';

export interface HeadwindRow {
  wind: string;
  ete: string;
  requiredFuel: string;
  isFuelExceeded: boolean;
}

/** A result as text. The screen, the shared image and the nav log all render this. */
export interface Report {
  title: string;
  subtitle: string;
  distanceUnit: DistanceUnit;
  fuelUnit: FuelUnit;
  banners: Notice[];
  legRows: LegRow[];
  alternateRow?: LegRow;
  totals: Record<'distance' | 'ete' | 'fuel' | 'requiredFuel', string>;
  fuelSummaries: FuelSummary[];
  assumptions: string[];
  headwindRows: HeadwindRow[];
  dataSources: string;
}

export const buildReport = (
  result: CalculationResult,
  distanceUnit: DistanceUnit,
): Report => {
  const { aircraftSnapshot: aircraft, totals, legs } = result;
  const rows = buildLegRows(result, distanceUnit);
  const variationDate = result.dateFlags.includes('clockBeforeEdition')
    ? result.airportEdition
    : result.variationDate;

  return {
    title: formatRouteTitle(result.points),
    subtitle: joinParts(
      formatAircraftName(aircraft),
      formatCruise(aircraft),
      'no wind correction',
    ),
    distanceUnit,
    fuelUnit: aircraft.fuelUnit,
    banners: listBanners(result),
    legRows: rows.slice(0, legs.length),
    alternateRow: rows[legs.length],
    totals: {
      distance: formatDistanceValue(totals.distanceNm, distanceUnit),
      ete: formatEte(totals.eteMin),
      fuel: formatTenths(totals.tripFuel),
      requiredFuel: formatTenths(totals.requiredFuel),
    },
    fuelSummaries: buildFuelSummaries(result),
    assumptions: listAssumptions(result),
    headwindRows: result.headwindCases.map(
      ({ headwindKt, eteMin, requiredFuel, isFuelExceeded }) => ({
        wind: `${headwindKt} kt`,
        ete: formatEte(eteMin),
        requiredFuel: formatFuel(requiredFuel, aircraft.fuelUnit),
        isFuelExceeded,
      }),
    ),
    dataSources: joinParts(
      `Airport data ${formatDate(result.airportEdition)}`,
      `${result.wmmEpoch} for ${formatDate(variationDate)}`,
    ),
  };
};
