import { useIsFocused } from '@react-navigation/native';
import { useReducer } from 'react';

import { useForegroundEffect } from 'hooks/common/useForegroundEffect';
import { useServices } from 'hooks/common/useServices';
import { getCalculationAccess } from 'store/calculationAccess';
import { useAppSelector } from 'store/typedHooks';
import type { CalculationAccess } from 'types/entitlement';

export const useCalculationAccess = (): CalculationAccess => {
  const { getCurrentDate } = useServices();
  const entitlement = useAppSelector((state) => state.entitlement);

  // Access depends on the clock, so it is read again on focus and on return to the foreground.
  const [, forceRender] = useReducer(
    (renderCount: number) => renderCount + 1,
    0,
  );
  useForegroundEffect(forceRender);
  useIsFocused();

  return getCalculationAccess(entitlement, getCurrentDate());
};
