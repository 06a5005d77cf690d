import { FREE_CALCULATION_LIMIT } from 'constants/limits';
import { useStackNavigation } from 'hooks/common/useStackNavigation';
import { useCalculationAccess } from 'hooks/paywall/useCalculationAccess';
import { useCalculation } from 'hooks/plan/useCalculation';
import { undoRouteEdit } from 'store/actions/planActions';
import { isUnlimited } from 'store/calculationAccess';
import { useAppDispatch, useAppSelector } from 'store/typedHooks';
import type { CalculationAccess } from 'types/entitlement';
import { formatCount } from 'utils/text';

interface CalculateBarModel {
  /** Absent while calculations are unlimited. */
  counterText?: string;
  subscriptionWarning?: string;
  undoMessage?: string;
  isCalculating: boolean;
  calculatePlan: () => void;
  undoEdit: () => void;
}

const describeCounter = (access: CalculationAccess): string | undefined => {
  if (isUnlimited(access)) return undefined;
  return `${access.kind === 'free' ? access.remainingCount : 0} of ${FREE_CALCULATION_LIMIT} free calculations left`;
};

const describeSubscription = (
  access: CalculationAccess,
): string | undefined => {
  if (access.kind === 'expired') return 'Your subscription has expired.';
  if (access.kind === 'unverified')
    return 'Go online to confirm your subscription.';
  if (access.kind === 'subscribed' && access.verificationDueInDays) {
    return `Go online within ${formatCount(access.verificationDueInDays, 'day')} to confirm your subscription.`;
  }
  return undefined;
};

export const useCalculateBar = (): CalculateBarModel => {
  const dispatch = useAppDispatch();
  const navigation = useStackNavigation();
  const access = useCalculationAccess();
  const calculatePlan = useCalculation();

  return {
    counterText: describeCounter(access),
    subscriptionWarning: describeSubscription(access),
    undoMessage: useAppSelector(
      ({ transient }) => transient.routeUndo?.message,
    ),
    isCalculating: useAppSelector(({ transient }) => transient.isCalculating),
    // The second tap of a double tap can arrive while Results slides in.
    calculatePlan: () => {
      if (navigation.isFocused()) void calculatePlan();
    },
    undoEdit: () => dispatch(undoRouteEdit()),
  };
};
