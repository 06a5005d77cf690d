import {
  createAircraftDraft,
  validateAircraftDraft,
  type AircraftDraft,
} from 'formats/forms/aircraftDraft';
import { usePresetReset } from 'hooks/aircraft/usePresetReset';
import { useDraftEditor, type DraftEditor } from 'hooks/common/useDraftEditor';
import { useStackNavigation } from 'hooks/common/useStackNavigation';
import { showToast } from 'services/toasts';
import { saveAircraft } from 'store/actions/aircraftActions';
import { chooseAircraft } from 'store/actions/planActions';
import { useAppDispatch, useAppSelector } from 'store/typedHooks';
import { aircraftFieldsSchema } from 'types/aircraftProfile';
import type { StackParams } from 'types/navigation';

interface AircraftEditorModel extends DraftEditor<AircraftDraft> {
  /** Present for a preset. */
  resetToFactory?: () => void;
}

export const useAircraftEditorScreen = ({
  aircraftId,
  isForPlan,
}: StackParams['AircraftEditor']): AircraftEditorModel => {
  const dispatch = useAppDispatch();
  const navigation = useStackNavigation();
  const confirmReset = usePresetReset();
  const existing = useAppSelector(({ aircraft }) =>
    aircraft.find(({ id }) => id === aircraftId),
  );

  const editor = useDraftEditor({
    initialDraft: createAircraftDraft(existing),
    fieldOrder: Object.keys(aircraftFieldsSchema.shape),
    validateDraft: validateAircraftDraft,
    saveFields: (fields) => dispatch(saveAircraft(fields, existing)),
    onSaved: (aircraft) => {
      if (isForPlan) dispatch(chooseAircraft(aircraft.id));
      showToast('Aircraft saved');
      navigation.goBack();
    },
  });

  return {
    ...editor,
    resetToFactory: existing?.isPreset
      ? () =>
          confirmReset(existing, (aircraft) =>
            editor.patchDraft(createAircraftDraft(aircraft)),
          )
      : undefined,
  };
};
