import { MAX_AIRCRAFT_NAME_LENGTH } from 'constants/limits';
import { findFactoryProfile } from 'flight/presetFigures';
import { chooseAircraft } from 'store/actions/planActions';
import { commitAction } from 'store/actions/storageActions';
import { selectAircraft } from 'store/selectors';
import {
  aircraftDeleted,
  aircraftSaved,
  missingPresetsAdded,
} from 'store/slices/aircraftSlice';
import { optionsChosen } from 'store/slices/settingsSlice';
import type { AppThunk, WriteThunk } from 'store/thunkTypes';
import type { AircraftFields, AircraftProfile } from 'types/aircraftProfile';
import { createSuccess, type Outcome } from 'utils/outcome';
import { createCopyName } from 'utils/text';

type SaveThunk = AppThunk<Promise<Outcome<AircraftProfile>>>;

/** Replaces the fields of `existing`, or adds a new profile when it is absent. */
export const saveAircraft =
  (fields: AircraftFields, existing?: AircraftProfile): SaveThunk =>
  async (dispatch, _getState, { getCurrentDate, createId }) => {
    const aircraft: AircraftProfile = {
      ...fields,
      id: existing?.id ?? createId(),
      isPreset: existing?.isPreset ?? false,
      presetKey: existing?.presetKey,
      updatedAt: getCurrentDate().toISOString(),
    };
    const outcome = await dispatch(
      commitAction(aircraftSaved(aircraft), ['aircraft']),
    );
    return outcome.isOk ? createSuccess(aircraft) : outcome;
  };

export const duplicateAircraft = (aircraft: AircraftProfile): SaveThunk =>
  saveAircraft({
    ...aircraft,
    name: createCopyName(aircraft.name, MAX_AIRCRAFT_NAME_LENGTH),
  });

export const resetPreset = (aircraft: AircraftProfile): SaveThunk =>
  saveAircraft(findFactoryProfile(aircraft) ?? aircraft, aircraft);

export const removeAircraft = (aircraft: AircraftProfile): WriteThunk =>
  commitAction(aircraftDeleted(aircraft), ['aircraft']);

export const restorePresets = (): WriteThunk =>
  commitAction(missingPresetsAdded(), ['aircraft']);

/** Also selects the aircraft, unless a plan with another one is under way. */
export const setDefaultAircraft =
  (defaultAircraftId: string | undefined): AppThunk =>
  (dispatch, getState) => {
    dispatch(optionsChosen({ defaultAircraftId }));
    const isPlanUnderWay =
      getState().route.points.length > 0 &&
      selectAircraft(getState()) !== undefined;
    if (defaultAircraftId && !isPlanUnderWay)
      dispatch(chooseAircraft(defaultAircraftId));
  };
