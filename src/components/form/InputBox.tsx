import { useState, type ReactElement, type ReactNode } from 'react';
import {
  TextInput,
  useWindowDimensions,
  View,
  type TextInputProps,
} from 'react-native';

import AppText from 'components/AppText';
import Icon, { type IconName } from 'components/Icon';
import { defineStyles, usePalette } from 'theme/paletteContext';
import { RADII, SIZES, SPACE, TEXT_STYLES } from 'theme/tokens';

const MULTILINE_HEIGHT = 88;

export interface InputBoxProps extends TextInputProps {
  /** The accessible name. */
  label: string;
  icon?: IconName;
  unit?: string;
  action?: ReactNode;
  isInvalid?: boolean;
}

const InputBox = ({
  label,
  icon,
  unit,
  action,
  isInvalid = false,
  onFocus,
  onBlur,
  ...inputProps
}: InputBoxProps): ReactElement => {
  const styles = useStyles();
  const palette = usePalette();
  const { fontScale } = useWindowDimensions();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View
      style={[
        styles.box,
        isFocused && styles.focused,
        isInvalid && styles.invalid,
      ]}
    >
      {icon && (
        <View style={styles.icon}>
          <Icon name={icon} />
        </View>
      )}
      <TextInput
        aria-label={label}
        autoCorrect={false}
        placeholderTextColor={palette.secondary}
        {...inputProps}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          inputProps.multiline && [
            styles.multiline,
            { minHeight: MULTILINE_HEIGHT * fontScale },
          ],
        ]}
      />
      {unit !== undefined && (
        <AppText variant='label' style={styles.unit}>
          {unit}
        </AppText>
      )}
      {action}
    </View>
  );
};

const useStyles = defineStyles((palette) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: palette.line,
    borderRadius: RADII.control,
    backgroundColor: palette.card,
  },
  focused: { borderColor: palette.brand },
  invalid: { borderColor: palette.critical },
  icon: { paddingLeft: SPACE.md },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZES.control,
    paddingHorizontal: SPACE.md,
    color: palette.ink,
    fontSize: TEXT_STYLES.body.fontSize,
    fontWeight: TEXT_STYLES.body.fontWeight,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {
    paddingVertical: SPACE.md,
    textAlignVertical: 'top',
  },
  unit: { flexShrink: 0, paddingRight: SPACE.md },
}));

export default InputBox;
