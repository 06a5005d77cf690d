import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import FieldFrame, { type FieldStatus } from 'components/form/FieldFrame';
import InputBox from 'components/form/InputBox';
import SegmentPicker from 'components/SegmentPicker';
import { AXIS_LABELS, HEMISPHERES } from 'formats/coordinates/hemispheres';
import {
  setHemisphere,
  type CoordinateFormat,
  type CoordinatePart,
} from 'formats/forms/coordinateDraft';
import {
  editCoordinate,
  finishCoordinate,
  type WaypointDraft,
} from 'formats/forms/waypointDraft';
import { SPACE } from 'theme/tokens';
import type { Axis } from 'types/position';

const INPUTS: Record<
  CoordinateFormat,
  {
    part: CoordinatePart;
    labelSuffix: string;
    unit: string;
    minWidth: number;
  }[]
> = {
  decimal: [{ part: 'degreesText', labelSuffix: '', unit: '°', minWidth: 130 }],
  minutes: [
    { part: 'degreesText', labelSuffix: ' degrees', unit: '°', minWidth: 74 },
    { part: 'minutesText', labelSuffix: ' minutes', unit: '′', minWidth: 102 },
  ],
};

interface Props {
  axis: Axis;
  draft: WaypointDraft;
  status: FieldStatus;
  onTransform: (transform: (draft: WaypointDraft) => WaypointDraft) => void;
}

const CoordinateEntry = ({
  axis,
  draft,
  status,
  onTransform,
}: Props): ReactElement => {
  const { fontScale } = useWindowDimensions();
  return (
    <FieldFrame
      label={AXIS_LABELS[axis]}
      {...status}
      renderInputs={(onFocus) => (
        <View style={styles.row}>
          <SegmentPicker
            label={axis === 'lat' ? 'North or south' : 'East or west'}
            options={HEMISPHERES[axis]}
            value={draft[axis].hemisphere}
            onChange={(hemisphere) =>
              onTransform((current) => ({
                ...current,
                [axis]: setHemisphere(current[axis], axis, hemisphere),
              }))
            }
          />
          {INPUTS[draft.format].map(({ part, labelSuffix, unit, minWidth }) => (
            <View
              key={part}
              style={[styles.input, { flexBasis: minWidth * fontScale }]}
            >
              <InputBox
                label={AXIS_LABELS[axis] + labelSuffix}
                unit={unit}
                inputMode='decimal'
                value={draft[axis][part]}
                isInvalid={status.error !== undefined}
                onFocus={onFocus}
                onBlur={() =>
                  onTransform((current) => finishCoordinate(current, axis))
                }
                onChangeText={(text) =>
                  onTransform((current) =>
                    editCoordinate(current, axis, part, text),
                  )
                }
              />
            </View>
          ))}
        </View>
      )}
    />
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACE.sm,
  },
  input: { flexGrow: 1, flexShrink: 1 },
});

export default CoordinateEntry;
