import { memo, type ReactElement } from 'react';

import CheckItem from 'components/CheckItem';
import ListItem from 'components/ListItem';
import SwipeAction from 'components/SwipeAction';
import { describeWaypoint } from 'screens/common/pointAppearance';
import type { Waypoint } from 'types/waypoint';

interface Props {
  waypoint: Waypoint;
  /** Present in selection mode. */
  isChecked?: boolean;
  onToggle: (waypoint: Waypoint) => void;
  onEdit: (waypoint: Waypoint) => void;
  onDelete: (waypoints: Waypoint[]) => void;
}

const LibraryEntry = ({
  waypoint,
  isChecked,
  onToggle,
  onEdit,
  onDelete,
}: Props): ReactElement => {
  const description = describeWaypoint(waypoint);
  if (isChecked !== undefined)
    return (
      <CheckItem
        {...description}
        isChecked={isChecked}
        onToggle={() => onToggle(waypoint)}
      />
    );
  return (
    <SwipeAction
      label='Delete'
      onPress={() => onDelete([waypoint])}
      renderRow={(isRevealed) => (
        <ListItem
          {...description}
          icon='location-outline'
          onPress={() => {
            if (!isRevealed) onEdit(waypoint);
          }}
        />
      )}
    />
  );
};

export default memo(LibraryEntry);
