import type { ReactElement } from 'react';

import AppText from 'components/AppText';
import Banner from 'components/Banner';
import Button from 'components/Button';
import { useCalculateBar } from 'hooks/plan/useCalculateBar';

interface Props {
  isDisabled: boolean;
}

const CalculateBar = ({ isDisabled }: Props): ReactElement => {
  const {
    counterText,
    subscriptionWarning,
    undoMessage,
    isCalculating,
    calculatePlan,
    undoEdit,
  } = useCalculateBar();
  return (
    <>
      {undoMessage !== undefined && (
        <Banner tone='info' icon='arrow-undo-outline' title={undoMessage}>
          <Button label='Undo' variant='plain' onPress={undoEdit} />
        </Banner>
      )}
      <Button
        label='Calculate'
        isDisabled={isDisabled}
        isBusy={isCalculating}
        onPress={calculatePlan}
      />
      {subscriptionWarning !== undefined && (
        <AppText variant='caption' color='ink' isCentered>
          {subscriptionWarning}
        </AppText>
      )}
      {counterText !== undefined && (
        <AppText variant='caption' isCentered>
          {counterText}
        </AppText>
      )}
    </>
  );
};

export default CalculateBar;
