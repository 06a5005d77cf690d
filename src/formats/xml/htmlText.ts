import { decodeHTMLStrict } from 'entities/decode';

import { escapeText } from 'formats/xml/markup';

const HIDDEN_CONTENT =
  /<(script|style|head)\b[^]*?(?:<\/\1\s*>|$)|<!--[^]*?(?:-->|$)/gi;
const LINE_BREAK_TAG = /\n?<br\b[^<>]*>\n?/gi;
const BLOCK_TAGS =
  /(?:[ \n]?<\/?(?:p|div|tr|li|ul|ol|table|h[1-6])\b[^<>]*>[ \n]?)+/gi;
const CELL_END_TAG = /<\/t[dh]>/gi;
const ANY_TAG = /<\/?[a-z][^<>]*>/gi;

/** Converts a KML description, which is HTML, to plain text. */
export const convertHtmlToText = (html: string): string => {
  if (html === '') return '';
  const collapsed = html.replace(/\s{2,}|\t/g, (run) =>
    run.includes('\n') ? '\n' : ' ',
  );
  const withoutTags = collapsed.includes('<')
    ? collapsed
        .replace(HIDDEN_CONTENT, '')
        .replace(LINE_BREAK_TAG, '\n')
        .replace(CELL_END_TAG, ' ')
        .replace(BLOCK_TAGS, '\n')
        .replace(ANY_TAG, '')
    : collapsed;
  return decodeHTMLStrict(withoutTags).trim();
};

/** The inverse of convertHtmlToText. White space that HTML would collapse becomes entities. */
export const convertTextToHtml = (text: string): string =>
  escapeText(text)
    .replaceAll('\n', '<br>')
    .replace(/\s{2,}|[\t\r]/g, (run) =>
      Array.from(run, (space) => `&#${space.charCodeAt(0)};`).join(''),
    );
