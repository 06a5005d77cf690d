import type { ReactElement } from 'react';

import Banner from 'components/Banner';
import Button from 'components/Button';
import { useStorageNotices } from 'hooks/common/useStorageNotices';

const StorageNotices = (): ReactElement[] =>
  useStorageNotices().map(({ action, ...notice }) => (
    <Banner key={notice.title} {...notice}>
      {action && <Button {...action} variant='plain' />}
    </Banner>
  ));

export default StorageNotices;
