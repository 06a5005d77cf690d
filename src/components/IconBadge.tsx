import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import Icon, { type IconName } from 'components/Icon';
import { TONE_COLORS } from 'theme/colors';
import { usePalette } from 'theme/paletteContext';
import { RADII } from 'theme/tokens';
import type { Tone } from 'types/notice';

// A translucent tint shows on both the page and a card.
const TINT_ALPHA_HEX = '1A';

interface Props {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

const IconBadge = ({ icon, tone = 'info', size = 38 }: Props): ReactElement => {
  const palette = usePalette();
  const { foreground } = TONE_COLORS[tone];
  return (
    <View
      style={[
        styles.circle,
        {
          width: size,
          height: size,
          backgroundColor: palette[foreground] + TINT_ALPHA_HEX,
        },
      ]}
    >
      <Icon name={icon} size={size / 2} color={foreground} />
    </View>
  );
};

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
  },
});

export default IconBadge;
