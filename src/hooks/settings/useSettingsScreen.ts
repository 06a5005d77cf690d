import { PRESET_PROFILES } from 'constants/presets';
import { useExclusiveTask } from 'hooks/common/useExclusiveTask';
import { useServices } from 'hooks/common/useServices';
import { useSharing } from 'hooks/common/useSharing';
import { BILLING_MESSAGES } from 'hooks/paywall/billingMessages';
import { useCalculationAccess } from 'hooks/paywall/useCalculationAccess';
import { useAircraftChooser } from 'hooks/plan/useAircraftChooser';
import { showOutcome, showToast } from 'services/toasts';
import {
  restorePresets,
  setDefaultAircraft,
} from 'store/actions/aircraftActions';
import { createBackupFile } from 'store/actions/backupActions';
import { restorePurchases } from 'store/actions/billingActions';
import { isUnlimited } from 'store/calculationAccess';
import { useAppDispatch, useAppSelector } from 'store/typedHooks';
import type { AircraftProfile } from 'types/aircraftProfile';
import type { AirportEdition } from 'types/airport';
import type { CalculationAccess } from 'types/entitlement';
import { omitById } from 'utils/collections';
import { formatCount } from 'utils/text';

interface SettingsModel {
  edition: AirportEdition;
  defaultAircraft?: AircraftProfile;
  access: CalculationAccess;
  isUnlocked: boolean;
  freeCalcsUsed: number;
  isRestoringPurchases: boolean;
  isBackingUp: boolean;
  chooseDefaultAircraft: () => void;
  restoreFromStore: () => void;
  restoreMissingPresets: () => void;
  shareBackup: () => void;
}

export const useSettingsScreen = (): SettingsModel => {
  const dispatch = useAppDispatch();
  const { airports } = useServices();
  const access = useCalculationAccess();
  const showAircraftChooser = useAircraftChooser();
  const billingTask = useExclusiveTask();
  const sharingTask = useSharing();
  const profiles = useAppSelector(({ aircraft }) => aircraft);
  const defaultAircraft = useAppSelector(({ aircraft, settings }) =>
    aircraft.find(({ id }) => id === settings.defaultAircraftId),
  );

  return {
    edition: airports.edition,
    defaultAircraft,
    access,
    isUnlocked: isUnlimited(access),
    freeCalcsUsed: useAppSelector(
      ({ entitlement }) => entitlement.freeCalcsUsed,
    ),
    isRestoringPurchases: billingTask.busyKey !== undefined,
    isBackingUp: sharingTask.busyKey !== undefined,
    chooseDefaultAircraft: () =>
      showAircraftChooser({
        title: 'Default aircraft',
        selectedId: defaultAircraft?.id,
        lastItem: {
          label: 'None',
          icon: 'remove-circle-outline',
          isSelected: !defaultAircraft,
          onPress: () => dispatch(setDefaultAircraft(undefined)),
        },
        onChoose: (aircraftId) => dispatch(setDefaultAircraft(aircraftId)),
      }),
    restoreFromStore: () =>
      billingTask.runTask('restore', async () => {
        const outcome = await dispatch(restorePurchases());
        showToast(
          BILLING_MESSAGES[outcome],
          outcome === 'unlocked' ? 'success' : 'error',
        );
      }),
    restoreMissingPresets: async () => {
      const missingCount = omitById(PRESET_PROFILES, profiles).length;
      if (missingCount === 0) showToast('No presets are missing');
      else
        showOutcome(
          await dispatch(restorePresets()),
          `${formatCount(missingCount, 'preset')} restored`,
        );
    },
    shareBackup: () =>
      sharingTask.runShare('backup', async (sharing) => {
        const { file, omittedLabels } = dispatch(createBackupFile());
        await sharing.shareFile(file);
        if (omittedLabels.length > 0)
          showToast(
            `This backup lacks what could not be read: ${omittedLabels.join(', ')}.`,
            'error',
          );
      }),
  };
};
