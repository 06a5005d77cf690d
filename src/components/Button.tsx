import type { ReactElement } from 'react';
import { Pressable, type StyleProp, type ViewStyle } from 'react-native';

import AppText from 'components/AppText';
import Icon, { type IconName } from 'components/Icon';
import Spinner from 'components/Spinner';
import type { ColorName } from 'theme/colors';
import { defineStyles } from 'theme/paletteContext';
import { RADII, SIZES, SPACE } from 'theme/tokens';

const LABEL_COLORS = {
  filled: 'onBrand',
  outlined: 'brand',
  plain: 'brand',
  destructive: 'onBrand',
} satisfies Record<string, ColorName>;

export interface ButtonAction {
  label: string;
  onPress: () => void;
}

interface Props extends ButtonAction {
  variant?: keyof typeof LABEL_COLORS;
  icon?: IconName;
  isDisabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

const Button = ({
  label,
  onPress,
  variant = 'filled',
  icon,
  isDisabled = false,
  isBusy = false,
  style,
}: Props): ReactElement => {
  const styles = useStyles();
  const color = isDisabled ? 'secondary' : LABEL_COLORS[variant];
  const pressedStyle =
    variant === 'filled' ? styles.filledPressed : styles.pressed;

  return (
    <Pressable
      role='button'
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.base,
        styles[variant],
        isDisabled && variant !== 'plain' && styles.disabled,
        pressed && pressedStyle,
        style,
      ]}
    >
      {isBusy ? (
        <Spinner color={color} />
      ) : (
        <>
          {icon && <Icon name={icon} size={18} color={color} />}
          <AppText variant='action' color={color} isCentered>
            {label}
          </AppText>
        </>
      )}
    </Pressable>
  );
};

const useStyles = defineStyles((palette) => ({
  base: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    minHeight: SIZES.control,
    minWidth: SIZES.touchTarget,
    maxWidth: '100%',
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderRadius: RADII.control,
  },
  filled: { backgroundColor: palette.brand },
  outlined: {
    backgroundColor: palette.card,
    borderWidth: 1,
    borderColor: palette.line,
  },
  plain: { minHeight: SIZES.touchTarget, paddingHorizontal: SPACE.sm },
  destructive: { backgroundColor: palette.critical },
  disabled: { backgroundColor: palette.track },
  filledPressed: { backgroundColor: palette.brandPressed },
  pressed: { opacity: 0.6 },
}));

export default Button;
