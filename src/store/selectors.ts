import { createSelector } from '@reduxjs/toolkit';

import type { RootState } from 'store/rootReducer';
import type { AircraftProfile } from 'types/aircraftProfile';
import type { CalculationResult } from 'types/calculationResult';

export const selectAircraft = ({
  aircraft,
  route,
}: RootState): AircraftProfile | undefined =>
  aircraft.find(({ id }) => id === route.aircraftId);

/** Ignores an amount that no longer fits the aircraft, as after a restart between two writes. */
export const selectFuelOnBoard = (state: RootState): number | undefined => {
  const { fuelOnBoard } = state.route;
  const aircraft = selectAircraft(state);
  if (!fuelOnBoard || fuelOnBoard.fuelUnit !== aircraft?.fuelUnit)
    return undefined;
  return fuelOnBoard.amount <= (aircraft.usableFuel ?? Infinity)
    ? fuelOnBoard.amount
    : undefined;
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
