import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import AppText from 'components/AppText';
import { defineStyles } from 'theme/paletteContext';
import { BOX_SHADOWS, RADII, SIZES, SPACE } from 'theme/tokens';

const TRACK_PADDING = 3;

interface Props<T extends string> {
  /** The accessible name of the group. */
  label: string;
  options: readonly T[];
  /** Text for the options that are not shown as their value. */
  optionLabels?: Partial<Record<T, string>>;
  value: T;
  isTabList?: boolean;
  onChange: (value: T) => void;
}

const SegmentPicker = <T extends string>({
  label,
  options,
  optionLabels,
  value,
  isTabList = false,
  onChange,
}: Props<T>): ReactElement => {
  const styles = useStyles();
  return (
    <View
      role={isTabList ? 'tablist' : 'radiogroup'}
      aria-label={label}
      style={styles.track}
    >
      {options.map((option) => {
        const isSelected = option === value;
        return (
          <Pressable
            key={option}
            role={isTabList ? 'tab' : 'radio'}
            aria-selected={isTabList ? isSelected : undefined}
            aria-checked={isTabList ? undefined : isSelected}
            onPress={() => onChange(option)}
            style={({ pressed }) => [
              styles.segment,
              isSelected && styles.selected,
              pressed && styles.pressed,
            ]}
          >
            <AppText
              variant='label'
              color={isSelected ? 'ink' : 'secondary'}
              isCentered
            >
              {optionLabels?.[option] ?? option}
            </AppText>
          </Pressable>
        );
      })}
    </View>
  );
};

const useStyles = defineStyles((palette) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    maxWidth: '100%',
    padding: TRACK_PADDING,
    borderRadius: RADII.control,
    backgroundColor: palette.track,
  },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    minWidth: SIZES.touchTarget,
    maxWidth: '100%',
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACE.sm,
    borderRadius: RADII.control - TRACK_PADDING,
  },
  selected: { backgroundColor: palette.thumb, boxShadow: BOX_SHADOWS.resting },
  pressed: { opacity: 0.6 },
}));

export default SegmentPicker;
