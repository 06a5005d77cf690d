import { useRoute } from '@react-navigation/native';

import { useExclusiveTask } from 'hooks/common/useExclusiveTask';
import { useServices } from 'hooks/common/useServices';
import { useStackNavigation } from 'hooks/common/useStackNavigation';
import { showToast } from 'services/toasts';

/** Returns a function that picks a file and opens it in `screenName`. */
export const useFilePicker = (
  screenName: 'ImportPreview' | 'RestorePreview',
): (() => Promise<void>) => {
  const { files } = useServices();
  const navigation = useStackNavigation();
  const route = useRoute();
  const { runTask } = useExclusiveTask();

  return () =>
    runTask('pick', async () => {
      const file = await files.pickFile();
      if (!file) return;
      if (route.name === screenName) navigation.replace(screenName, { file });
      else navigation.navigate(screenName, { file });
    }).catch(() =>
      showToast(
        'Could not open the file. Save a copy on this device and try again.',
        'error',
      ),
    );
};
