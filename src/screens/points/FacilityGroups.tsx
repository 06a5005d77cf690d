import type { ReactElement } from 'react';

import ItemGroup from 'components/ItemGroup';
import ListItem from 'components/ListItem';
import { formatFrequency, formatRunway } from 'formats/airportText';
import type { AirportEdition, AirportFacilities } from 'types/airport';

interface Props {
  facilities: AirportFacilities;
  edition: AirportEdition;
}

const FacilityGroups = ({
  facilities: { runways, frequencies },
  edition,
}: Props): ReactElement => (
  <>
    <ItemGroup
      title='Runways'
      note={
        edition.source === 'package'
          ? 'This edition does not say which runways are closed.'
          : undefined
      }
    >
      {runways.length === 0 && <ListItem title='No runways in the data' />}
      {runways.map((runway, index) => (
        <ListItem
          key={index}
          title={runway.designator ?? 'Designator not in the data'}
          caption={formatRunway(runway)}
          tags={runway.isClosed ? [{ label: 'closed', tone: 'critical' }] : []}
        />
      ))}
    </ItemGroup>
    <ItemGroup title='Frequencies, MHz'>
      {frequencies.length === 0 && (
        <ListItem title='No frequencies in the data' />
      )}
      {frequencies.map((frequency, index) => (
        <ListItem
          key={index}
          title={frequency.type}
          caption={frequency.description}
          value={formatFrequency(frequency)}
        />
      ))}
    </ItemGroup>
  </>
);

export default FacilityGroups;
