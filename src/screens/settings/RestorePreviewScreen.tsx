import type { ReactElement } from 'react';

import Banner from 'components/Banner';
import EmptyNotice from 'components/EmptyNotice';
import ItemGroup from 'components/ItemGroup';
import ListItem from 'components/ListItem';
import ScrollBody from 'components/ScrollBody';
import Spinner from 'components/Spinner';
import { formatDateTime } from 'formats/figures';
import { useFilePicker } from 'hooks/common/useFilePicker';
import { useRestorePreviewScreen } from 'hooks/settings/useRestorePreviewScreen';
import StackPage from 'screens/common/StackPage';
import SubmitBar from 'screens/common/SubmitBar';
import type { StackScreenProps } from 'types/navigation';

const RestorePreviewScreen = ({
  route,
}: StackScreenProps<'RestorePreview'>): ReactElement => {
  const { preview, isRestoring, restoreError, applyBackup } =
    useRestorePreviewScreen(route.params.file);
  const pickBackupFile = useFilePicker('RestorePreview');

  return (
    <StackPage
      title='Restore from backup'
      footer={
        preview?.isOk && (
          <SubmitBar
            label='Restore'
            variant='destructive'
            error={restoreError}
            isBusy={isRestoring}
            onPress={() => applyBackup(preview.value)}
          />
        )
      }
    >
      <ScrollBody>
        {!preview && (
          <EmptyNotice icon='document-text-outline' title='Checking the backup'>
            <Spinner />
          </EmptyNotice>
        )}
        {preview?.isOk === false && (
          <EmptyNotice
            icon='alert-circle-outline'
            tone='critical'
            title='Could not read this backup'
            caption={`${preview.error} Nothing was changed.`}
            action={{ label: 'Choose another file', onPress: pickBackupFile }}
          />
        )}
        {preview?.isOk && (
          <>
            <Banner
              tone='caution'
              title='Restoring replaces what is on this device'
              detail='Purchases and free calculations are not affected.'
            />
            <ItemGroup
              title={`Backup of ${formatDateTime(preview.value.createdAt)}`}
            >
              {preview.value.changes.map(({ label, summary, removal }) => (
                <ListItem
                  key={label}
                  title={label}
                  subtitle={summary}
                  caption={removal}
                  isDestructive={removal !== undefined}
                />
              ))}
            </ItemGroup>
          </>
        )}
      </ScrollBody>
    </StackPage>
  );
};

export default RestorePreviewScreen;
