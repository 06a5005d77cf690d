import { useEffect, useEffectEvent, useState } from 'react';

import { useExclusiveTask } from 'hooks/common/useExclusiveTask';
import { useServices } from 'hooks/common/useServices';
import { useStackNavigation } from 'hooks/common/useStackNavigation';
import { BILLING_MESSAGES } from 'hooks/paywall/billingMessages';
import { useCalculationAccess } from 'hooks/paywall/useCalculationAccess';
import { useCalculation } from 'hooks/plan/useCalculation';
import { showToast } from 'services/toasts';
import {
  purchaseProduct,
  restorePurchases,
  type BillingOutcome,
} from 'store/actions/billingActions';
import { isUnlimited } from 'store/calculationAccess';
import type { AppThunk } from 'store/thunkTypes';
import { useAppDispatch } from 'store/typedHooks';
import type { CalculationAccess } from 'types/entitlement';
import type { Product } from 'types/product';

interface PaywallModel {
  access: CalculationAccess;
  hasStore: boolean;
  /** Absent while loading; empty when the store gave none. */
  products?: Product[];
  message?: string;
  /** A product's id, or `restore`. */
  busyKey?: string;
  reloadProducts: () => void;
  buyProduct: (product: Product) => void;
  restoreFromStore: () => void;
}

export const usePaywallScreen = (
  hasPendingCalculation: boolean,
): PaywallModel => {
  const dispatch = useAppDispatch();
  const navigation = useStackNavigation();
  const { billing } = useServices();
  const access = useCalculationAccess();
  const calculatePlan = useCalculation();
  const { busyKey, runTask } = useExclusiveTask();
  const [products, setProducts] = useState<Product[] | undefined>(
    billing ? undefined : [],
  );
  const [outcome, setOutcome] = useState<BillingOutcome | undefined>(
    billing ? undefined : 'unavailable',
  );

  useEffect(() => {
    if (products) return;
    billing?.getProducts().then(setProducts, () => {
      setProducts([]);
      setOutcome('offline');
    });
  }, [billing, products]);

  // Runs only while this screen is open, so nothing is calculated after "Not now".
  const handleUnlock = useEffectEvent(() => {
    if (!navigation.isFocused()) return;
    showToast(BILLING_MESSAGES.unlocked);
    navigation.goBack();
    if (hasPendingCalculation) void calculatePlan();
  });
  const isUnlocked = isUnlimited(access);
  useEffect(() => {
    if (isUnlocked) handleUnlock();
  }, [isUnlocked]);

  const runRequest = (
    key: string,
    request: AppThunk<Promise<BillingOutcome>>,
  ): Promise<void> =>
    runTask(key, async () => {
      setOutcome(undefined);
      setOutcome(await dispatch(request));
    });

  return {
    access,
    hasStore: billing !== undefined,
    products,
    message: outcome && BILLING_MESSAGES[outcome],
    busyKey,
    reloadProducts: () => {
      setOutcome(undefined);
      setProducts(undefined);
    },
    buyProduct: (product) => runRequest(product.id, purchaseProduct(product)),
    restoreFromStore: () => runRequest('restore', restorePurchases()),
  };
};
