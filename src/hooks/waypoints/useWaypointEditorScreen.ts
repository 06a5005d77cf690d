import { snapshotWaypoint } from 'flight/points';
import { formatLocality, formatOffset } from 'formats/airportText';
import { parsePosition } from 'formats/coordinates/coordinateReader';
import { formatDecimalPosition } from 'formats/coordinates/coordinateWriter';
import {
  createWaypointDraft,
  previewPosition,
  validateWaypointDraft,
  type WaypointDraft,
} from 'formats/forms/waypointDraft';
import { useAirportCatalog } from 'hooks/common/useAirportCatalog';
import { useDraftEditor, type DraftEditor } from 'hooks/common/useDraftEditor';
import { useStackNavigation } from 'hooks/common/useStackNavigation';
import { usePointInsertion } from 'hooks/points/usePointInsertion';
import { showToast } from 'services/toasts';
import { saveToLibrary } from 'store/actions/waypointActions';
import { useAppDispatch, useAppSelector } from 'store/typedHooks';
import type { Airport } from 'types/airport';
import type { StackParams } from 'types/navigation';
import type { Notice } from 'types/notice';
import type { Position } from 'types/position';
import type { DistanceUnit } from 'types/settings';
import type { WaypointFields } from 'types/waypoint';
import { joinParts } from 'utils/text';

interface WaypointEditorModel extends DraftEditor<WaypointDraft> {
  /** Restates a valid position, so that a wrong sign is obvious. */
  positionEcho?: Notice;
}

/** Text carried over from the picker is a position if it reads as one, and else a name. */
const interpretInitialText = (text: string): Partial<WaypointFields> => {
  const position = parsePosition(text);
  return position.isOk ? position.value : { name: text };
};

const describePosition = (
  position: Position,
  nearest: Airport | undefined,
  unit: DistanceUnit,
): Notice => ({
  tone: 'info',
  title: formatDecimalPosition(position),
  detail:
    nearest &&
    joinParts(
      formatOffset(nearest, position, unit),
      nearest.name,
      nearest.type === 'closed' && 'closed',
      formatLocality(nearest),
    ),
});

export const useWaypointEditorScreen = ({
  waypointId,
  initialText = '',
  target,
}: StackParams['WaypointEditor']): WaypointEditorModel => {
  const dispatch = useAppDispatch();
  const navigation = useStackNavigation();
  const { catalog } = useAirportCatalog();
  const addToRoute = usePointInsertion(target);
  const existing = useAppSelector(({ waypoints }) =>
    waypoints.find(({ id }) => id === waypointId),
  );
  const distanceUnit = useAppSelector(({ settings }) => settings.distanceUnit);

  const editor = useDraftEditor({
    initialDraft: createWaypointDraft(
      existing ?? interpretInitialText(initialText),
    ),
    fieldOrder: ['name', 'ident', 'lat', 'lon', 'notes'],
    validateDraft: validateWaypointDraft,
    saveFields: (fields) => dispatch(saveToLibrary(fields, existing)),
    onSaved: (waypoint) => {
      showToast('Waypoint saved');
      if (target === undefined) navigation.goBack();
      else addToRoute(snapshotWaypoint(waypoint));
    },
  });
  const { fields: position, errors: rangeErrors } = previewPosition(
    editor.draft,
  );

  return {
    ...editor,
    getFieldStatus: (field) => {
      const status = editor.getFieldStatus(field);
      return { ...status, error: status.error ?? rangeErrors[field] };
    },
    positionEcho:
      position &&
      describePosition(position, catalog?.findNearest(position), distanceUnit),
  };
};
