import { createAction, type ActionReducerMapBuilder } from '@reduxjs/toolkit';

import type { RecordName, StoredRecords } from 'types/storedRecords';

/** Records that are already in storage replace those in memory. */
export const recordsLoaded =
  createAction<Partial<StoredRecords>>('records/loaded');

export const addRecordsLoadedCase = <Name extends RecordName>(
  builder: ActionReducerMapBuilder<StoredRecords[Name]>,
  name: Name,
): void => {
  builder.addCase(
    recordsLoaded,
    (state, { payload }) => payload[name] ?? state,
  );
};
