import { RECORD_LABELS } from 'constants/records';
import { createBaseName } from 'formats/fileName';
import { writeBackup, type BackupRecords } from 'formats/records/backup';
import type { OutgoingFile } from 'services/sharing';
import { recordsLoaded } from 'store/slices/recordEvents';
import { storageInspected } from 'store/slices/transientSlice';
import type { AppThunk, WriteThunk } from 'store/thunkTypes';

interface BackupFile {
  file: OutgoingFile;
  /** The labels of records that could not be read, and so are not in the file. */
  omittedLabels: string[];
}

export const createBackupFile =
  (): AppThunk<BackupFile> =>
  (_dispatch, getState, { getCurrentDate }) => {
    const date = getCurrentDate();
    return {
      file: {
        baseName: createBaseName('backup', date),
        extension: 'json',
        content: writeBackup(getState(), date),
      },
      omittedLabels: getState()
        .transient.readProblems.filter(
          ({ recordName, fault }) =>
            fault !== 'corrupt' && recordName !== 'entitlement',
        )
        .map(({ recordName }) => RECORD_LABELS[recordName]),
    };
  };

export const restoreBackup =
  (backupRecords: BackupRecords): WriteThunk =>
  (dispatch, getState, { repository, runExclusive }) =>
    runExclusive(async () => {
      const { settings, transient } = getState();
      const records = {
        ...backupRecords,
        settings: {
          ...backupRecords.settings,
          disclaimerAccepted: settings.disclaimerAccepted,
        },
      };
      const outcome = await repository.writeRecords(records);
      if (outcome.isOk) {
        dispatch(recordsLoaded(records));
        dispatch(
          storageInspected(
            transient.readProblems.filter(
              ({ recordName }) => !(recordName in records),
            ),
          ),
        );
      }
      return outcome;
    });
