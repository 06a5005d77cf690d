import {
  computeFuelBudget,
  computeStretches,
  trackRemainingFuel,
  type FuelPlan,
} from 'flight/fuel';
import { computeHeadwindCases } from 'flight/headwind';
import { computeLegs } from 'flight/legs';
import { createMagneticModel } from 'flight/magneticModel';
import { getStop } from 'flight/points';
import { hasSampleFigures } from 'flight/presetFigures';
import type { AircraftProfile } from 'types/aircraftProfile';
import type { CalculationResult } from 'types/calculationResult';
import type { PointSnapshot } from 'types/routePoint';
import { sumBy } from 'utils/collections';

export interface FlightInput {
  resultId: string;
  routeId: string;
  /** At least two. */
  points: PointSnapshot[];
  alternate?: PointSnapshot;
  aircraft: AircraftProfile;
  /** In the aircraft's fuel unit. */
  fuelOnBoard?: number;
  date: Date;
  /** YYYY-MM-DD. */
  airportEdition: string;
}

export const calculateFlight = (input: FlightInput): CalculationResult => {
  const { points, alternate, aircraft, fuelOnBoard, date, airportEdition } =
    input;
  const model = createMagneticModel(date, new Date(airportEdition));
  const tripLegCount = points.length - 1;

  const flownLegs = computeLegs(
    alternate ? [...points, alternate] : points,
    aircraft,
    model,
  ).map((leg, index) => ({
    leg,
    isDeparture: index === 0 || getStop(points, index) !== undefined,
    isAfterRefuel: getStop(points, index) === 'refuel',
    isAlternate: index === tripLegCount,
  }));
  const plan: FuelPlan = { flownLegs, aircraft, fuelOnBoard };
  const allLegs = trackRemainingFuel(plan);
  const legs = allLegs.slice(0, tripLegCount);

  return {
    id: input.resultId,
    routeId: input.routeId,
    aircraftSnapshot: aircraft,
    hasSampleFigures: hasSampleFigures(aircraft),
    points,
    legs,
    alternate: alternate && { point: alternate, leg: allLegs[tripLegCount] },
    fuelOnBoard,
    totals: {
      distanceNm: sumBy(legs, (leg) => leg.distanceNm),
      eteMin: sumBy(legs, (leg) => leg.eteMin),
      ...computeFuelBudget(plan),
    },
    stretches: computeStretches(plan),
    headwindCases: computeHeadwindCases(plan),
    wmmEpoch: model.name,
    variationDate: model.date.toISOString(),
    dateFlags: model.dateFlags,
    airportEdition,
    computedAt: date.toISOString(),
  };
};
