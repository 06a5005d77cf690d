import {
  extractHemisphere,
  MINUTES_RANGE_MESSAGE,
  parseCoordinate,
  WHOLE_DEGREES_MESSAGE,
} from 'formats/coordinates/coordinateReader';
import { splitDegrees } from 'formats/coordinates/coordinateWriter';
import {
  applyHemisphere,
  getHemisphere,
  type Hemisphere,
} from 'formats/coordinates/hemispheres';
import { formatDecimal, parseNumber } from 'formats/numberText';
import type { Axis } from 'types/position';
import { createFailure, createSuccess, type Outcome } from 'utils/outcome';

const DEGREE_DECIMALS = 6;
const MINUTE_DECIMALS = 4;

export type CoordinateFormat = 'decimal' | 'minutes';

export type CoordinatePart = 'degreesText' | 'minutesText';

/** The controls and text fields of one axis in the waypoint form. */
export interface CoordinateDraft extends Record<CoordinatePart, string> {
  hemisphere: Hemisphere;
  /** The unrounded magnitude behind the texts, until one of them is edited. */
  exactMagnitudeDeg?: number;
}

export const createCoordinateDraft = (
  angleDeg: number | undefined,
  axis: Axis,
  format: CoordinateFormat,
): CoordinateDraft => {
  const hemisphere = getHemisphere(angleDeg ?? 0, axis);
  if (angleDeg === undefined)
    return { hemisphere, degreesText: '', minutesText: '' };

  const exactMagnitudeDeg = Math.abs(angleDeg);
  if (format === 'decimal') {
    return {
      hemisphere,
      exactMagnitudeDeg,
      degreesText: formatDecimal(exactMagnitudeDeg, DEGREE_DECIMALS),
      minutesText: '',
    };
  }
  const { degrees, minutes } = splitDegrees(angleDeg, MINUTE_DECIMALS);
  return {
    hemisphere,
    exactMagnitudeDeg,
    degreesText: String(degrees),
    minutesText: formatDecimal(minutes, MINUTE_DECIMALS),
  };
};

/** A sign counts as a hemisphere in the degrees only; in the minutes it is an error. */
const splitPart = (
  text: string,
  part: CoordinatePart,
  axis: Axis,
): { hemisphere?: Hemisphere; remainder: string } => {
  const marked = extractHemisphere(text, axis);
  const isMarked =
    marked.isOk &&
    marked.value.hemisphere &&
    (part === 'degreesText' || /[NSEW]/i.test(text));
  return isMarked ? marked.value : { remainder: text };
};

/** Sets a text. A sign or letter in it also sets the hemisphere control. */
export const setCoordinateText = (
  draft: CoordinateDraft,
  axis: Axis,
  part: CoordinatePart,
  text: string,
): CoordinateDraft => ({
  ...draft,
  [part]: text,
  hemisphere: splitPart(text, part, axis).hemisphere ?? draft.hemisphere,
  exactMagnitudeDeg: undefined,
});

/** Sets the hemisphere control, and removes signs and letters that could contradict it. */
export const setHemisphere = (
  draft: CoordinateDraft,
  axis: Axis,
  hemisphere: Hemisphere,
): CoordinateDraft => ({
  ...draft,
  hemisphere,
  degreesText: splitPart(draft.degreesText, 'degreesText', axis).remainder,
  minutesText: splitPart(draft.minutesText, 'minutesText', axis).remainder,
});

const parseMagnitude = (
  draft: CoordinateDraft,
  axis: Axis,
): Outcome<number> => {
  if (draft.exactMagnitudeDeg !== undefined)
    return createSuccess(draft.exactMagnitudeDeg);
  const degrees = parseCoordinate(draft.degreesText, axis);
  if (!degrees.isOk) return degrees;
  const { magnitudeDeg } = degrees.value;
  if (draft.minutesText.trim() === '') return createSuccess(magnitudeDeg);

  const minutes = parseNumber(
    splitPart(draft.minutesText, 'minutesText', axis).remainder.replace(
      /['′’]\s*$/,
      '',
    ),
  );
  if (!minutes.isOk) return minutes;
  if (minutes.value < 0 || minutes.value >= 60)
    return createFailure(MINUTES_RANGE_MESSAGE);
  if (!Number.isInteger(magnitudeDeg))
    return createFailure(WHOLE_DEGREES_MESSAGE);
  return createSuccess(magnitudeDeg + minutes.value / 60);
};

/** Returns signed decimal degrees. The range is left to the position schema. */
export const parseCoordinateDraft = (
  draft: CoordinateDraft,
  axis: Axis,
  format: CoordinateFormat,
): Outcome<number> => {
  const magnitude = parseMagnitude(draft, axis);
  if (!magnitude.isOk) return magnitude;
  const isMinutesMissing =
    format === 'minutes' &&
    draft.minutesText.trim() === '' &&
    Number.isInteger(magnitude.value);
  if (isMinutesMissing)
    return createFailure('Minutes are required; enter 0 for none');
  return createSuccess(applyHemisphere(magnitude.value, draft.hemisphere));
};
