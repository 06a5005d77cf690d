import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

interface Props {
  children: ReactNode;
  /** Pushes the children to both ends. */
  isSpread?: boolean;
}

/** A row whose children move to further lines when text is long or large. */
const WrapRow = ({ children, isSpread = false }: Props): ReactElement => (
  <View style={[styles.row, isSpread && styles.spread]}>{children}</View>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    rowGap: 2,
    maxWidth: '100%',
  },
  spread: { justifyContent: 'space-between' },
});

export default WrapRow;
