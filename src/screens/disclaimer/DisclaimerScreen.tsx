import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import AppText from 'components/AppText';
import Button from 'components/Button';
import ItemGroup from 'components/ItemGroup';
import ListItem from 'components/ListItem';
import PageFrame from 'components/PageFrame';
import ScrollBody from 'components/ScrollBody';
import { DISCLAIMER } from 'constants/legal';
import { useSettings } from 'hooks/common/useSettings';
import { useStackNavigation } from 'hooks/common/useStackNavigation';
import { SPACE } from 'theme/tokens';

const DisclaimerScreen = (): ReactElement => {
  const navigation = useStackNavigation();
  const { settings, changeSettings } = useSettings();

  const handleAccept = (): void => {
    if (settings.disclaimerAccepted) navigation.goBack();
    else changeSettings({ disclaimerAccepted: true });
  };

  return (
    <PageFrame
      title='Legwork'
      footer={<Button label='I understand' onPress={handleAccept} />}
    >
      <ScrollBody>
        <View style={styles.intro}>
          <Image
            aria-hidden
            source={require('../../../assets/splash-icon.png')}
            style={styles.logo}
          />
          <AppText role='heading' variant='title' isCentered>
            {DISCLAIMER.title}
          </AppText>
          <AppText color='secondary' isCentered>
            {DISCLAIMER.summary}
          </AppText>
        </View>
        <ItemGroup title='Disclaimer'>
          {DISCLAIMER.points.map((point) => (
            <ListItem key={point.title} {...point} />
          ))}
        </ItemGroup>
      </ScrollBody>
    </PageFrame>
  );
};

const styles = StyleSheet.create({
  intro: { gap: SPACE.sm, paddingVertical: SPACE.lg },
  logo: { alignSelf: 'center', width: 80, height: 80, marginBottom: SPACE.sm },
});

export default DisclaimerScreen;
