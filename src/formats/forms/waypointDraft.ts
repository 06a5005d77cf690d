import {
  parseCoordinate,
  parsePosition,
} from 'formats/coordinates/coordinateReader';
import {
  createCoordinateDraft,
  parseCoordinateDraft,
  setCoordinateText,
  setHemisphere,
  type CoordinateDraft,
  type CoordinateFormat,
  type CoordinatePart,
} from 'formats/forms/coordinateDraft';
import {
  validateFields,
  type FieldErrors,
  type FormValidation,
} from 'formats/forms/fieldErrors';
import { positionSchema, type Axis, type Position } from 'types/position';
import { waypointFieldsSchema, type WaypointFields } from 'types/waypoint';

export const AXES: Axis[] = ['lat', 'lon'];

export interface WaypointDraft extends Record<Axis, CoordinateDraft> {
  name: string;
  ident: string;
  notes: string;
  format: CoordinateFormat;
}

export const createWaypointDraft = ({
  name = '',
  ident = '',
  notes = '',
  lat,
  lon,
}: Partial<WaypointFields>): WaypointDraft => ({
  name,
  ident,
  notes,
  format: 'decimal',
  lat: createCoordinateDraft(lat, 'lat', 'decimal'),
  lon: createCoordinateDraft(lon, 'lon', 'decimal'),
});

/** Converts each readable coordinate. Unreadable text is kept, in the degrees field. */
export const setCoordinateFormat = (
  draft: WaypointDraft,
  format: CoordinateFormat,
): WaypointDraft => {
  if (format === draft.format) return draft;
  const convertAxis = (axis: Axis): CoordinateDraft => {
    const { hemisphere, degreesText, minutesText } = draft[axis];
    const angle = parseCoordinateDraft(draft[axis], axis, draft.format);
    return angle.isOk
      ? { ...createCoordinateDraft(angle.value, axis, format), hemisphere }
      : {
          hemisphere,
          degreesText: minutesText
            ? `${degreesText}° ${minutesText}′`
            : degreesText,
          minutesText: '',
        };
  };
  return { ...draft, format, lat: convertAxis('lat'), lon: convertAxis('lon') };
};

/** Fills both coordinates if `text`, entered for `axis`, is a pair. `37,5` is one number. */
const distributePair = (
  draft: WaypointDraft,
  axis: Axis,
  text: string,
): WaypointDraft => {
  // `37 75` is more likely mistyped minutes than a pair of whole degrees.
  const isDegreesAndMinutes = /^\W*\d+°? +[\d.,]+['′’]?\s*$/.test(text);
  if (isDegreesAndMinutes || parseCoordinate(text, axis).isOk) return draft;
  const position = parsePosition(text);
  if (!position.isOk) return draft;
  return {
    ...draft,
    lat: createCoordinateDraft(position.value.lat, 'lat', draft.format),
    lon: createCoordinateDraft(position.value.lon, 'lon', draft.format),
  };
};

/** True when `nextText` is `previousText` with one character inserted or deleted. */
const isKeystroke = (previousText: string, nextText: string): boolean => {
  const [shorter, longer] = [previousText, nextText].sort(
    (first, second) => first.length - second.length,
  );
  if (longer.length - shorter.length !== 1) return false;
  const index = longer
    .split('')
    .findIndex((character, offset) => character !== shorter[offset]);
  return longer.slice(index + 1) === shorter.slice(index);
};

/** A pasted pair fills both coordinates at once; a pair being typed is left until it is complete. */
export const editCoordinate = (
  draft: WaypointDraft,
  axis: Axis,
  part: CoordinatePart,
  text: string,
): WaypointDraft => {
  const edited = {
    ...draft,
    [axis]: setCoordinateText(draft[axis], axis, part, text),
  };
  return isKeystroke(draft[axis][part], text)
    ? edited
    : distributePair(edited, axis, text);
};

/** Called when a coordinate loses focus: splits a typed pair, and moves a sign into the control. */
export const finishCoordinate = (
  draft: WaypointDraft,
  axis: Axis,
): WaypointDraft => {
  // A typing error such as `8.5,1` must not replace the other coordinate.
  const isOtherAxisEmpty =
    draft[axis === 'lat' ? 'lon' : 'lat'].degreesText === '';
  const distributed = isOtherAxisEmpty
    ? distributePair(draft, axis, draft[axis].degreesText)
    : draft;
  const coordinate = distributed[axis];
  return {
    ...distributed,
    [axis]: setHemisphere(coordinate, axis, coordinate.hemisphere),
  };
};

const parseAxes = (
  draft: WaypointDraft,
): { position: Partial<Position>; errors: FieldErrors } => {
  const position: Partial<Position> = {};
  const errors: FieldErrors = {};
  for (const axis of AXES) {
    const angle = parseCoordinateDraft(draft[axis], axis, draft.format);
    if (angle.isOk) position[axis] = angle.value;
    else errors[axis] = angle.error;
  }
  return { position, errors };
};

/** Returns the position so far. Its errors cover only readable coordinates that are out of range. */
export const previewPosition = (
  draft: WaypointDraft,
): FormValidation<Position> => {
  const { position, errors: parseErrors } = parseAxes(draft);
  const { fields, errors } = validateFields(positionSchema, position, {});
  return {
    fields,
    errors: Object.fromEntries(
      Object.entries(errors).filter(([axis]) => !parseErrors[axis]),
    ),
  };
};

export const validateWaypointDraft = (
  draft: WaypointDraft,
): FormValidation<WaypointFields> => {
  const { position, errors } = parseAxes(AXES.reduce(finishCoordinate, draft));
  const candidate = {
    name: draft.name.trim(),
    ident: draft.ident.trim().toUpperCase() || undefined,
    notes: draft.notes.trim() || undefined,
    ...position,
  };
  return validateFields(waypointFieldsSchema, candidate, errors);
};
