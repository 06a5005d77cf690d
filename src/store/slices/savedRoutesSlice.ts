import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { INITIAL_RECORDS } from 'constants/records';
import { fileImported, importUndone } from 'store/slices/importEvents';
import { addRecordsLoadedCase } from 'store/slices/recordEvents';
import type { SavedRoute } from 'types/savedRoute';
import { omitById, upsertById } from 'utils/collections';

export const savedRoutesSlice = createSlice({
  name: 'savedRoutes',
  initialState: INITIAL_RECORDS.savedRoutes,
  reducers: {
    savedRouteStored: (state, { payload }: PayloadAction<SavedRoute>) =>
      upsertById(state, payload),
    savedRouteDeleted: (state, { payload }: PayloadAction<SavedRoute>) =>
      omitById(state, [payload]),
  },
  extraReducers: (builder) => {
    addRecordsLoadedCase(builder, 'savedRoutes');
    builder
      .addCase(fileImported, (state, { payload }) => {
        state.unshift(...payload.routes);
      })
      .addCase(importUndone, (state, { payload }) =>
        payload.routes.length > 0 ? omitById(state, payload.routes) : state,
      );
  },
});

export const { savedRouteStored, savedRouteDeleted } = savedRoutesSlice.actions;
