import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, {
  type ToastConfig,
  type ToastConfigParams,
} from 'react-native-toast-message';

import AppText from 'components/AppText';
import Icon from 'components/Icon';
import { defineStyles } from 'theme/paletteContext';
import { BOX_SHADOWS, RADII, SIZES, SPACE } from 'theme/tokens';

// Clears the tab bar and a screen's main button.
const BOTTOM_OFFSET = 164;

const ToastMessage = ({
  type,
  text1,
  isVisible,
}: ToastConfigParams<unknown>): ReactElement | null => {
  const styles = useStyles();
  if (!isVisible) return null;
  return (
    <View
      role='status'
      style={[styles.toast, type === 'error' && styles.error]}
    >
      <Icon
        name={type === 'error' ? 'alert-circle' : 'checkmark-circle'}
        color='card'
      />
      <AppText color='card'>{text1}</AppText>
    </View>
  );
};

const TOAST_CONFIG: ToastConfig = {
  success: (params) => <ToastMessage {...params} />,
  error: (params) => <ToastMessage {...params} />,
};

/** Toasts never take touches, so they cannot block the control beneath them. */
const ToastHost = (): ReactElement => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.layer}>
      <Toast
        config={TOAST_CONFIG}
        position='bottom'
        bottomOffset={insets.bottom + BOTTOM_OFFSET}
        swipeable={false}
      />
    </View>
  );
};

const useStyles = defineStyles((palette) => ({
  layer: {
    ...StyleSheet.absoluteFill,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    maxWidth: SIZES.maxContentWidth,
    marginHorizontal: SPACE.lg,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderRadius: RADII.control,
    backgroundColor: palette.ink,
    boxShadow: BOX_SHADOWS.raised,
    pointerEvents: 'none',
  },
  error: { backgroundColor: palette.critical },
}));

export default ToastHost;
