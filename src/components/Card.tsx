import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { defineStyles } from 'theme/paletteContext';
import { BOX_SHADOWS, RADII, SPACE } from 'theme/tokens';

interface Props {
  children: ReactNode;
  /** For rows that bring their own padding. */
  isFlush?: boolean;
  style?: StyleProp<ViewStyle>;
}

const Card = ({ children, isFlush = false, style }: Props): ReactElement => {
  const styles = useStyles();
  return (
    <View style={[styles.card, isFlush ? styles.flush : styles.padded, style]}>
      {children}
    </View>
  );
};

const useStyles = defineStyles((palette) => ({
  card: {
    backgroundColor: palette.card,
    borderRadius: RADII.card,
    boxShadow: BOX_SHADOWS.resting,
  },
  flush: { overflow: 'hidden' },
  padded: { padding: SPACE.lg, gap: SPACE.sm },
}));

export default Card;
