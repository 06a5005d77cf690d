import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { INITIAL_RECORDS } from 'constants/records';
import { aircraftDeleted } from 'store/slices/aircraftSlice';
import { addRecordsLoadedCase } from 'store/slices/recordEvents';
import type { Settings } from 'types/settings';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: INITIAL_RECORDS.settings,
  reducers: {
    optionsChosen: (state, { payload }: PayloadAction<Partial<Settings>>) => ({
      ...state,
      ...payload,
    }),
  },
  extraReducers: (builder) => {
    addRecordsLoadedCase(builder, 'settings');
    builder.addCase(aircraftDeleted, (state, { payload }) => {
      if (state.defaultAircraftId === payload.id)
        delete state.defaultAircraftId;
    });
  },
});

export const { optionsChosen } = settingsSlice.actions;
