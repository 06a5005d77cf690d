import { useStackNavigation } from 'hooks/common/useStackNavigation';
import { showToast } from 'services/toasts';
import {
  archiveResult,
  runCalculation,
} from 'store/actions/calculationActions';
import { useAppDispatch } from 'store/typedHooks';

/** Returns a function that calculates the plan and opens Results, or else the Paywall. */
export const useCalculation = (): (() => Promise<void>) => {
  const dispatch = useAppDispatch();
  const navigation = useStackNavigation();

  return async () => {
    const outcome = await dispatch(runCalculation());
    if (outcome.status === 'paymentRequired')
      navigation.navigate('Paywall', { hasPendingCalculation: true });
    if (outcome.status === 'countNotStored') showToast(outcome.error, 'error');
    if (outcome.status !== 'calculated') return;

    navigation.navigate('Results', { resultId: outcome.result.id });
    const archived = await dispatch(archiveResult(outcome.result));
    if (!archived.isOk)
      showToast(`This result is not in History. ${archived.error}`, 'error');
  };
};
