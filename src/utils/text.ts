/** Cuts `text` to `maxLength` UTF-16 code units without splitting a surrogate pair. */
export const truncateText = (text: string, maxLength: number): string =>
  text.length <= maxLength
    ? text
    : text
        .slice(0, maxLength)
        .replace(/[\ud800-\udbff]$/, '')
        .trimEnd();

export const formatInteger = (value: number): string =>
  String(value)
    .replace(/\B(?=(\d{3})+$)/g, ',')
    .replace('-', '−');

export const formatCount = (count: number, noun: string): string =>
  `${formatInteger(count)} ${noun}${count === 1 ? '' : 's'}`;

/** Joins the non-empty `parts` with a middle dot. */
export const joinParts = (...parts: (string | false | undefined)[]): string =>
  parts.filter(Boolean).join(' · ');

export const createCopyName = (name: string, maxLength: number): string => {
  const suffix = ' copy';
  return truncateText(name, maxLength - suffix.length) + suffix;
};

export const countUtf8Bytes = (text: string): number =>
  new TextEncoder().encode(text).length;
