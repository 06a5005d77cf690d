import type { ReactElement } from 'react';

import AppText from 'components/AppText';
import Banner from 'components/Banner';
import LabeledInput from 'components/form/LabeledInput';
import ScrollBody from 'components/ScrollBody';
import SegmentPicker from 'components/SegmentPicker';
import { AXES, setCoordinateFormat } from 'formats/forms/waypointDraft';
import { useWaypointEditorScreen } from 'hooks/waypoints/useWaypointEditorScreen';
import StackPage from 'screens/common/StackPage';
import SubmitBar from 'screens/common/SubmitBar';
import CoordinateEntry from 'screens/waypoints/CoordinateEntry';
import type { StackScreenProps } from 'types/navigation';

const WaypointEditorScreen = ({
  route: { params },
}: StackScreenProps<'WaypointEditor'>): ReactElement => {
  const {
    draft,
    positionEcho,
    isSaving,
    saveError,
    patchDraft,
    transformDraft,
    getFieldStatus,
    submitDraft,
  } = useWaypointEditorScreen(params);

  return (
    <StackPage
      title={params.waypointId ? 'Edit waypoint' : 'New waypoint'}
      footer={
        <SubmitBar
          label='Save'
          error={saveError}
          isBusy={isSaving}
          onPress={submitDraft}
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
          label='Ident'
          placeholder='Optional'
          autoCapitalize='characters'
          value={draft.ident}
          onChangeText={(ident) => patchDraft({ ident })}
          {...getFieldStatus('ident')}
        />
        <SegmentPicker
          label='Coordinate format'
          options={['decimal', 'minutes']}
          optionLabels={{
            decimal: 'Decimal degrees',
            minutes: 'Degrees and minutes',
          }}
          value={draft.format}
          onChange={(format) =>
            transformDraft((current) => setCoordinateFormat(current, format))
          }
        />
        {AXES.map((axis) => (
          <CoordinateEntry
            key={axis}
            axis={axis}
            draft={draft}
            status={getFieldStatus(axis)}
            onTransform={transformDraft}
          />
        ))}
        {positionEcho ? (
          <Banner {...positionEcho} icon='locate-outline' />
        ) : (
          <AppText variant='caption'>
            Paste a pair of coordinates into either field to fill both.
          </AppText>
        )}
        <LabeledInput
          label='Notes'
          placeholder='Optional'
          multiline
          value={draft.notes}
          onChangeText={(notes) => patchDraft({ notes })}
          {...getFieldStatus('notes')}
        />
      </ScrollBody>
    </StackPage>
  );
};

export default WaypointEditorScreen;
