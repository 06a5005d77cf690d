import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { defineStyles } from 'theme/paletteContext';
import { SPACE } from 'theme/tokens';

interface Props {
  isInset?: boolean;
}

const Divider = ({ isInset = false }: Props): ReactElement => {
  const styles = useStyles();
  return <View style={[styles.line, isInset && styles.inset]} />;
};

const useStyles = defineStyles((palette) => ({
  line: { height: StyleSheet.hairlineWidth, backgroundColor: palette.line },
  inset: { marginHorizontal: SPACE.lg },
}));

export default Divider;
