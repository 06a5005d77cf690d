import { useExclusiveTask } from 'hooks/common/useExclusiveTask';
import { useServices } from 'hooks/common/useServices';
import type { SharingService } from 'services/sharing';
import { showToast } from 'services/toasts';

interface SharingAccess {
  busyKey?: string;
  runShare: (
    key: string,
    task: (sharing: SharingService) => Promise<void>,
  ) => Promise<void>;
}

/** Runs one share at a time, as Android requires, and reports a failure. */
export const useSharing = (): SharingAccess => {
  const { sharing } = useServices();
  const { busyKey, runTask } = useExclusiveTask();
  return {
    busyKey,
    runShare: (key, task) =>
      runTask(key, () => task(sharing)).catch(() =>
        showToast(
          'Could not share the file. Check that this device has free space.',
          'error',
        ),
      ),
  };
};
