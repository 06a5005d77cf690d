import type { ReactElement } from 'react';

import Banner from 'components/Banner';
import Button from 'components/Button';
import IconAction from 'components/IconAction';
import { useImportSummary } from 'hooks/import/useImportSummary';

const ImportSummary = (): ReactElement | null => {
  const summary = useImportSummary();
  if (!summary) return null;
  return (
    <Banner {...summary.notice}>
      <Button label='Undo' variant='plain' onPress={summary.undoLatestImport} />
      <IconAction
        icon='close'
        color='secondary'
        label='Dismiss'
        onPress={summary.dismissSummary}
      />
    </Banner>
  );
};

export default ImportSummary;
