import type { ReactElement } from 'react';

import AppText from 'components/AppText';
import Banner from 'components/Banner';
import Button from 'components/Button';
import Card from 'components/Card';
import EmptyNotice from 'components/EmptyNotice';
import ScrollBody from 'components/ScrollBody';
import WrapRow from 'components/WrapRow';
import { FREE_CALCULATION_LIMIT } from 'constants/limits';
import { usePaywallScreen } from 'hooks/paywall/usePaywallScreen';
import StackPage from 'screens/common/StackPage';
import type { CalculationAccess } from 'types/entitlement';
import type { StackScreenProps } from 'types/navigation';
import type { Product } from 'types/product';

const PURCHASE_LABELS: Record<Product['kind'], string> = {
  subscription: 'Subscribe',
  lifetime: 'Buy lifetime',
};

const describeAccess = (access: CalculationAccess): string => {
  if (access.kind === 'free')
    return `You have used ${FREE_CALCULATION_LIMIT - access.remainingCount} of your ${FREE_CALCULATION_LIMIT} free calculations.`;
  if (access.kind === 'expired') return 'Your subscription has expired.';
  return access.kind === 'unverified'
    ? 'Your subscription needs confirming with the store.'
    : '';
};

const PaywallScreen = ({
  navigation,
  route,
}: StackScreenProps<'Paywall'>): ReactElement => {
  const {
    access,
    hasStore,
    products,
    message,
    busyKey,
    reloadProducts,
    buyProduct,
    restoreFromStore,
  } = usePaywallScreen(route.params.hasPendingCalculation);
  const getButtonState = (
    key: string,
  ): { isBusy: boolean; isDisabled: boolean } => ({
    isBusy: busyKey === key,
    isDisabled: busyKey !== undefined && busyKey !== key,
  });

  return (
    <StackPage
      title='Unlock Legwork'
      footer={
        <>
          {message !== undefined && <Banner tone='caution' title={message} />}
          <Button
            label='Not now'
            variant='outlined'
            onPress={navigation.goBack}
          />
        </>
      }
    >
      <ScrollBody>
        <EmptyNotice
          icon='infinite-outline'
          title='Unlimited calculations'
          caption={`${describeAccess(access)} Your routes, waypoints and past results always stay open.`}
        />

        {products?.map((product) => (
          <Card key={product.id}>
            <WrapRow isSpread>
              <AppText role='heading' variant='heading'>
                {product.title}
              </AppText>
              <AppText variant='strong' color='brand'>
                {product.price}
              </AppText>
            </WrapRow>
            <AppText variant='caption'>{product.description}</AppText>
            <Button
              label={PURCHASE_LABELS[product.kind]}
              {...getButtonState(product.id)}
              onPress={() => buyProduct(product)}
            />
          </Card>
        ))}
        {hasStore && !products?.length && (
          <Button
            label={products ? 'Try again' : 'Loading prices'}
            isBusy={!products}
            onPress={reloadProducts}
          />
        )}
        {hasStore && (
          <Button
            label='Restore purchases'
            variant='plain'
            {...getButtonState('restore')}
            onPress={restoreFromStore}
          />
        )}
      </ScrollBody>
    </StackPage>
  );
};

export default PaywallScreen;
