import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import type { ButtonAction } from 'components/Button';
import Icon, { type IconName } from 'components/Icon';
import type { ColorName } from 'theme/colors';
import { defineStyles } from 'theme/paletteContext';
import { RADII, SIZES } from 'theme/tokens';

interface Props extends ButtonAction {
  icon: IconName;
  color?: ColorName;
  isRaised?: boolean;
}

const IconAction = ({
  icon,
  label,
  onPress,
  color = 'ink',
  isRaised = false,
}: Props): ReactElement => {
  const styles = useStyles();
  return (
    <Pressable
      role='button'
      aria-label={label}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.base,
        isRaised && styles.raised,
        pressed && styles.pressed,
      ]}
    >
      <Icon name={icon} size={22} color={color} />
    </Pressable>
  );
};

const useStyles = defineStyles((palette) => ({
  base: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
  },
  raised: { backgroundColor: palette.card },
  pressed: { backgroundColor: palette.line },
}));

export default IconAction;
