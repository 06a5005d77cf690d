import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from 'components/AppText';
import { TONE_COLORS } from 'theme/colors';
import { usePalette } from 'theme/paletteContext';
import { RADII, SPACE } from 'theme/tokens';
import type { Tone } from 'types/notice';

export interface TagProps {
  label: string;
  tone?: Tone;
}

const Tag = ({ label, tone = 'neutral' }: TagProps): ReactElement => {
  const palette = usePalette();
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <View style={[styles.pill, { backgroundColor: palette[background] }]}>
      <AppText variant='caption' color={foreground}>
        {label}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    paddingHorizontal: SPACE.sm,
    paddingVertical: 1,
    borderRadius: RADII.control,
  },
});

export default Tag;
