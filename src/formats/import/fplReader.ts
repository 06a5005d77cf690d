import {
  appendPoint,
  appendRoutePoint,
  cleanName,
  parseXmlPosition,
  type ChunkReader,
  type RawPoint,
} from 'formats/import/importedPoint';
import {
  findChild,
  findDescendants,
  getChildText,
  type XmlNode,
} from 'formats/xml/xmlTree';
import type { ImportDocument, ImportedPoint } from 'types/importDocument';

/** The schema identifies a waypoint by these three elements together. */
const TABLE_KEY_TAGS = ['identifier', 'type', 'country-code'];
const ROUTE_KEY_TAGS = TABLE_KEY_TAGS.map((tag) => `waypoint-${tag}`);

export const FPL_RECORD_TAGS = ['waypoint', 'route-point'];
export const FPL_TEXT_TAGS = {
  waypoint: [
    ...TABLE_KEY_TAGS,
    'lat',
    'lon',
    'comment',
    'waypoint-description',
  ],
  route: ['route-name'],
  'route-point': ROUTE_KEY_TAGS,
};

const readKey = (node: XmlNode, tags: string[]): string =>
  tags.map((tag) => getChildText(node, tag)).join('|');

const readPoint = (node: XmlNode): RawPoint => {
  const ident = getChildText(node, 'identifier');
  const description = getChildText(node, 'waypoint-description');
  return {
    name: description || ident,
    ident,
    notes: getChildText(node, 'comment'),
    position: parseXmlPosition(
      getChildText(node, 'lat'),
      getChildText(node, 'lon'),
    ),
  };
};

export const createFplReader = (document: ImportDocument): ChunkReader => {
  const waypointTable = new Map<string, ImportedPoint | undefined>();

  const readTableEntry = (node: XmlNode): void => {
    const key = readKey(node, TABLE_KEY_TAGS);
    const point = appendPoint(document, readPoint(node));
    const earlierPoint = waypointTable.has(key)
      ? waypointTable.get(key)
      : point;
    // A key listed with two positions has no usable one.
    const isConsistent =
      earlierPoint?.fields.lat === point?.fields.lat &&
      earlierPoint?.fields.lon === point?.fields.lon;
    waypointTable.set(key, isConsistent ? earlierPoint : undefined);
  };

  return (root) => {
    findDescendants(root, ['waypoint']).forEach(readTableEntry);

    const routeNode = findChild(root, 'route');
    if (!routeNode) return;
    const route = (document.routes[0] ??= { name: '', points: [] });
    route.name ||= cleanName(getChildText(routeNode, 'route-name'));
    for (const node of findDescendants(routeNode, ['route-point'])) {
      appendRoutePoint(route, waypointTable.get(readKey(node, ROUTE_KEY_TAGS)));
    }
  };
};
