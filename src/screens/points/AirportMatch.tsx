import { memo, type ReactElement } from 'react';

import IconAction from 'components/IconAction';
import ListItem from 'components/ListItem';
import { getChartCode } from 'flight/points';
import { formatLocality } from 'formats/airportText';
import { AIRPORT_ICONS, getAirportTag } from 'screens/common/pointAppearance';
import type { Airport } from 'types/airport';
import { joinParts } from 'utils/text';

interface Props {
  airport: Airport;
  onPick: (airport: Airport) => void;
  onOpenDetails: (airport: Airport) => void;
}

const AirportMatch = ({
  airport,
  onPick,
  onOpenDetails,
}: Props): ReactElement => {
  const code = getChartCode(airport);
  return (
    <ListItem
      testID='search-result'
      icon={AIRPORT_ICONS[airport.type]}
      title={code}
      tags={[getAirportTag(airport.type)]}
      subtitle={airport.name}
      caption={joinParts(formatLocality(airport), airport.iataCode)}
      action={
        <IconAction
          icon='information-circle-outline'
          color='secondary'
          label={`Details of ${code}`}
          onPress={() => onOpenDetails(airport)}
        />
      }
      onPress={() => onPick(airport)}
    />
  );
};

export default memo(AirportMatch);
