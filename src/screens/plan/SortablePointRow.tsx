import { memo, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import Icon from 'components/Icon';
import SwipeAction from 'components/SwipeAction';
import { getPointLabel, type SnapshotStatus } from 'flight/points';
import type { PointActions } from 'hooks/plan/usePointActions';
import PointTile from 'screens/plan/PointTile';
import { BOX_SHADOWS, RADII, SIZES, SPACE } from 'theme/tokens';
import type { RoutePoint, StopKind } from 'types/routePoint';

const STOP_LABELS: Record<StopKind, string> = {
  landing: 'landing',
  refuel: 'landing, refuel',
};

// Stops a browser from scrolling when the grip is dragged. React Native's types lack the property.
const NO_TOUCH_SCROLL = { touchAction: 'none' };

interface Props {
  point: RoutePoint;
  index: number;
  isLast: boolean;
  stop?: StopKind;
  status: SnapshotStatus;
  isLifted: boolean;
  actions: PointActions;
  onDragStart: () => void;
}

const SortablePointRow = ({
  point,
  index,
  isLast,
  stop,
  status,
  isLifted,
  actions,
  onDragStart,
}: Props): ReactElement => {
  const handleOpenMenu = (): void =>
    actions.openPointMenu(point, index, isLast);

  const grip = (
    <Pressable
      role='button'
      aria-label={`Reorder ${getPointLabel(point)}`}
      // A screen reader cannot drag, so its activation opens the menu with Move up and Move down.
      accessibilityActions={[{ name: 'activate' }]}
      onAccessibilityAction={handleOpenMenu}
      onAccessibilityTap={handleOpenMenu}
      tabIndex={-1}
      onPressIn={onDragStart}
      style={styles.grip}
    >
      <Icon name='reorder-three-outline' size={24} />
    </Pressable>
  );

  return (
    <View testID='route-point' style={[styles.row, isLifted && styles.lifted]}>
      <SwipeAction
        label='Remove'
        onPress={() => actions.removeRoutePoint(point)}
        renderRow={(isRevealed) => (
          <PointTile
            point={point}
            badgeText={String(index + 1)}
            roleLabel={stop && STOP_LABELS[stop]}
            status={status}
            isLifted={isLifted}
            grip={grip}
            onPress={() => {
              if (!isRevealed) handleOpenMenu();
            }}
            onUpdate={actions.updateSnapshot}
          />
        )}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    marginBottom: SPACE.md,
    borderRadius: RADII.control,
    overflow: 'hidden',
  },
  lifted: { boxShadow: BOX_SHADOWS.raised },
  grip: {
    width: SIZES.touchTarget,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    ...NO_TOUCH_SCROLL,
  },
});

export default memo(SortablePointRow);
