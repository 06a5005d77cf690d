import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { PRESET_PROFILES } from 'constants/presets';
import { INITIAL_RECORDS } from 'constants/records';
import { addRecordsLoadedCase } from 'store/slices/recordEvents';
import type { AircraftProfile } from 'types/aircraftProfile';
import { omitById, upsertById } from 'utils/collections';

export const aircraftSlice = createSlice({
  name: 'aircraft',
  initialState: INITIAL_RECORDS.aircraft,
  reducers: {
    aircraftSaved: (state, { payload }: PayloadAction<AircraftProfile>) =>
      upsertById(state, payload),
    aircraftDeleted: (state, { payload }: PayloadAction<AircraftProfile>) =>
      omitById(state, [payload]),
    missingPresetsAdded: (state) => [
      ...state,
      ...omitById(PRESET_PROFILES, state),
    ],
  },
  extraReducers: (builder) => addRecordsLoadedCase(builder, 'aircraft'),
});

export const { aircraftSaved, aircraftDeleted, missingPresetsAdded } =
  aircraftSlice.actions;
