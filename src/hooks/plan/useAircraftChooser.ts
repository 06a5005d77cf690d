import { useOverlay, type SheetItem } from 'components/overlay/overlayContext';
import { PRESET_VARIANTS } from 'constants/presets';
import { formatAircraftName, formatPerformance } from 'formats/aircraftText';
import { useAppSelector } from 'store/typedHooks';
import { joinParts } from 'utils/text';

interface ChooserOptions {
  title: string;
  selectedId?: string;
  lastItem: SheetItem;
  onChoose: (aircraftId: string) => void;
}

/** Returns a function that opens a menu of all aircraft. */
export const useAircraftChooser = (): ((options: ChooserOptions) => void) => {
  const showOverlay = useOverlay();
  const profiles = useAppSelector(({ aircraft }) => aircraft);

  return ({ title, selectedId, lastItem, onChoose }) => {
    const items = profiles.map((aircraft): SheetItem => ({
      label: formatAircraftName(aircraft),
      caption: joinParts(
        PRESET_VARIANTS.get(aircraft.presetKey),
        formatPerformance(aircraft),
      ),
      icon: 'airplane-outline',
      isSelected: aircraft.id === selectedId,
      onPress: () => onChoose(aircraft.id),
    }));
    showOverlay({ kind: 'sheet', title, items: [...items, lastItem] });
  };
};
