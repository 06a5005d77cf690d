import type { ReactElement } from 'react';

import EmptyNotice from 'components/EmptyNotice';
import { MIN_SEARCH_CHARACTERS } from 'constants/limits';
import type { PointPickerModel } from 'hooks/points/usePointPickerScreen';
import CatalogStatus from 'screens/common/CatalogStatus';

interface Props {
  picker: PointPickerModel;
  isAirportTab: boolean;
}

const NoMatches = ({ picker, isAirportTab }: Props): ReactElement => {
  const action = {
    label: 'Create waypoint',
    onPress: picker.openWaypointEditor,
  };
  if (!isAirportTab)
    return (
      <EmptyNotice
        icon='location-outline'
        title='No waypoints found'
        action={action}
      />
    );
  if (picker.isQueryTooShort) {
    return (
      <EmptyNotice
        icon='search-outline'
        title='Search airports'
        caption={`Type at least ${MIN_SEARCH_CHARACTERS} characters of a code, name or town.`}
      />
    );
  }
  if (!picker.airportMatches) return <CatalogStatus />;
  return (
    <EmptyNotice
      icon='search-outline'
      title='No airports found'
      caption={
        picker.waypoints.length > 0
          ? 'There is a match under My Waypoints.'
          : 'Check the spelling, or add the place yourself.'
      }
      action={action}
    />
  );
};

export default NoMatches;
