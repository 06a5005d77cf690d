import { decodeHTMLStrict } from 'entities/decode';
import { XMLParser, XMLValidator } from 'fast-xml-parser';

import { FileContentError, MALFORMED_REASON } from 'formats/xml/xmlChunks';

const TEXT_KEY = '#text';
const CDATA_KEY = '#cdata';
const ATTRIBUTES_KEY = ':@';

/** A node of fast-xml-parser's ordered output: its first key is its name. */
export type XmlNode = Record<string, unknown>;

const parser = new XMLParser({
  preserveOrder: true,
  removeNSPrefix: true,
  ignoreAttributes: false,
  attributeNamePrefix: '',
  ignoreDeclaration: true,
  ignorePiTags: true,
  parseTagValue: false,
  trimValues: false,
  processEntities: false,
  cdataPropName: CDATA_KEY,
  jPath: false,
});

export const getName = (node: XmlNode): string => Object.keys(node)[0];

export const getChildren = (node: XmlNode | undefined): XmlNode[] => {
  const children = node?.[getName(node)];
  return Array.isArray(children) ? children : [];
};

export const findChild = (node: XmlNode, name: string): XmlNode | undefined =>
  getChildren(node).find((child) => name in child);

/** Returns the outermost descendants that have one of `names`, in document order. */
export const findDescendants = (
  node: XmlNode,
  names: string[],
  matches: XmlNode[] = [],
): XmlNode[] => {
  for (const child of getChildren(node)) {
    if (TEXT_KEY in child) continue;
    if (names.includes(getName(child))) matches.push(child);
    else findDescendants(child, names, matches);
  }
  return matches;
};

export const getAttribute = (node: XmlNode, name: string): string =>
  (node[ATTRIBUTES_KEY] as Record<string, string> | undefined)?.[name] ?? '';

/** Returns the text within `node`. Entities are decoded, except in CDATA. */
const getText = (node: XmlNode): string => {
  if (TEXT_KEY in node) return decodeHTMLStrict(String(node[TEXT_KEY]));
  if (CDATA_KEY in node) return String(getChildren(node)[0]?.[TEXT_KEY] ?? '');
  return 'br' in node ? '\n' : getChildren(node).map(getText).join('');
};

export const getChildText = (node: XmlNode, name: string): string => {
  const child = findChild(node, name);
  return child ? getText(child).trim() : '';
};

/** Returns the root element of `xml`, or throws a FileContentError. */
export const parseXml = (xml: string): XmlNode => {
  if (XMLValidator.validate(xml) !== true)
    throw new FileContentError(MALFORMED_REASON);
  let nodes: XmlNode[];
  try {
    nodes = parser.parse(xml);
  } catch {
    throw new FileContentError(MALFORMED_REASON);
  }
  const roots = nodes.filter((node) => !(TEXT_KEY in node));
  if (roots.length !== 1) throw new FileContentError(MALFORMED_REASON);
  return roots[0];
};
