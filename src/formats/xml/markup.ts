import { escapeUTF8 } from 'entities/escape';

// Control characters, lone surrogates and non-characters, which XML 1.0 cannot hold.
const INVALID_XML_CHARACTERS =
  /[^\t\n\r\u0020-\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/gu;

/** XML or HTML that is already escaped. A plain string is always treated as text. */
export interface Markup {
  source: string;
}

export type MarkupContent =
  string | Markup | undefined | false | MarkupContent[];

export const escapeText = (text: string): string =>
  escapeUTF8(text.replace(INVALID_XML_CHARACTERS, ''));

const renderContent = (content: MarkupContent): string => {
  if (!content) return '';
  if (Array.isArray(content))
    return content.map(renderContent).filter(Boolean).join('\n');
  return typeof content === 'string' ? escapeText(content) : content.source;
};

/** Builds an element, escaping every string in `content` and `attributes`. */
export const buildElement = (
  name: string,
  content: MarkupContent,
  attributes: Record<string, string> = {},
): Markup => {
  const attributeText = Object.entries(attributes)
    .map(([key, value]) => ` ${key}="${escapeText(value)}"`)
    .join('');
  const padding = Array.isArray(content) ? '\n' : '';
  return {
    source: `<${name}${attributeText}>${padding}${renderContent(content)}${padding}</${name}>`,
  };
};

export const renderXmlDocument = (root: Markup): string =>
  `<?xml version="1.0" encoding="UTF-8"?>\n${root.source}\n`;
