import { useOverlay } from 'components/overlay/overlayContext';
import { showOutcome } from 'services/toasts';
import { clearHistory } from 'store/actions/calculationActions';
import { useAppDispatch, useAppSelector } from 'store/typedHooks';
import type { CalculationResult } from 'types/calculationResult';

export const useHistoryScreen = (): {
  results: CalculationResult[];
  confirmClear: () => void;
} => {
  const dispatch = useAppDispatch();
  const showOverlay = useOverlay();
  return {
    results: useAppSelector(({ history }) => history),
    confirmClear: () =>
      showOverlay({
        kind: 'question',
        title: 'Clear history?',
        message: 'Every past result will be deleted. Saved routes stay.',
        confirmLabel: 'Clear history',
        onConfirm: async () => showOutcome(await dispatch(clearHistory())),
      }),
  };
};
