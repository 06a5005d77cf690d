import type { ReactElement } from 'react';

import Card from 'components/Card';
import Divider from 'components/Divider';
import Icon from 'components/Icon';
import ListItem from 'components/ListItem';
import { formatAircraftName, formatPerformance } from 'formats/aircraftText';
import type { AircraftProfile } from 'types/aircraftProfile';

interface Props {
  aircraft?: AircraftProfile;
  fuelOnBoardText?: string;
  onChooseAircraft: () => void;
  onEditFuel: () => void;
}

const AircraftSelector = ({
  aircraft,
  fuelOnBoardText,
  onChooseAircraft,
  onEditFuel,
}: Props): ReactElement => (
  <Card isFlush>
    <ListItem
      icon='airplane'
      title={aircraft ? formatAircraftName(aircraft) : 'Choose an aircraft'}
      caption={
        aircraft ? formatPerformance(aircraft) : 'Needed for time and fuel'
      }
      trailing={<Icon name='chevron-down' />}
      onPress={onChooseAircraft}
    />
    {fuelOnBoardText !== undefined && (
      <>
        <Divider isInset />
        <ListItem
          icon='water-outline'
          title='Fuel on board'
          value={fuelOnBoardText}
          onPress={onEditFuel}
        />
      </>
    )}
  </Card>
);

export default AircraftSelector;
