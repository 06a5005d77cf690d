import type { ReactElement } from 'react';

import EmptyNotice from 'components/EmptyNotice';
import Spinner from 'components/Spinner';
import { useAirportCatalog } from 'hooks/common/useAirportCatalog';

/** Shown instead of content that needs the airport catalog before it is available. */
const CatalogStatus = (): ReactElement => {
  const { retryLoad } = useAirportCatalog();
  return retryLoad ? (
    <EmptyNotice
      icon='alert-circle-outline'
      tone='critical'
      title='Could not load the airports'
      action={{ label: 'Try again', onPress: retryLoad }}
    />
  ) : (
    <EmptyNotice icon='airplane-outline' title='Loading airports'>
      <Spinner />
    </EmptyNotice>
  );
};

export default CatalogStatus;
