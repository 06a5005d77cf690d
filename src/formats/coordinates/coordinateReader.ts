import {
  applyHemisphere,
  AXIS_LABELS,
  HEMISPHERES,
  type Hemisphere,
} from 'formats/coordinates/hemispheres';
import { normalizeMinus, parseNumber } from 'formats/numberText';
import type { Axis, Position } from 'types/position';
import { createFailure, createSuccess, type Outcome } from 'utils/outcome';

export const MINUTES_RANGE_MESSAGE =
  'Minutes must be 0 or more and less than 60';
export const WHOLE_DEGREES_MESSAGE =
  'Degrees must be a whole number when minutes are given';

const MAX_TEXT_LENGTH = 100;

const NUMBER = String.raw`(\d+(?:[.,]\d*)?|\.\d+)`;
const SEPARATED_PARTS = new RegExp(
  `^${NUMBER}(?: ?°|(?: ?[°:-] ?| )${NUMBER}(?: ?'|(?: ?[':-] ?| )${NUMBER}(?: ?")?)?)?$`,
);
/** ICAO and AIP notation: degrees, minutes and seconds with no separator. */
const COMPACT_PARTS: Record<Axis, RegExp> = {
  lat: /^(\d{2})(\d{2}(?:[.,]\d+$)?)(\d{2}(?:[.,]\d+)?)?$/,
  lon: /^(\d{3})(\d{2}(?:[.,]\d+$)?)(\d{2}(?:[.,]\d+)?)?$/,
};
const MARKERS = /^([NSEW]?) ?([+-]?) ?(.*?) ?([NSEW]?)$/;

export interface Coordinate {
  magnitudeDeg: number;
  /** Present when the text had a sign or a letter. */
  hemisphere?: Hemisphere;
  /** 1 for degrees, 2 with minutes, 3 with seconds. */
  partCount: number;
}

const normalizeText = (text: string): string =>
  normalizeMinus(text)
    .toUpperCase()
    .replace(/[º˚]/g, '°')
    .replace(/[′’‘´`]/g, "'")
    .replace(/[″”“]|''/g, '"')
    .replace(/\s+/g, ' ')
    .trim();

const separateCompactParts = (text: string, axis: Axis): string =>
  COMPACT_PARTS[axis].exec(text)?.slice(1).filter(Boolean).join(' ') ?? text;

/**
 * Separates a sign or hemisphere letter from the rest of `text`. Only a letter marks compact
 * notation, so the remainder of `00054W` is `000 54`, which has the same value without it.
 */
export const extractHemisphere = (
  text: string,
  axis: Axis,
): Outcome<{ hemisphere?: Hemisphere; remainder: string }> => {
  const [, prefix, sign, digits, suffix] = MARKERS.exec(normalizeText(text))!;
  const [positive, negative] = HEMISPHERES[axis];
  const letters = prefix + suffix;
  const remainder = letters ? separateCompactParts(digits, axis) : digits;
  const letterHemisphere = HEMISPHERES[axis].find(
    (hemisphere) => hemisphere === letters,
  );
  if (letters && !letterHemisphere)
    return createFailure(
      `${AXIS_LABELS[axis]} takes one letter, ${positive} or ${negative}`,
    );
  if (!sign) return createSuccess({ hemisphere: letterHemisphere, remainder });

  const hemisphere = sign === '-' ? negative : positive;
  if (letterHemisphere && letterHemisphere !== hemisphere)
    return createFailure(`The sign contradicts the letter ${letters}`);
  return createSuccess({ hemisphere, remainder });
};

/** Parses one latitude or longitude in degrees, with optional minutes and seconds. */
export const parseCoordinate = (
  text: string,
  axis: Axis,
): Outcome<Coordinate> => {
  if (text.trim() === '')
    return createFailure(`${AXIS_LABELS[axis]} is required`);
  if (text.length > MAX_TEXT_LENGTH)
    return createFailure(`${AXIS_LABELS[axis]} is too long`);
  const marked = extractHemisphere(text, axis);
  if (!marked.isOk) return marked;

  const { hemisphere, remainder } = marked.value;
  const match = SEPARATED_PARTS.exec(remainder);
  if (!match) return createFailure('Enter a number, such as 37.5');

  const parts: number[] = [];
  for (const partText of match.slice(1).filter(Boolean)) {
    const part = parseNumber(partText);
    if (!part.isOk) return part;
    parts.push(part.value);
  }
  const [degrees, minutes = 0, seconds = 0] = parts;
  if (parts.length > 1 && !Number.isInteger(degrees))
    return createFailure(WHOLE_DEGREES_MESSAGE);
  if (parts.length > 2 && !Number.isInteger(minutes))
    return createFailure(
      'Minutes must be a whole number when seconds are given',
    );
  if (minutes >= 60) return createFailure(MINUTES_RANGE_MESSAGE);
  if (seconds >= 60) return createFailure('Seconds must be less than 60');

  return createSuccess({
    magnitudeDeg: degrees + minutes / 60 + seconds / 3600,
    hemisphere,
    partCount: parts.length,
  });
};

/** Parses two halves written in the same notation. */
const parseHalves = (
  latText: string,
  lonText: string,
): Position | undefined => {
  const lat = parseCoordinate(latText, 'lat');
  const lon = parseCoordinate(lonText, 'lon');
  if (!lat.isOk || !lon.isOk) return undefined;
  // Otherwise `1e3` would be the pair 1, E3.
  if (/[NS]/.test(latText) !== /[EW]/.test(lonText)) return undefined;
  const hasExplicitBoundary = [latText, lonText].every((half) =>
    /[°NSEW]/.test(half),
  );
  if (!hasExplicitBoundary && lat.value.partCount !== lon.value.partCount)
    return undefined;
  return {
    lat: applyHemisphere(lat.value.magnitudeDeg, lat.value.hemisphere),
    lon: applyHemisphere(lon.value.magnitudeDeg, lon.value.hemisphere),
  };
};

/** Lists each way to cut `text` in two at a separator or beside a hemisphere letter. */
const listSplits = (text: string): [string, string][] =>
  Array.from(text.matchAll(/ ?[,;/] ?| |[NSEW]/g)).flatMap(
    ({ 0: token, index }): [string, string][] => {
      const before = text.slice(0, index);
      const after = text.slice(index + token.length);
      return /[NSEW]/.test(token)
        ? [
            [before, token + after],
            [before + token, after],
          ]
        : [[before, after]];
    },
  );

/**
 * Parses a latitude and longitude pair. Longitude may come first only when letters say so.
 * The range is not checked.
 */
export const parsePosition = (text: string): Outcome<Position> => {
  if (text.length > MAX_TEXT_LENGTH)
    return createFailure('This is too long to be a position');
  const normalized = normalizeText(text)
    .replace(/^[([] ?| ?[)\]]$/g, '')
    .replace(/^LAT(?:ITUDE)?[:=]? ?(.*?)(?:LONGITUDE|LONG?|LNG)[:=]? ?/, '$1');

  const positions = listSplits(normalized).flatMap(([first, second]) => {
    const isLongitudeFirst = /[EW]/.test(first) && /[NS]/.test(second);
    return (
      (isLongitudeFirst
        ? parseHalves(second, first)
        : parseHalves(first, second)) ?? []
    );
  });
  if (positions.length === 0)
    return createFailure('This is not a latitude and longitude');
  const [position] = positions;
  return positions.every(
    ({ lat, lon }) => lat === position.lat && lon === position.lon,
  )
    ? createSuccess(position)
    : createFailure('This can be read as more than one position');
};
