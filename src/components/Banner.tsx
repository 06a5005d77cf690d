import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from 'components/AppText';
import Icon, { type IconName } from 'components/Icon';
import WrapRow from 'components/WrapRow';
import { TONE_COLORS } from 'theme/colors';
import { usePalette } from 'theme/paletteContext';
import { RADII, SPACE } from 'theme/tokens';
import type { Notice, Tone } from 'types/notice';

export const TONE_ICONS: Record<Tone, IconName> = {
  neutral: 'information-circle-outline',
  info: 'information-circle-outline',
  good: 'checkmark-circle-outline',
  caution: 'warning-outline',
  critical: 'alert-circle',
};

interface Props extends Notice {
  icon?: IconName;
  /** Buttons, shown beside the text or below it. */
  children?: ReactNode;
}

const Banner = ({
  tone,
  title,
  detail,
  icon = TONE_ICONS[tone],
  children,
}: Props): ReactElement => {
  const palette = usePalette();
  const { foreground, background } = TONE_COLORS[tone];
  const isWarning = tone === 'critical' || tone === 'caution';
  return (
    <View
      role={isWarning ? 'alert' : undefined}
      aria-live='polite'
      style={[
        styles.banner,
        {
          backgroundColor: palette[background],
          borderColor: palette[isWarning ? foreground : 'line'],
        },
      ]}
    >
      <View style={styles.text}>
        <Icon name={icon} color={foreground} />
      </View>
      <View style={styles.content}>
        <WrapRow isSpread>
          <View style={styles.text}>
            <AppText variant='action' color={isWarning ? foreground : 'ink'}>
              {title}
            </AppText>
            {detail !== undefined && (
              <AppText
                variant='figure'
                color={isWarning ? foreground : 'secondary'}
              >
                {detail}
              </AppText>
            )}
          </View>
          {children !== undefined && <WrapRow>{children}</WrapRow>}
        </WrapRow>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    borderWidth: 1,
    borderRadius: RADII.control,
  },
  content: { flex: 1 },
  text: { maxWidth: '100%', paddingVertical: SPACE.md },
});

export default Banner;
