// Splits an XML text into small self-contained documents, so that the validator and the
// parser can run in short steps. Each chunk reopens the elements that enclose it, and
// leaves out indentation and the text-only elements that no reader uses.

const CHUNK_LENGTH = 24_000;
const MAX_DEPTH = 100;

export const MALFORMED_REASON =
  'It is not well-formed XML. It may be cut off or damaged.';

/** Carries the cause of a rejected file as text for the user. */
export class FileContentError extends Error {}

export interface ChunkRules {
  /** Elements that are never split across chunks. */
  recordTags: ReadonlySet<string>;
  /** For each parent, the children whose text is read. Other text-only elements are dropped. */
  textTags: ReadonlyMap<string, string[]>;
}

export interface XmlChunk {
  xml: string;
  /** The number of leading elements that continue from the previous chunk. */
  reopenedDepth: number;
  endOffset: number;
}

interface OpenElement {
  name: string;
  localName: string;
  isInRecord: boolean;
  isInText: boolean;
}

const TOKEN_PATTERN = [
  // Group 1: a text-only element with no attribute or entity. It is well-formed by construction.
  String.raw`([A-Za-z][\w:]*)>[^<&]*</\1>`,
  // Group 2: an end tag.
  String.raw`(/)[^<>]*>`,
  // Group 3: a start tag or an empty-element tag.
  String.raw`([^\s<>/!?"']+)(?:\s[^<>"']*(?:(?:"[^<"]*"|'[^<']*')[^<>"']*)*|/)?>`,
  // Group 4: the start of CDATA, a comment or an instruction. Its end is found with indexOf,
  // because on Hermes a lazy quantifier scans the whole remaining text.
  String.raw`(!\[CDATA\[|!--|\?)`,
  String.raw`!DOCTYPE[^>\[]*>`,
].join('|');

const SECTION_TERMINATORS: Record<string, string> = {
  '![CDATA[': ']]>',
  '!--': '-->',
  '?': '?>',
};

const findSectionEnd = (
  text: string,
  sectionStart: string,
  offset: number,
): number => {
  const terminator = SECTION_TERMINATORS[sectionStart];
  const terminatorOffset = text.indexOf(terminator, offset);
  if (terminatorOffset === -1) throw new FileContentError(MALFORMED_REASON);
  return terminatorOffset + terminator.length;
};

const getLocalName = (name: string): string =>
  name.slice(name.indexOf(':') + 1);

const describeElement = (
  name: string,
  parent: OpenElement | undefined,
  rules: ChunkRules,
): OpenElement => {
  const localName = getLocalName(name);
  const isText =
    parent !== undefined &&
    rules.textTags.get(parent.localName)?.includes(localName) === true;
  return {
    name,
    localName,
    isInRecord: parent?.isInRecord === true || rules.recordTags.has(localName),
    isInText: parent?.isInText === true || isText,
  };
};

const isUnusedLeaf = (
  name: string,
  parent: OpenElement | undefined,
  rules: ChunkRules,
): boolean => {
  const { localName, isInText } = describeElement(name, parent, rules);
  return parent !== undefined && !isInText && !rules.textTags.has(localName);
};

const canSplitWithin = (element: OpenElement | undefined): boolean =>
  element !== undefined && !element.isInRecord && !element.isInText;

/** Mismatched and unclosed tags are left in the chunks for the validator to find. */
export function* splitXml(
  text: string,
  rules: ChunkRules,
): Generator<XmlChunk> {
  const tokenPattern = new RegExp(`<(?:${TOKEN_PATTERN})?`, 'g');
  const stack: OpenElement[] = [];
  let parts: string[] = [];
  let reopenedDepth = 0;
  let chunkOffset = 0;
  let endOffset = 0;

  for (
    let token = tokenPattern.exec(text);
    token;
    token = tokenPattern.exec(text)
  ) {
    const {
      0: markup,
      1: leafName,
      2: endTagSlash,
      3: startTagName,
      4: sectionStart,
    } = token;
    if (markup === '<') throw new FileContentError(MALFORMED_REASON);
    if (sectionStart)
      tokenPattern.lastIndex = findSectionEnd(
        text,
        sectionStart,
        tokenPattern.lastIndex,
      );

    const parent: OpenElement | undefined = stack[stack.length - 1];
    const isAfterText =
      token.index > endOffset &&
      (parent?.isInText || text.slice(endOffset, token.index).trim() !== '');
    if (isAfterText || !leafName || !isUnusedLeaf(leafName, parent, rules)) {
      parts.push(
        text.slice(
          isAfterText ? endOffset : token.index,
          tokenPattern.lastIndex,
        ),
      );
    }
    endOffset = tokenPattern.lastIndex;

    if (endTagSlash) stack.pop();
    if (startTagName && !markup.endsWith('/>'))
      stack.push(describeElement(startTagName, parent, rules));
    if (stack.length >= MAX_DEPTH)
      throw new FileContentError(
        `It is nested ${MAX_DEPTH} levels deep or more.`,
      );

    if (
      endOffset - chunkOffset >= CHUNK_LENGTH &&
      canSplitWithin(stack[stack.length - 1])
    ) {
      parts.push(...stack.map(({ name }) => `</${name}>`).reverse());
      yield { xml: parts.join(''), reopenedDepth, endOffset };
      parts = stack.map(({ name }) => `<${name}>`);
      reopenedDepth = stack.length;
      chunkOffset = endOffset;
    }
  }
  yield {
    xml: parts.join('') + text.slice(endOffset),
    reopenedDepth,
    endOffset: text.length,
  };
}
