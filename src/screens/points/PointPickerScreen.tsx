import { useState, type ReactElement } from 'react';

import AppText from 'components/AppText';
import CardList from 'components/CardList';
import QueryInput from 'components/form/QueryInput';
import ListItem from 'components/ListItem';
import SegmentPicker from 'components/SegmentPicker';
import { MAX_SEARCH_RESULTS } from 'constants/limits';
import { usePointPickerScreen } from 'hooks/points/usePointPickerScreen';
import { describeWaypoint } from 'screens/common/pointAppearance';
import StackPage from 'screens/common/StackPage';
import AirportMatch from 'screens/points/AirportMatch';
import NoMatches from 'screens/points/NoMatches';
import type { Airport } from 'types/airport';
import type { StackScreenProps } from 'types/navigation';
import type { Waypoint } from 'types/waypoint';

const POINT_SOURCES = ['Airports', 'My Waypoints'] as const;

const PointPickerScreen = ({
  route: {
    params: { target },
  },
}: StackScreenProps<'PointPicker'>): ReactElement => {
  const picker = usePointPickerScreen(target);
  const [tab, setTab] = useState<(typeof POINT_SOURCES)[number]>('Airports');
  const isAirportTab = tab === 'Airports';

  return (
    <StackPage
      title={target === 'alternate' ? 'Choose alternate' : 'Add point'}
    >
      <CardList<Airport | Waypoint>
        items={
          isAirportTab
            ? (picker.airportMatches?.airports ?? [])
            : picker.waypoints
        }
        getKey={({ id }) => String(id)}
        renderRow={(item) =>
          'type' in item ? (
            <AirportMatch
              airport={item}
              onPick={picker.pickAirport}
              onOpenDetails={picker.openDetails}
            />
          ) : (
            <ListItem
              {...describeWaypoint(item)}
              icon='location-outline'
              testID='search-result'
              onPress={() => picker.pickWaypoint(item)}
            />
          )
        }
        header={
          <>
            <QueryInput
              label='Search points'
              testID='point-search'
              isAutoFocused
              query={picker.query}
              onChange={picker.setQuery}
            />
            <SegmentPicker
              isTabList
              label='Source of points'
              options={POINT_SOURCES}
              value={tab}
              onChange={setTab}
            />
            {isAirportTab && picker.airportMatches?.isTruncated && (
              <AppText variant='caption'>
                Showing the first {MAX_SEARCH_RESULTS} matches. Type more to
                narrow them.
              </AppText>
            )}
          </>
        }
        empty={<NoMatches picker={picker} isAirportTab={isAirportTab} />}
      />
    </StackPage>
  );
};

export default PointPickerScreen;
