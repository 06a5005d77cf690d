import { configureStore, type Store } from '@reduxjs/toolkit';

import type { AppServices } from 'services/appServices';
import { createRecordRepository } from 'services/storage/recordRepository';
import { createAutosaveListener } from 'store/middlewares/autosave';
import { rootReducer, type RootState } from 'store/rootReducer';
import type { AppDispatch, ThunkServices } from 'store/thunkTypes';
import { createMutex } from 'utils/mutex';

export type AppStore = Store<RootState> & { dispatch: AppDispatch };

export const createAppStore = (services: AppServices): AppStore => {
  const extraArgument: ThunkServices = {
    ...services,
    repository: createRecordRepository(services.storage),
    runExclusive: createMutex(),
  };
  return configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      // Both checks walk the whole state on each action, which is slow with 5,000 waypoints.
      getDefaultMiddleware({
        thunk: { extraArgument },
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(createAutosaveListener()),
  });
};
