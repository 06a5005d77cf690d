import type { ReactElement } from 'react';

import Button from 'components/Button';
import CardList from 'components/CardList';
import LabeledInput from 'components/form/LabeledInput';
import { useTypeRouteScreen } from 'hooks/routes/useTypeRouteScreen';
import CatalogStatus from 'screens/common/CatalogStatus';
import StackPage from 'screens/common/StackPage';
import ResolvedToken from 'screens/routes/ResolvedToken';

const TypeRouteScreen = (): ReactElement => {
  const {
    text,
    tokens,
    error,
    isReady,
    changeText,
    chooseMeaning,
    applyRoute,
  } = useTypeRouteScreen();
  return (
    <StackPage
      title='Type route'
      footer={
        <Button label='Use route' isDisabled={!isReady} onPress={applyRoute} />
      }
    >
      <CardList
        items={tokens}
        getKey={({ key }) => key}
        renderRow={(token) => (
          <ResolvedToken token={token} onChooseMeaning={chooseMeaning} />
        )}
        header={
          <LabeledInput
            label='Route'
            testID='route-text'
            placeholder='KPAO KSNS 3530N12030W KSBP'
            hint='Airport codes, your own idents and ICAO coordinates, split by spaces, commas or DCT.'
            autoFocus
            multiline
            autoCapitalize='characters'
            value={text}
            error={error}
            onChangeText={changeText}
          />
        }
        empty={isReady ? undefined : <CatalogStatus />}
      />
    </StackPage>
  );
};

export default TypeRouteScreen;
