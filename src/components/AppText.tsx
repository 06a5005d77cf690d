import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import type { ColorName } from 'theme/colors';
import { usePalette } from 'theme/paletteContext';
import { TEXT_STYLES } from 'theme/tokens';

interface Props extends TextProps {
  variant?: keyof typeof TEXT_STYLES;
  color?: ColorName;
  isCentered?: boolean;
}

const AppText = ({
  variant = 'body',
  color,
  isCentered,
  style,
  ...textProps
}: Props): ReactElement => {
  const palette = usePalette();
  const defaultColor =
    variant === 'caption' || variant === 'label' ? 'secondary' : 'ink';
  return (
    <Text
      {...textProps}
      style={[
        styles.base,
        styles[variant],
        { color: palette[color ?? defaultColor] },
        isCentered && styles.centered,
        style,
      ]}
    />
  );
};

const styles = StyleSheet.create({
  ...TEXT_STYLES,
  base: { flexShrink: 1, minWidth: 0, fontVariant: ['tabular-nums'] },
  centered: { textAlign: 'center' },
});

export default AppText;
