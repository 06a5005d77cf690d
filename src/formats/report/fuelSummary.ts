import { computeShortfall } from 'flight/fuel';
import { formatFuel } from 'formats/figures';
import type {
  CalculationResult,
  FuelBudget,
  FuelStretch,
} from 'types/calculationResult';

export type FuelLineKind = Exclude<
  keyof FuelBudget,
  'requiredFuel' | 'departureCount'
>;

interface FuelLine {
  kind: FuelLineKind;
  label: string;
  amount: number;
  text: string;
}

export interface FuelSummary {
  title: string;
  lines: FuelLine[];
  requiredLabel: string;
  requiredText: string;
  availableFuel?: number;
  availableText?: string;
  /** The fuel beyond the requirement, when there is enough. */
  spareText?: string;
}

const summarizeBudget = (
  budget: FuelBudget,
  { aircraftSnapshot: aircraft }: CalculationResult,
): FuelSummary => {
  const departures =
    budget.departureCount > 1 ? `, ${budget.departureCount} departures` : '';
  const labels: [FuelLineKind, string | false][] = [
    ['taxiFuel', `Taxi${departures}`],
    ['climbFuel', aircraft.climbFuel !== undefined && `Climb${departures}`],
    ['tripFuel', 'Trip fuel'],
    ['alternateFuel', budget.alternateFuel > 0 && 'Alternate'],
    ['reserveFuel', `Reserve, ${aircraft.reserveMin} min`],
  ];
  return {
    title: 'Fuel',
    lines: labels.flatMap(([kind, label]) =>
      label
        ? {
            kind,
            label,
            amount: budget[kind],
            text: formatFuel(budget[kind], aircraft.fuelUnit),
          }
        : [],
    ),
    requiredLabel: 'Required fuel',
    requiredText: formatFuel(budget.requiredFuel, aircraft.fuelUnit),
  };
};

const summarizeStretch = (
  stretch: FuelStretch,
  result: CalculationResult,
): FuelSummary => {
  const summary = summarizeBudget(stretch, result);
  const { availableFuel, requiredFuel } = stretch;
  if (availableFuel === undefined) return summary;

  const { fuelUnit } = result.aircraftSnapshot;
  const isOnBoard =
    stretch === result.stretches[0] && result.fuelOnBoard !== undefined;
  const isSufficient = computeShortfall(requiredFuel, availableFuel) === 0;
  return {
    ...summary,
    availableFuel,
    availableText: `${formatFuel(availableFuel, fuelUnit)} ${isOnBoard ? 'on board' : 'usable'}`,
    spareText: isSufficient
      ? formatFuel(Math.max(0, availableFuel - requiredFuel), fuelUnit)
      : undefined,
  };
};

/** Returns one summary, or with refuelling the whole trip followed by each stretch. */
export const buildFuelSummaries = (
  result: CalculationResult,
): FuelSummary[] => {
  const { stretches, totals } = result;
  if (stretches.length === 1) return [summarizeStretch(stretches[0], result)];
  return [
    { ...summarizeBudget(totals, result), title: 'Fuel, whole trip' },
    ...stretches.map((stretch) => ({
      ...summarizeStretch(stretch, result),
      title: `Fuel, ${stretch.fromName} → ${stretch.toName}`,
      requiredLabel: `Needed on departure from ${stretch.fromName}`,
    })),
  ];
};
