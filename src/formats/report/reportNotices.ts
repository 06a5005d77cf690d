import { computeShortfall } from 'flight/fuel';
import { formatDate, formatFuel } from 'formats/figures';
import type { CalculationResult, FuelStretch } from 'types/calculationResult';
import type { Notice } from 'types/notice';

const checkFuelLimit = (
  title: string,
  stretches: FuelStretch[],
  limit: number | undefined,
  result: CalculationResult,
): Notice[] => {
  if (limit === undefined) return [];
  const { fuelUnit } = result.aircraftSnapshot;
  const details = stretches.flatMap(({ fromName, toName, requiredFuel }) => {
    const shortfall = computeShortfall(requiredFuel, limit);
    if (shortfall === 0) return [];
    const scope =
      result.stretches.length > 1 ? ` from ${fromName} to ${toName}` : '';
    return `Short by ${formatFuel(shortfall, fuelUnit)}${scope}.`;
  });
  return details.length > 0
    ? [{ tone: 'critical', title, detail: details.join(' ') }]
    : [];
};

const describeDateFlag = (
  flag: CalculationResult['dateFlags'][number],
  result: CalculationResult,
): Notice =>
  flag === 'modelOutOfDate'
    ? {
        tone: 'caution',
        title: 'Magnetic model is out of date',
        detail: `${result.wmmEpoch} ends with 2029, so variation is extrapolated. Check it against a current chart.`,
      }
    : {
        tone: 'caution',
        title: 'Device clock looks wrong',
        detail: `It is earlier than the airport data, so variation uses the edition date, ${formatDate(result.airportEdition)}.`,
      };

/** Returns the warnings that stand above the figures. */
export const listBanners = (result: CalculationResult): Notice[] => [
  ...checkFuelLimit(
    'Exceeds usable fuel',
    result.stretches,
    result.aircraftSnapshot.usableFuel,
    result,
  ),
  ...checkFuelLimit(
    'Exceeds fuel on board',
    result.stretches.slice(0, 1),
    result.fuelOnBoard,
    result,
  ),
  ...result.dateFlags.map((flag) => describeDateFlag(flag, result)),
];

/** Returns what the fuel figures assume or leave out. */
export const listAssumptions = ({
  aircraftSnapshot: aircraft,
  stretches,
  hasSampleFigures,
}: CalculationResult): string[] => {
  const assumptions: string[] = [];
  if (aircraft.usableFuel === undefined)
    assumptions.push('Usable fuel is not set, so it was not checked.');
  else if (stretches.length > 1)
    assumptions.push('Each refuelling is taken to fill the tanks.');
  if (aircraft.climbFuel === undefined)
    assumptions.push('Climb fuel is not included.');
  if (hasSampleFigures)
    assumptions.push(
      'Preset figures are samples. Check them against your aircraft’s handbook.',
    );
  return assumptions;
};
