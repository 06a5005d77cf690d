import type {
  ThunkAction,
  ThunkDispatch,
  UnknownAction,
} from '@reduxjs/toolkit';

import type { AppServices } from 'services/appServices';
import type { RecordRepository } from 'services/storage/recordRepository';
import type { RootState } from 'store/rootReducer';
import type { RunExclusive } from 'utils/mutex';
import type { Outcome } from 'utils/outcome';

export interface ThunkServices extends AppServices {
  repository: RecordRepository;
  /** Held for every repository call. */
  runExclusive: RunExclusive;
}

export type AppDispatch = ThunkDispatch<
  RootState,
  ThunkServices,
  UnknownAction
>;

export type AppThunk<T = void> = ThunkAction<
  T,
  RootState,
  ThunkServices,
  UnknownAction
>;

/** A thunk that resolves once its change is in storage, or has been refused. */
export type WriteThunk = AppThunk<Promise<Outcome>>;
