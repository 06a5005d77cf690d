import { useEffect, useState } from 'react';

import {
  checkBackupSize,
  readBackup,
  type Backup,
} from 'formats/records/backup';
import {
  listBackupChanges,
  type BackupChange,
} from 'formats/records/backupChanges';
import { useExclusiveTask } from 'hooks/common/useExclusiveTask';
import { useServices } from 'hooks/common/useServices';
import { useStackNavigation } from 'hooks/common/useStackNavigation';
import { showToast } from 'services/toasts';
import { restoreBackup } from 'store/actions/backupActions';
import { useAppStore } from 'store/typedHooks';
import type { PickedFile } from 'types/pickedFile';
import { createFailure, createSuccess, type Outcome } from 'utils/outcome';

type Preview = Outcome<Backup & { changes: BackupChange[] }>;

interface RestorePreviewModel {
  /** Absent while the file is read. */
  preview?: Preview;
  isRestoring: boolean;
  restoreError?: string;
  applyBackup: (backup: Backup) => void;
}

export const useRestorePreviewScreen = (
  file: PickedFile,
): RestorePreviewModel => {
  const { files } = useServices();
  const store = useAppStore();
  const navigation = useStackNavigation();
  const { busyKey, runTask } = useExclusiveTask();
  const [preview, setPreview] = useState<Preview>();
  const [restoreError, setRestoreError] = useState<string>();

  useEffect(() => {
    const readPreview = async (): Promise<Preview> => {
      const size = checkBackupSize(file.sizeBytes);
      const backup = size.isOk ? readBackup(await files.readBytes(file)) : size;
      return backup.isOk
        ? createSuccess({
            ...backup.value,
            changes: listBackupChanges(store.getState(), backup.value.records),
          })
        : backup;
    };
    readPreview().then(setPreview, () =>
      setPreview(createFailure('This device could not open it.')),
    );
  }, [file, files, store]);

  return {
    preview,
    isRestoring: busyKey !== undefined,
    restoreError,
    applyBackup: ({ records }) =>
      runTask('restore', async () => {
        const outcome = await store.dispatch(restoreBackup(records));
        if (!outcome.isOk) {
          setRestoreError(`${outcome.error} Nothing was changed.`);
          return;
        }
        showToast('Backup restored');
        if (navigation.isFocused()) navigation.goBack();
      }),
  };
};
