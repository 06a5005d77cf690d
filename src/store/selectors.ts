import { createSelector } from '@reduxjs/toolkit';

import { convertFuel } from 'flight/units';
import type { RootState } from 'store/rootReducer';
import type { AircraftProfile } from 'types/aircraftProfile';
import type { CalculationResult } from 'types/calculationResult';

export const selectAircraft = ({
  aircraft,
  route,
}: RootState): AircraftProfile | undefined =>
  aircraft.find(({ id }) => id === route.aircraftId);

/** The profile may have been edited since entry, so the amount is converted and capped to fit it. */
export const selectFuelOnBoard = (state: RootState): number | undefined => {
  const { fuelOnBoard } = state.route;
  const aircraft = selectAircraft(state);
  if (!fuelOnBoard || !aircraft) return undefined;
  return Math.min(
    convertFuel(fuelOnBoard.amount, fuelOnBoard.fuelUnit, aircraft.fuelUnit),
    aircraft.usableFuel ?? Infinity,
  );
};

export const selectWaypointsById = createSelector(
  ({ waypoints }: RootState) => waypoints,
  (waypoints) => new Map(waypoints.map((waypoint) => [waypoint.id, waypoint])),
);

export const selectResult = (
  { transient, history }: RootState,
  resultId: string,
): CalculationResult => {
  const result = [transient.latestResult, ...history].find(
    (candidate) => candidate?.id === resultId,
  );
  if (!result) throw new Error(`No result has the id ${resultId}`);
  return result;
};
