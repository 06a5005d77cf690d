import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { INITIAL_RECORDS } from 'constants/records';
import { aircraftDeleted } from 'store/slices/aircraftSlice';
import { addRecordsLoadedCase } from 'store/slices/recordEvents';
import type { Route } from 'types/route';

export interface RouteUndo {
  message: string;
  previousRoute: Route;
}

export const routeSlice = createSlice({
  name: 'route',
  initialState: INITIAL_RECORDS.route,
  reducers: {
    routeEdited: (
      _state,
      { payload }: PayloadAction<{ route: Route; undo?: RouteUndo }>,
    ) => payload.route,
  },
  extraReducers: (builder) => {
    addRecordsLoadedCase(builder, 'route');
    builder.addCase(aircraftDeleted, (state, { payload }) => {
      if (state.aircraftId !== payload.id) return;
      delete state.aircraftId;
      delete state.fuelOnBoard;
    });
  },
});

export const { routeEdited } = routeSlice.actions;
