import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';

import { INITIAL_RECORDS } from 'constants/records';
import { addRecordsLoadedCase } from 'store/slices/recordEvents';
import type { CalculationResult } from 'types/calculationResult';

export const historySlice = createSlice({
  name: 'history',
  initialState: INITIAL_RECORDS.history,
  reducers: {
    resultArchived: (
      state,
      {
        payload,
      }: PayloadAction<{ result: CalculationResult; maxCount: number }>,
    ) => [payload.result, ...original(state)!].slice(0, payload.maxCount),
    historyCleared: () => [],
  },
  extraReducers: (builder) => addRecordsLoadedCase(builder, 'history'),
});

export const { resultArchived, historyCleared } = historySlice.actions;
