import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from 'components/AppText';
import { TONE_ICONS } from 'components/Banner';
import Icon from 'components/Icon';
import { TONE_COLORS } from 'theme/colors';
import { SPACE } from 'theme/tokens';
import type { Notice } from 'types/notice';

const NoticeLine = ({ tone, title }: Notice): ReactElement => (
  <View style={styles.line}>
    <Icon
      name={TONE_ICONS[tone]}
      size={15}
      color={TONE_COLORS[tone].foreground}
    />
    <AppText variant='caption' color={TONE_COLORS[tone].foreground}>
      {title}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: SPACE.xs },
});

export default NoticeLine;
