import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';

import { INITIAL_RECORDS } from 'constants/records';
import { fileImported, importUndone } from 'store/slices/importEvents';
import { addRecordsLoadedCase } from 'store/slices/recordEvents';
import type { Waypoint } from 'types/waypoint';
import { omitById, upsertById } from 'utils/collections';

// The reducers read the original list, which avoids a proxy for each of up to 5,000 waypoints.
export const waypointsSlice = createSlice({
  name: 'waypoints',
  initialState: INITIAL_RECORDS.waypoints,
  reducers: {
    waypointSaved: (state, { payload }: PayloadAction<Waypoint>) =>
      upsertById(original(state)!, payload),
    waypointsDeleted: (state, { payload }: PayloadAction<Waypoint[]>) =>
      omitById(original(state)!, payload),
  },
  extraReducers: (builder) => {
    addRecordsLoadedCase(builder, 'waypoints');
    builder
      .addCase(fileImported, (state, { payload }) => [
        ...payload.waypoints,
        ...original(state)!,
      ])
      .addCase(importUndone, (state, { payload }) =>
        omitById(original(state)!, payload.waypoints),
      );
  },
});

export const { waypointSaved, waypointsDeleted } = waypointsSlice.actions;
