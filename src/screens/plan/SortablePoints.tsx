import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';

import { getSnapshotStatus, getStop } from 'flight/points';
import type { PointActions } from 'hooks/plan/usePointActions';
import SortablePointRow from 'screens/plan/SortablePointRow';
import { SPACE } from 'theme/tokens';
import type { RoutePoint } from 'types/routePoint';
import type { Waypoint } from 'types/waypoint';

// Larger than the system's touch slop, so that scrolling and swiping start first.
const DRAG_ACTIVATION_DISTANCE = 20;

interface Props {
  points: RoutePoint[];
  waypointsById: ReadonlyMap<string, Waypoint>;
  actions: PointActions;
  header: ReactElement;
  footer: ReactElement;
}

/** The only user of draggable-flatlist, which relies on an API that Expo SDK 58 removes. */
const SortablePoints = ({
  points,
  waypointsById,
  actions,
  header,
  footer,
}: Props): ReactElement => (
  <DraggableFlatList
    data={points}
    extraData={waypointsById}
    keyExtractor={({ id }) => id}
    renderItem={({ item, drag, isActive }) => {
      const index = points.indexOf(item);
      return (
        <SortablePointRow
          point={item}
          index={index}
          isLast={index === points.length - 1}
          stop={getStop(points, index)}
          status={getSnapshotStatus(item, waypointsById)}
          isLifted={isActive}
          actions={actions}
          onDragStart={drag}
        />
      );
    }}
    onDragEnd={({ from, to }) => actions.reorderPoint(from, to)}
    activationDistance={DRAG_ACTIVATION_DISTANCE}
    ListHeaderComponent={header}
    ListHeaderComponentStyle={styles.header}
    ListFooterComponent={footer}
    ListFooterComponentStyle={styles.footer}
    containerStyle={styles.list}
    style={styles.list}
    contentContainerStyle={styles.content}
  />
);

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
  header: { gap: SPACE.sm },
  footer: { gap: SPACE.md },
});

export default SortablePoints;
