import type { ButtonAction } from 'components/Button';
import { RECORD_LABELS } from 'constants/records';
import { showOutcome } from 'services/toasts';
import {
  acceptSalvagedRecords,
  flushAutosave,
  loadRecords,
} from 'store/actions/storageActions';
import { useAppDispatch, useAppSelector } from 'store/typedHooks';
import type { Notice } from 'types/notice';
import type { ReadFault } from 'types/storedRecords';

interface StorageNotice extends Notice {
  action?: ButtonAction;
}

export const useStorageNotices = (): StorageNotice[] => {
  const dispatch = useAppDispatch();
  const readProblems = useAppSelector(
    ({ transient }) => transient.readProblems,
  );
  const autosaveError = useAppSelector(
    ({ transient }) => transient.autosaveError,
  );

  const explanations: {
    fault: ReadFault;
    detail: string;
    action?: ButtonAction;
  }[] = [
    {
      fault: 'corrupt',
      detail:
        'What was still valid is shown, and the damaged copy is kept on this device. Check what is missing, or restore a backup.',
      action: {
        label: 'Dismiss',
        onPress: async () =>
          showOutcome(await dispatch(acceptSalvagedRecords())),
      },
    },
    {
      fault: 'readFailed',
      detail:
        'Nothing has been overwritten. Changes there cannot be saved until it is read.',
      action: { label: 'Read again', onPress: () => dispatch(loadRecords()) },
    },
    {
      fault: 'newerVersion',
      detail:
        'A newer version of Legwork stored it. Nothing has been overwritten. Update the app to open it.',
    },
  ];

  const notices = explanations.flatMap(
    ({ fault, detail, action }): StorageNotice[] => {
      const labels = readProblems
        .filter((problem) => problem.fault === fault)
        .map(({ recordName }) => RECORD_LABELS[recordName]);
      return labels.length > 0
        ? [
            {
              tone: 'critical',
              title: `Could not read your ${labels.join(', ')}`,
              detail,
              action,
            },
          ]
        : [];
    },
  );
  if (autosaveError) {
    notices.push({
      tone: 'critical',
      title: 'Your latest changes are not saved',
      detail: autosaveError,
      action: { label: 'Save again', onPress: () => dispatch(flushAutosave()) },
    });
  }
  return notices;
};
