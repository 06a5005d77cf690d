import type { ReactElement } from 'react';

import EmptyNotice from 'components/EmptyNotice';
import ScrollBody from 'components/ScrollBody';
import { useFilePicker } from 'hooks/common/useFilePicker';
import { useImportReading } from 'hooks/import/useImportReading';
import StackPage from 'screens/common/StackPage';
import ImportChecklist from 'screens/import/ImportChecklist';
import ProgressBar from 'screens/import/ProgressBar';
import type { StackScreenProps } from 'types/navigation';

const ImportPreviewScreen = ({
  navigation,
  route: {
    params: { file },
  },
}: StackScreenProps<'ImportPreview'>): ReactElement => {
  const { progress, reading } = useImportReading(file);
  const pickImportFile = useFilePicker('ImportPreview');
  if (reading?.document)
    return (
      <ImportChecklist
        fileName={file.name}
        document={reading.document}
        onPickAnother={pickImportFile}
      />
    );

  return (
    <StackPage title='Import preview'>
      <ScrollBody>
        {reading ? (
          <EmptyNotice
            icon='alert-circle-outline'
            tone='critical'
            title={reading.rejection.title}
            caption={reading.rejection.reason}
            action={{ label: 'Choose another file', onPress: pickImportFile }}
          />
        ) : (
          <EmptyNotice
            icon='document-text-outline'
            title='Reading the file'
            caption={file.name}
            action={{ label: 'Cancel', onPress: navigation.goBack }}
          >
            <ProgressBar progress={progress} />
          </EmptyNotice>
        )}
      </ScrollBody>
    </StackPage>
  );
};

export default ImportPreviewScreen;
