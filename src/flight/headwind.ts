import {
  computeFuelBudget,
  computeShortfall,
  computeStretches,
  listTripLegs,
  type FuelPlan,
} from 'flight/fuel';
import { computeCruise } from 'flight/legs';
import type { HeadwindCase } from 'types/calculationResult';
import { sumBy } from 'utils/collections';

const HEADWINDS_KT = [10, 20, 30];

const computeHeadwindCase = (
  calmPlan: FuelPlan,
  headwindKt: number,
): HeadwindCase => {
  const flownLegs = calmPlan.flownLegs.map((flownLeg) => ({
    ...flownLeg,
    leg: {
      ...flownLeg.leg,
      ...computeCruise(flownLeg.leg.distanceNm, calmPlan.aircraft, headwindKt),
    },
  }));
  const plan = { ...calmPlan, flownLegs };
  return {
    headwindKt,
    eteMin: sumBy(listTripLegs(flownLegs), (leg) => leg.eteMin),
    requiredFuel: computeFuelBudget(plan).requiredFuel,
    isFuelExceeded: computeStretches(plan).some(
      ({ requiredFuel, availableFuel }) =>
        computeShortfall(requiredFuel, availableFuel) > 0,
    ),
  };
};

/** Recomputes `plan` for each steady headwind below the aircraft's TAS. */
export const computeHeadwindCases = (plan: FuelPlan): HeadwindCase[] =>
  HEADWINDS_KT.filter(
    (headwindKt) => headwindKt < plan.aircraft.cruiseTasKt,
  ).map((headwindKt) => computeHeadwindCase(plan, headwindKt));
