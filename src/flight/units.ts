import type { FuelUnit } from 'types/aircraftProfile';
import type { DistanceUnit } from 'types/settings';

const KM_PER_NM = 1.852;

/** LB assumes avgas at 6.0 lb per US gallon. */
const FUEL_PER_USG: Record<FuelUnit, number> = {
  USG: 1,
  L: 3.785411784,
  LB: 6,
};

export const convertDistance = (
  distanceNm: number,
  unit: DistanceUnit,
): number => (unit === 'km' ? distanceNm * KM_PER_NM : distanceNm);

export const convertFuel = (
  amount: number,
  fromUnit: FuelUnit,
  toUnit: FuelUnit,
): number => amount * (FUEL_PER_USG[toUnit] / FUEL_PER_USG[fromUnit]);
