import type { ReactElement } from 'react';

import Button from 'components/Button';
import FieldFrame from 'components/form/FieldFrame';
import LabeledInput from 'components/form/LabeledInput';
import ScrollBody from 'components/ScrollBody';
import SegmentPicker from 'components/SegmentPicker';
import {
  setFuelUnit,
  type AircraftNumberField,
} from 'formats/forms/aircraftDraft';
import { useAircraftEditorScreen } from 'hooks/aircraft/useAircraftEditorScreen';
import StackPage from 'screens/common/StackPage';
import SubmitBar from 'screens/common/SubmitBar';
import { fuelUnitSchema, type FuelUnit } from 'types/aircraftProfile';
import type { StackScreenProps } from 'types/navigation';

interface NumberInput {
  field: AircraftNumberField;
  label: string;
  unit: string;
  placeholder?: string;
  hint?: string;
}

const listFuelInputs = (fuelUnit: FuelUnit): NumberInput[] => [
  { field: 'fuelBurnPerHour', label: 'Fuel burn', unit: `${fuelUnit}/h` },
  {
    field: 'taxiFuel',
    label: 'Taxi fuel',
    unit: fuelUnit,
    hint: 'Start, taxi and run-up, for each departure.',
  },
  {
    field: 'climbFuel',
    label: 'Climb allowance',
    unit: fuelUnit,
    placeholder: 'Optional',
    hint: 'Extra fuel over cruise, for each take-off.',
  },
  { field: 'reserveMin', label: 'Reserve', unit: 'min' },
  {
    field: 'usableFuel',
    label: 'Usable fuel',
    unit: fuelUnit,
    placeholder: 'Optional',
    hint: 'Results warn when a flight needs more.',
  },
];

const AircraftEditorScreen = ({
  route: { params },
}: StackScreenProps<'AircraftEditor'>): ReactElement => {
  const editor = useAircraftEditorScreen(params);
  const { draft, patchDraft, getFieldStatus } = editor;

  const renderNumberInput = ({ field, ...text }: NumberInput): ReactElement => (
    <LabeledInput
      key={field}
      {...text}
      inputMode='decimal'
      value={draft[field].text}
      onChangeText={(value) => patchDraft({ [field]: { text: value } })}
      {...getFieldStatus(field)}
    />
  );

  return (
    <StackPage
      title={params.aircraftId ? 'Edit aircraft' : 'New aircraft'}
      footer={
        <SubmitBar
          label='Save'
          error={editor.saveError}
          isBusy={editor.isSaving}
          onPress={editor.submitDraft}
        />
      }
    >
      <ScrollBody>
        <LabeledInput
          label='Name'
          autoCapitalize='words'
          value={draft.name}
          onChangeText={(name) => patchDraft({ name })}
          {...getFieldStatus('name')}
        />
        <LabeledInput
          label='Registration'
          placeholder='Optional'
          autoCapitalize='characters'
          value={draft.registration}
          onChangeText={(registration) => patchDraft({ registration })}
          {...getFieldStatus('registration')}
        />
        {renderNumberInput({
          field: 'cruiseTasKt',
          label: 'Cruise TAS',
          unit: 'kt',
        })}
        <FieldFrame
          label='Fuel unit'
          hint='Changing it converts the figures below. 1 USG is 3.785 L, or 6.0 LB of avgas.'
          renderInputs={() => (
            <SegmentPicker
              label='Fuel unit'
              options={fuelUnitSchema.options}
              value={draft.fuelUnit}
              onChange={(fuelUnit) =>
                editor.transformDraft((current) =>
                  setFuelUnit(current, fuelUnit),
                )
              }
            />
          )}
        />
        {listFuelInputs(draft.fuelUnit).map(renderNumberInput)}
        {editor.resetToFactory && (
          <Button
            label='Reset to factory values'
            icon='refresh-outline'
            variant='outlined'
            onPress={editor.resetToFactory}
          />
        )}
      </ScrollBody>
    </StackPage>
  );
};

export default AircraftEditorScreen;
