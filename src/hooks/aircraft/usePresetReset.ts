import { useOverlay } from 'components/overlay/overlayContext';
import { showOutcome } from 'services/toasts';
import { resetPreset } from 'store/actions/aircraftActions';
import { useAppDispatch } from 'store/typedHooks';
import type { AircraftProfile } from 'types/aircraftProfile';

type ConfirmReset = (
  aircraft: AircraftProfile,
  onReset?: (aircraft: AircraftProfile) => void,
) => void;

export const usePresetReset = (): ConfirmReset => {
  const dispatch = useAppDispatch();
  const showOverlay = useOverlay();

  return (aircraft, onReset) =>
    showOverlay({
      kind: 'question',
      title: `Reset ${aircraft.name}?`,
      message: 'Your changes to its name, fuel unit and figures will be lost.',
      confirmLabel: 'Reset',
      onConfirm: async () => {
        const outcome = await dispatch(resetPreset(aircraft));
        showOutcome(outcome, 'Factory values restored');
        if (outcome.isOk) onReset?.(outcome.value);
      },
    });
};
