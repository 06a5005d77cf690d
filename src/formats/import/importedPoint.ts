import {
  MAX_IDENT_LENGTH,
  MAX_NAME_LENGTH,
  MAX_NOTES_LENGTH,
} from 'constants/limits';
import type { XmlNode } from 'formats/xml/xmlTree';
import type {
  ImportDocument,
  ImportedPoint,
  RouteCandidate,
} from 'types/importDocument';
import { positionSchema, type Position } from 'types/position';
import { createFailure, createSuccess, type Outcome } from 'utils/outcome';
import { truncateText } from 'utils/text';

const XML_NUMBER = /^[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]?\d+)?$/i;

/** Adds the content of one chunk, given as its root element, to a document. */
export type ChunkReader = (root: XmlNode, reopenedDepth: number) => void;

export interface RawPoint {
  name: string;
  ident: string;
  notes: string;
  position: Outcome<Position>;
}

/** Parses machine-written numbers, which unlike typed ones may have an exponent. */
export const parseXmlPosition = (
  latText: string,
  lonText: string,
): Outcome<Position> => {
  const lat = latText.trim();
  const lon = lonText.trim();
  if (lat === '' && lon === '') return createFailure('No coordinates');
  if (lat === '') return createFailure('No latitude');
  if (lon === '') return createFailure('No longitude');
  if (!XML_NUMBER.test(lat) || !XML_NUMBER.test(lon))
    return createFailure('Coordinates are not decimal degrees');
  const position = positionSchema.safeParse({
    lat: Number(lat),
    lon: Number(lon),
  });
  return position.success
    ? createSuccess(position.data)
    : createFailure(position.error.issues[0].message);
};

const joinLines = (text: string): string =>
  text.replace(/\s+/g, (run) => (/[\t\n\r]/.test(run) ? ' ' : run));

export const cleanName = (name: string): string =>
  truncateText(joinLines(name), MAX_NAME_LENGTH);

export const appendSkippedItem = (
  document: ImportDocument,
  name: string,
  reason: string,
): void => {
  document.skipped.push({ name: cleanName(name) || 'Unnamed', reason });
};

/** Lists `rawPoint` and returns it, or skips it with a reason and returns undefined. */
export const appendPoint = (
  document: ImportDocument,
  { name, ident, notes, position }: RawPoint,
): ImportedPoint | undefined => {
  if (!position.isOk) {
    appendSkippedItem(document, name, position.error);
    return undefined;
  }
  const fullName = joinLines(name);
  const point: ImportedPoint = {
    fields: {
      name:
        truncateText(fullName, MAX_NAME_LENGTH) ||
        `Point ${document.points.length + 1}`,
      ident:
        ident !== '' && ident.length <= MAX_IDENT_LENGTH ? ident : undefined,
      lat: position.value.lat,
      lon: position.value.lon,
      notes: truncateText(notes, MAX_NOTES_LENGTH) || undefined,
    },
    isNameShortened: fullName.length > MAX_NAME_LENGTH,
    areNotesShortened: notes.length > MAX_NOTES_LENGTH,
  };
  document.points.push(point);
  return point;
};

/** A route with an unreadable point is refused, never saved without it. */
export const appendRoutePoint = (
  route: RouteCandidate,
  point: ImportedPoint | undefined,
): void => {
  if (point) route.points.push(point);
  else
    route.error ??= `Point ${route.points.length + 1} of the route has no usable position`;
};
