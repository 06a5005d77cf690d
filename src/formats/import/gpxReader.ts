import {
  appendPoint,
  appendRoutePoint,
  appendSkippedItem,
  cleanName,
  parseXmlPosition,
  type ChunkReader,
  type RawPoint,
} from 'formats/import/importedPoint';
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

const POINT_TEXT_TAGS = ['name', 'desc', 'cmt'];

export const GPX_RECORD_TAGS = ['wpt', 'rtept'];
export const GPX_TEXT_TAGS = {
  wpt: POINT_TEXT_TAGS,
  rtept: POINT_TEXT_TAGS,
  rte: ['name'],
  trk: ['name'],
  extensions: ['ident'],
};

const readPoint = (node: XmlNode): RawPoint => {
  const extensions = findChild(node, 'extensions');
  return {
    name: getChildText(node, 'name'),
    ident: extensions ? getChildText(extensions, 'ident') : '',
    notes: getChildText(node, 'desc') || getChildText(node, 'cmt'),
    position: parseXmlPosition(
      getAttribute(node, 'lat'),
      getAttribute(node, 'lon'),
    ),
  };
};

const readRoute = (
  document: ImportDocument,
  node: XmlNode,
  isContinued: boolean,
): void => {
  if (!isContinued) document.routes.push({ name: '', points: [] });
  const route = document.routes[document.routes.length - 1];
  route.name ||= cleanName(getChildText(node, 'name'));
  for (const pointNode of findDescendants(node, ['rtept'])) {
    appendRoutePoint(route, appendPoint(document, readPoint(pointNode)));
  }
};

export const createGpxReader =
  (document: ImportDocument): ChunkReader =>
  (root, reopenedDepth) => {
    getChildren(root).forEach((node, index) => {
      const name = getName(node);
      const isContinued = index === 0 && reopenedDepth > 1;
      if (name === 'wpt') appendPoint(document, readPoint(node));
      if (name === 'rte') readRoute(document, node, isContinued);
      if (name === 'trk' && !isContinued)
        appendSkippedItem(
          document,
          getChildText(node, 'name'),
          'A track, not a point or route',
        );
    });
  };
