import type { ReactElement } from 'react';
import { View } from 'react-native';

import { defineStyles } from 'theme/paletteContext';

interface Props {
  /** From 0 to 1. */
  progress: number;
}

const ProgressBar = ({ progress }: Props): ReactElement => {
  const styles = useStyles();
  const percent = Math.round(progress * 100);
  return (
    <View
      accessible
      role='progressbar'
      aria-label='File read'
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
};

const useStyles = defineStyles((palette) => ({
  track: {
    alignSelf: 'stretch',
    overflow: 'hidden',
    borderRadius: 4,
    backgroundColor: palette.line,
  },
  fill: { height: 8, backgroundColor: palette.brand },
}));

export default ProgressBar;
