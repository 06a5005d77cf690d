import type { ReactElement } from 'react';
import { View } from 'react-native';

import AppText from 'components/AppText';
import ItemGroup from 'components/ItemGroup';
import ListItem from 'components/ListItem';
import Tag from 'components/Tag';
import WrapRow from 'components/WrapRow';
import { getChartCode } from 'flight/points';
import { formatElevation, formatLocality } from 'formats/airportText';
import { formatPosition } from 'formats/coordinates/coordinateWriter';
import { formatDate, formatVariation } from 'formats/figures';
import type { AirportDetailsModel } from 'hooks/points/useAirportDetailsScreen';
import { getAirportTag } from 'screens/common/pointAppearance';
import { joinParts } from 'utils/text';

interface Props {
  details: AirportDetailsModel;
}

const AirportOverview = ({
  details: { airport, edition, variationDeg, dateFlags },
}: Props): ReactElement => {
  const codes = {
    ICAO: airport.icaoCode,
    IATA: airport.iataCode,
    GPS: airport.gpsCode,
    Local: airport.localCode,
  };
  const codeText = joinParts(
    ...Object.entries(codes).map(([label, code]) => code && `${label} ${code}`),
  );

  return (
    <>
      <View>
        <WrapRow>
          <AppText role='heading' variant='title'>
            {getChartCode(airport)}
          </AppText>
          <Tag {...getAirportTag(airport.type)} />
        </WrapRow>
        <AppText>{airport.name}</AppText>
        <AppText variant='caption'>{formatLocality(airport)}</AppText>
      </View>
      <ItemGroup
        title='Field'
        note={`Community data of ${formatDate(edition.date)}. It may contain errors.`}
      >
        <ListItem
          title='Codes'
          caption={codeText || `None in the data. Listed as ${airport.ident}.`}
        />
        <ListItem title='Position' value={formatPosition(airport)} />
        <ListItem title='Elevation' value={formatElevation(airport)} />
        <ListItem
          title='Variation'
          value={formatVariation(variationDeg)}
          caption={joinParts(
            variationDeg === undefined &&
              'None at a pole or in the magnetic blackout zone',
            dateFlags.includes('modelOutOfDate') &&
              'The magnetic model is out of date',
          )}
        />
      </ItemGroup>
    </>
  );
};

export default AirportOverview;
