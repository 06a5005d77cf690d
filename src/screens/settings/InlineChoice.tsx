import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from 'components/AppText';
import SegmentPicker from 'components/SegmentPicker';
import WrapRow from 'components/WrapRow';
import { SPACE } from 'theme/tokens';

const InlineChoice = <T extends string>(
  props: ComponentProps<typeof SegmentPicker<T>>,
): ReactElement => (
  <View style={styles.row}>
    <WrapRow isSpread>
      <AppText>{props.label}</AppText>
      <SegmentPicker {...props} />
    </WrapRow>
  </View>
);

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm },
});

export default InlineChoice;
