/** Letters that Unicode normalisation does not decompose. */
const BASE_LETTERS: Record<string, string> = {
  ł: 'l',
  ø: 'o',
  ß: 'ss',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
  æ: 'ae',
  œ: 'oe',
  ħ: 'h',
  ə: 'e',
};

const DIGRAPHS: Record<string, string> = {
  ä: 'ae',
  ö: 'oe',
  ü: 'ue',
  ø: 'oe',
  å: 'aa',
};

const NON_ASCII = /[\u0080-\uffff]/;
const APOSTROPHES = /['`´‘’ʻʼ]/g;
const ACCENT_PATTERN = /[\u0300-\u036f]/g;
const NON_WORD_PATTERN = /[^a-z0-9\u00c0-\u1fff\u2070-\u2fff\u3040-\ufdff]+/g;

const removeAccents = (text: string): string =>
  text
    .normalize('NFD')
    .replace(ACCENT_PATTERN, '')
    .replace(/[\u00df-\u0259]/g, (letter) => BASE_LETTERS[letter] ?? letter);

/** Reduces `text` to lower-case words with no accents or punctuation, one space apart. */
export const foldText = (text: string): string => {
  const lowerCase = text.toLowerCase().replace(APOSTROPHES, '');
  const unaccented = NON_ASCII.test(lowerCase)
    ? removeAccents(lowerCase)
    : lowerCase;
  return unaccented.replace(NON_WORD_PATTERN, ' ').trim();
};

/** Returns the folded `text`, then its digraph spelling (ö as oe) if that differs. */
export const listSpellings = (text: string): string[] => {
  const folded = foldText(text);
  if (!NON_ASCII.test(text)) return [folded];
  const expanded = foldText(
    text
      .toLowerCase()
      .normalize('NFC')
      .replace(/[äöüøå]/g, (letter) => DIGRAPHS[letter]),
  );
  return expanded === folded ? [folded] : [folded, expanded];
};

/** Returns a filter for records whose text holds every word of a query, in any order. */
export const createTextFilter = <T extends object>(
  getText: (record: T) => string,
): ((records: T[], query: string) => T[]) => {
  const foldedTextCache = new WeakMap<T, string>();

  const getFoldedText = (record: T): string => {
    let text = foldedTextCache.get(record);
    if (text === undefined) {
      text = listSpellings(getText(record)).join(' ');
      foldedTextCache.set(record, text);
    }
    return text;
  };

  return (records, query) => {
    if (query.trim() === '') return records;
    const wordLists = listSpellings(query).map((spelling) =>
      spelling.split(' '),
    );
    return records.filter((record) => {
      const text = getFoldedText(record);
      return wordLists.some((words) =>
        words.every((word) => text.includes(word)),
      );
    });
  };
};
