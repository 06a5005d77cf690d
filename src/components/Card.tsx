import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { defineStyles } from 'theme/paletteContext';
import { BOX_SHADOWS, RADII, SPACE } from 'theme/tokens';

interface Props {
  children: ReactNode;
  /** For rows that bring their own padding. */
  isFlush?: boolean;
  /** A border instead of a shadow, which an image capture can distort. */
  isOutlined?: boolean;
  style?: StyleProp<ViewStyle>;
}

const Card = ({
  children,
  isFlush = false,
  isOutlined = false,
  style,
}: Props): ReactElement => {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.card,
        isOutlined ? styles.outlined : styles.raised,
        isFlush ? styles.flush : styles.padded,
        style,
      ]}
    >
      {children}
    </View>
  );
};

const useStyles = defineStyles((palette) => ({
  card: {
    backgroundColor: palette.card,
    borderRadius: RADII.card,
  },
  raised: { boxShadow: BOX_SHADOWS.resting },
  outlined: { borderWidth: 1, borderColor: palette.line },
  flush: { overflow: 'hidden' },
  padded: { padding: SPACE.lg, gap: SPACE.sm },
}));

export default Card;
