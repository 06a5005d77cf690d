import type { ReactElement } from 'react';

import Button from 'components/Button';
import EmptyNotice from 'components/EmptyNotice';
import ScrollBody from 'components/ScrollBody';
import { snapshotAirport } from 'flight/points';
import { useAirportCatalog } from 'hooks/common/useAirportCatalog';
import { useAirportDetailsScreen } from 'hooks/points/useAirportDetailsScreen';
import { usePointInsertion } from 'hooks/points/usePointInsertion';
import CatalogStatus from 'screens/common/CatalogStatus';
import StackPage from 'screens/common/StackPage';
import AirportOverview from 'screens/points/AirportOverview';
import DaylightGroup from 'screens/points/DaylightGroup';
import FacilityGroups from 'screens/points/FacilityGroups';
import type { StackScreenProps } from 'types/navigation';

const AirportDetailsScreen = ({
  route: {
    params: { ident, target },
  },
}: StackScreenProps<'AirportDetails'>): ReactElement => {
  const { catalog } = useAirportCatalog();
  const details = useAirportDetailsScreen(ident);
  const addToRoute = usePointInsertion(target);

  return (
    <StackPage
      title='Airport details'
      footer={
        details &&
        target !== undefined && (
          <Button
            label={target === 'alternate' ? 'Use as alternate' : 'Add to route'}
            onPress={() => addToRoute(snapshotAirport(details.airport))}
          />
        )
      }
    >
      <ScrollBody>
        {!catalog && <CatalogStatus />}
        {catalog && !details && (
          <EmptyNotice
            icon='help-circle-outline'
            title={`${ident} is not in this edition of the airport data`}
            caption='Your route keeps its position.'
          />
        )}
        {details && (
          <>
            <AirportOverview details={details} />
            <FacilityGroups
              facilities={details.airport}
              edition={details.edition}
            />
            <DaylightGroup
              daylight={details.daylight}
              isClockWrong={details.dateFlags.includes('clockBeforeEdition')}
            />
          </>
        )}
      </ScrollBody>
    </StackPage>
  );
};

export default AirportDetailsScreen;
