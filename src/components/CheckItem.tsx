import { Checkbox } from 'expo-checkbox';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import ListItem, { type ListItemProps } from 'components/ListItem';
import { usePalette } from 'theme/paletteContext';

// The row is the control. React Native's types lack `inert`, which keeps the box out of tab order.
const DECORATIVE_PROPS = { 'aria-hidden': true, inert: true };

interface Props extends Pick<ListItemProps, 'title' | 'caption' | 'tags'> {
  isChecked: boolean;
  onToggle: () => void;
}

const CheckItem = ({
  isChecked,
  onToggle,
  ...itemProps
}: Props): ReactElement => {
  const palette = usePalette();
  return (
    <ListItem
      {...itemProps}
      accessibility={{ role: 'checkbox', 'aria-checked': isChecked }}
      onPress={onToggle}
      leading={
        <View {...DECORATIVE_PROPS} style={styles.decoration}>
          <Checkbox
            value={isChecked}
            color={isChecked ? palette.checkbox : palette.secondary}
            style={styles.box}
          />
        </View>
      }
    />
  );
};

const styles = StyleSheet.create({
  decoration: { pointerEvents: 'none' },
  box: { width: 22, height: 22 },
});

export default CheckItem;
