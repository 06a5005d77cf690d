import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { useEffect } from 'react';
import { useColorScheme } from 'react-native';

import { useForegroundEffect } from 'hooks/common/useForegroundEffect';
import { showToast } from 'services/toasts';
import { verifyEntitlement } from 'store/actions/billingActions';
import { loadRecords } from 'store/actions/storageActions';
import { useAppDispatch, useAppSelector } from 'store/typedHooks';

export const useStartup = (): { isReady: boolean; isDark: boolean } => {
  const dispatch = useAppDispatch();
  const hasReadStorage = useAppSelector(
    ({ transient }) => transient.hasReadStorage,
  );
  const appearance = useAppSelector(({ settings }) => settings.appearance);
  const systemAppearance = useColorScheme();
  const [hasLoadedFonts, fontError] = useFonts(Ionicons.font);

  useEffect(() => {
    void dispatch(loadRecords()).then(() => dispatch(verifyEntitlement()));
  }, [dispatch]);

  // The banner for this error may be scrolled away or on another screen.
  const autosaveError = useAppSelector(
    ({ transient }) => transient.autosaveError,
  );
  useEffect(() => {
    if (autosaveError) showToast(autosaveError, 'error');
  }, [autosaveError]);

  useForegroundEffect(() => {
    if (hasReadStorage) void dispatch(verifyEntitlement());
  });

  return {
    isReady: hasReadStorage && (hasLoadedFonts || fontError !== null),
    isDark:
      (appearance === 'system' ? systemAppearance : appearance) === 'dark',
  };
};
