import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from 'theme/tokens';

interface Props {
  children: ReactNode;
}

/** Lays buttons side by side, and stacks them when their labels do not fit. */
const ButtonGroup = ({ children }: Props): ReactElement => (
  <View style={styles.group}>
    {Children.map(
      children,
      (child) => child && <View style={styles.item}>{child}</View>,
    )}
  </View>
);

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  item: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
});

export default ButtonGroup;
