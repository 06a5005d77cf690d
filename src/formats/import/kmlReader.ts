import {
  appendPoint,
  appendSkippedItem,
  parseXmlPosition,
  type ChunkReader,
} from 'formats/import/importedPoint';
import { convertHtmlToText } from 'formats/xml/htmlText';
import {
  findChild,
  findDescendants,
  getAttribute,
  getChildren,
  getChildText,
  getName,
  type XmlNode,
} from 'formats/xml/xmlTree';
import type { ImportDocument } from 'types/importDocument';
import type { Position } from 'types/position';
import { createFailure, type Outcome } from 'utils/outcome';

export const KML_RECORD_TAGS = ['Placemark'];
export const KML_TEXT_TAGS = {
  Placemark: ['name', 'description'],
  Point: ['coordinates'],
  Data: ['value'],
};

const SKIP_REASONS: Record<string, string> = {
  LineString: 'A line, not a point',
  LinearRing: 'A line, not a point',
  Polygon: 'A polygon, not a point',
  Track: 'A track, not a point',
  Model: 'A 3D model, not a point',
};

/** Parses `lon,lat[,alt]`. Whole numbers in four parts or more are decimal commas. */
const parseCoordinates = (text: string): Outcome<Position> => {
  const parts = text.split(',');
  const [lon, lat = ''] = parts;
  if (/\d\s+[-\d]/.test(text))
    return createFailure('Coordinates are not one longitude,latitude pair');
  if (parts.length > 4 || (parts.length === 4 && !(lon + lat).includes('.'))) {
    return createFailure(
      'Coordinates use decimal commas or have too many parts',
    );
  }
  return parseXmlPosition(lat, lon);
};

const readIdent = (placemark: XmlNode): string => {
  const data = getChildren(findChild(placemark, 'ExtendedData')).find(
    (node) => getAttribute(node, 'name') === 'ident',
  );
  return data ? getChildText(data, 'value') : '';
};

const readPlacemark = (document: ImportDocument, placemark: XmlNode): void => {
  const name = getChildText(placemark, 'name');
  const points = findDescendants(placemark, ['Point']);
  if (points.length === 0) {
    const [geometry] = findDescendants(placemark, Object.keys(SKIP_REASONS));
    appendSkippedItem(
      document,
      name,
      geometry ? SKIP_REASONS[getName(geometry)] : 'Has no point',
    );
    return;
  }
  const ident = readIdent(placemark);
  const notes = convertHtmlToText(getChildText(placemark, 'description'));
  for (const point of points) {
    appendPoint(document, {
      name,
      ident,
      notes,
      position: parseCoordinates(getChildText(point, 'coordinates')),
    });
  }
};

export const createKmlReader =
  (document: ImportDocument): ChunkReader =>
  (root) => {
    for (const node of findDescendants(root, ['Placemark', 'NetworkLink'])) {
      if (getName(node) === 'Placemark') readPlacemark(document, node);
      else document.hasNetworkLink = true;
    }
  };
