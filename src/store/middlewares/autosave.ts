import { createListenerMiddleware, type Middleware } from '@reduxjs/toolkit';

import { AUTOSAVED_RECORDS, flushAutosave } from 'store/actions/storageActions';
import type { RootState } from 'store/rootReducer';
import { recordsLoaded } from 'store/slices/recordEvents';
import type { AppDispatch } from 'store/thunkTypes';

export const createAutosaveListener = (): Middleware<
  object,
  RootState,
  AppDispatch
> => {
  const listener = createListenerMiddleware<RootState, AppDispatch>();
  listener.startListening({
    predicate: (action, state, previousState) =>
      !recordsLoaded.match(action) &&
      AUTOSAVED_RECORDS.some((name) => state[name] !== previousState[name]),
    effect: (_action, { dispatch }) => dispatch(flushAutosave()),
  });
  return listener.middleware;
};
