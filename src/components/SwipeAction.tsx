import { useState, type ReactElement, type ReactNode } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import AppText from 'components/AppText';
import type { ButtonAction } from 'components/Button';
import Icon from 'components/Icon';
import { defineStyles } from 'theme/paletteContext';

const ACTION_WIDTH = 84;

interface Props extends ButtonAction {
  /** While the action is revealed, the row should ignore presses: a tap only closes it. */
  renderRow: (isRevealed: boolean) => ReactNode;
}

/** Reveals a destructive action when its row is swiped to the left. */
const SwipeAction = ({ label, onPress, renderRow }: Props): ReactElement => {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const [isRevealed, setIsRevealed] = useState(false);

  return (
    <ReanimatedSwipeable
      overshootRight={false}
      onSwipeableOpenStartDrag={() => setIsRevealed(true)}
      onSwipeableWillOpen={() => setIsRevealed(true)}
      onSwipeableClose={() => setIsRevealed(false)}
      renderRightActions={(_progress, _translation, { close }) => (
        <View
          style={[
            styles.background,
            { width: ACTION_WIDTH * Math.max(1, fontScale) },
          ]}
        >
          {isRevealed && (
            <Pressable
              role='button'
              aria-label={label}
              onPress={() => {
                close();
                onPress();
              }}
              style={({ pressed }) => [
                styles.action,
                pressed && styles.pressed,
              ]}
            >
              <Icon name='trash-outline' color='onBrand' />
              <AppText variant='label' color='onBrand'>
                {label}
              </AppText>
            </Pressable>
          )}
        </View>
      )}
    >
      {renderRow(isRevealed)}
    </ReanimatedSwipeable>
  );
};

const useStyles = defineStyles((palette) => ({
  background: { backgroundColor: palette.critical },
  action: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  pressed: { opacity: 0.6 },
}));

export default SwipeAction;
