import { useOverlay } from 'components/overlay/overlayContext';
import { usePresetReset } from 'hooks/aircraft/usePresetReset';
import { useStackNavigation } from 'hooks/common/useStackNavigation';
import { showOutcome } from 'services/toasts';
import {
  duplicateAircraft,
  removeAircraft,
} from 'store/actions/aircraftActions';
import { chooseAircraft } from 'store/actions/planActions';
import { useAppDispatch, useAppSelector } from 'store/typedHooks';
import type { AircraftProfile } from 'types/aircraftProfile';

interface AircraftModel {
  profiles: AircraftProfile[];
  selectedId?: string;
  openEditor: (aircraft?: AircraftProfile) => void;
  openMenu: (aircraft: AircraftProfile) => void;
}

export const useAircraftScreen = (): AircraftModel => {
  const dispatch = useAppDispatch();
  const navigation = useStackNavigation();
  const showOverlay = useOverlay();
  const confirmReset = usePresetReset();
  const selectedId = useAppSelector(({ route }) => route.aircraftId);

  const openEditor = (aircraft?: AircraftProfile): void =>
    navigation.navigate('AircraftEditor', { aircraftId: aircraft?.id });

  const confirmDeletion = (aircraft: AircraftProfile): void =>
    showOverlay({
      kind: 'question',
      title: `Delete ${aircraft.name}?`,
      message: aircraft.isPreset
        ? '“Restore presets” in Settings brings back its factory values.'
        : 'This cannot be undone. Past results keep their figures.',
      confirmLabel: 'Delete',
      onConfirm: async () =>
        showOutcome(
          await dispatch(removeAircraft(aircraft)),
          'Aircraft deleted',
        ),
    });

  return {
    profiles: useAppSelector(({ aircraft }) => aircraft),
    selectedId,
    openEditor,
    openMenu: (aircraft) =>
      showOverlay({
        kind: 'sheet',
        title: aircraft.name,
        items: [
          aircraft.id !== selectedId && {
            label: 'Use in plan',
            icon: 'navigate-outline',
            onPress: () => dispatch(chooseAircraft(aircraft.id)),
          },
          {
            label: 'Edit',
            icon: 'create-outline',
            onPress: () => openEditor(aircraft),
          },
          {
            label: 'Duplicate',
            icon: 'copy-outline',
            onPress: async () =>
              showOutcome(
                await dispatch(duplicateAircraft(aircraft)),
                'Aircraft duplicated',
              ),
          },
          aircraft.isPreset && {
            label: 'Reset to factory values',
            icon: 'refresh-outline',
            onPress: () => confirmReset(aircraft),
          },
          {
            label: 'Delete',
            icon: 'trash-outline',
            isDestructive: true,
            onPress: () => confirmDeletion(aircraft),
          },
        ],
      }),
  };
};
