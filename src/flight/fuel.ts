import type { AircraftProfile } from 'types/aircraftProfile';
import type { FuelBudget, FuelStretch } from 'types/calculationResult';
import type { Leg } from 'types/leg';
import { sumBy } from 'utils/collections';

// Absorbs floating-point error in sums such as 8.3 + 1.1 + 8.3.
const FUEL_TOLERANCE = 1e-9;

/** A leg, with what happens on the ground before it. */
export interface FlownLeg {
  leg: Leg;
  isDeparture: boolean;
  isAfterRefuel: boolean;
  isAlternate: boolean;
}

export interface FuelPlan {
  flownLegs: FlownLeg[];
  aircraft: AircraftProfile;
  fuelOnBoard?: number;
}

/** Returns the excess of `requiredFuel` over `availableFuel`, rounded up to 0.1, or 0. */
export const computeShortfall = (
  requiredFuel: number,
  availableFuel: number | undefined,
): number =>
  availableFuel === undefined
    ? 0
    : Math.max(
        0,
        Math.ceil((requiredFuel - availableFuel - FUEL_TOLERANCE) * 10) / 10,
      );

export const listTripLegs = (flownLegs: FlownLeg[]): Leg[] =>
  flownLegs.filter(({ isAlternate }) => !isAlternate).map(({ leg }) => leg);

export const computeFuelBudget = ({
  flownLegs,
  aircraft,
}: FuelPlan): FuelBudget => {
  const departureCount = flownLegs.filter(
    ({ isDeparture }) => isDeparture,
  ).length;
  const taxiFuel = departureCount * aircraft.taxiFuel;
  const climbFuel = departureCount * (aircraft.climbFuel ?? 0);
  const tripFuel = sumBy(listTripLegs(flownLegs), (leg) => leg.fuel);
  const alternateFuel =
    flownLegs.find(({ isAlternate }) => isAlternate)?.leg.fuel ?? 0;
  const reserveFuel = (aircraft.reserveMin / 60) * aircraft.fuelBurnPerHour;
  const requiredFuel =
    tripFuel + taxiFuel + climbFuel + alternateFuel + reserveFuel;
  return {
    taxiFuel,
    climbFuel,
    tripFuel,
    alternateFuel,
    reserveFuel,
    requiredFuel,
    departureCount,
  };
};

const splitAtRefuels = (flownLegs: FlownLeg[]): FlownLeg[][] => {
  const groups: FlownLeg[][] = [[]];
  for (const flownLeg of flownLegs) {
    if (flownLeg.isAfterRefuel) groups.push([]);
    groups[groups.length - 1].push(flownLeg);
  }
  return groups;
};

/** A refuelling fills the tanks to the usable fuel; `fuelOnBoard` applies to the first stretch. */
const computeStretch = (
  plan: FuelPlan,
  flownLegs: FlownLeg[],
  stretchIndex: number,
): FuelStretch => ({
  fromName: flownLegs[0].leg.fromName,
  toName: listTripLegs(flownLegs).slice(-1)[0].toName,
  ...computeFuelBudget({ ...plan, flownLegs }),
  availableFuel:
    stretchIndex === 0
      ? (plan.fuelOnBoard ?? plan.aircraft.usableFuel)
      : plan.aircraft.usableFuel,
});

export const computeStretches = (plan: FuelPlan): FuelStretch[] =>
  splitAtRefuels(plan.flownLegs).map((flownLegs, index) =>
    computeStretch(plan, flownLegs, index),
  );

const trackStretchFuel = (
  plan: FuelPlan,
  flownLegs: FlownLeg[],
  stretchIndex: number,
): Leg[] => {
  const { availableFuel, reserveFuel } = computeStretch(
    plan,
    flownLegs,
    stretchIndex,
  );
  if (plan.fuelOnBoard === undefined || availableFuel === undefined)
    return flownLegs.map(({ leg }) => leg);

  const departureFuel = plan.aircraft.taxiFuel + (plan.aircraft.climbFuel ?? 0);
  const legs: Leg[] = [];
  let remainingFuel = availableFuel;
  let wasInReserve = false;
  for (const { leg, isDeparture } of flownLegs) {
    remainingFuel -= leg.fuel + (isDeparture ? departureFuel : 0);
    const isInReserve = computeShortfall(reserveFuel, remainingFuel) > 0;
    legs.push({
      ...leg,
      remainingFuel,
      flags:
        isInReserve && !wasInReserve
          ? [...leg.flags, 'reserveTouched']
          : leg.flags,
    });
    wasInReserve = isInReserve;
  }
  return legs;
};

/** Returns the legs of `plan`, with the fuel remaining after each if fuel on board is set. */
export const trackRemainingFuel = (plan: FuelPlan): Leg[] =>
  splitAtRefuels(plan.flownLegs).flatMap((flownLegs, index) =>
    trackStretchFuel(plan, flownLegs, index),
  );
