import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import { aircraftDeleted } from 'store/slices/aircraftSlice';
import {
  fileImported,
  importUndone,
  type CompletedImport,
} from 'store/slices/importEvents';
import { recordsLoaded } from 'store/slices/recordEvents';
import { routeEdited, type RouteUndo } from 'store/slices/routeSlice';
import { savedRouteStored } from 'store/slices/savedRoutesSlice';
import { waypointSaved, waypointsDeleted } from 'store/slices/waypointsSlice';
import type { CalculationResult } from 'types/calculationResult';
import type { ReadProblem } from 'types/storedRecords';

/** State that does not survive a restart. */
interface TransientState {
  hasReadStorage: boolean;
  readProblems: ReadProblem[];
  autosaveError?: string;
  isCalculating: boolean;
  latestResult?: CalculationResult;
  routeUndo?: RouteUndo;
  latestImport?: CompletedImport;
}

const initialState: TransientState = {
  hasReadStorage: false,
  readProblems: [],
  isCalculating: false,
};

export const transientSlice = createSlice({
  name: 'transient',
  initialState,
  reducers: {
    storageInspected: (state, { payload }: PayloadAction<ReadProblem[]>) => {
      state.hasReadStorage = true;
      state.readProblems = payload;
    },
    autosaveFinished: (
      state,
      { payload }: PayloadAction<{ error?: string }>,
    ) => {
      state.autosaveError = payload.error;
    },
    calculationStarted: (state) => {
      state.isCalculating = true;
    },
    calculationFinished: (state) => {
      state.isCalculating = false;
    },
    resultProduced: (state, { payload }: PayloadAction<CalculationResult>) => {
      state.latestResult = payload;
      delete state.routeUndo;
    },
    importSummaryDismissed: (state) => {
      delete state.latestImport;
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(routeEdited, (state, { payload }) => {
        state.routeUndo = payload.undo;
      })
      .addCase(fileImported, (state, { payload }) => {
        state.latestImport = payload;
      })
      // An undo is withdrawn once it could discard or contradict later work.
      .addMatcher(isAnyOf(recordsLoaded, aircraftDeleted), (state) => {
        delete state.routeUndo;
      })
      .addMatcher(
        isAnyOf(
          recordsLoaded,
          importUndone,
          waypointSaved,
          waypointsDeleted,
          savedRouteStored,
        ),
        (state) => {
          delete state.latestImport;
        },
      );
  },
});

export const {
  storageInspected,
  autosaveFinished,
  calculationStarted,
  calculationFinished,
  resultProduced,
  importSummaryDismissed,
} = transientSlice.actions;
