import { createFailure, createSuccess, type Outcome } from 'utils/outcome';

const NUMBER_PATTERN = /^[+-]?(\d+([.,]\d*)?|[.,]\d+)$/;
const MAX_MAGNITUDE = 1e9;

export const normalizeMinus = (text: string): string =>
  text.replace(/[−–—]/g, '-');

/** Parses the whole of `text` as a decimal number, with a point or a comma. */
export const parseNumber = (text: string): Outcome<number> => {
  const normalized = normalizeMinus(text).trim();
  if (!NUMBER_PATTERN.test(normalized))
    return createFailure('Enter a number, such as 8.5');
  const value = Number(normalized.replace(',', '.'));
  if (Math.abs(value) > MAX_MAGNITUDE)
    return createFailure('This number is too large');
  return createSuccess(value === 0 ? 0 : value);
};

export const parseOptionalNumber = (
  text: string,
): Outcome<number | undefined> =>
  text.trim() === '' ? createSuccess(undefined) : parseNumber(text);

/** Formats `value` with no exponent, no trailing zeros and at most `maxDecimals` (1 or more). */
export const formatDecimal = (value: number, maxDecimals: number): string =>
  value
    .toFixed(maxDecimals)
    .replace(/\.?0+$/, '')
    .replace(/^-0$/, '0');
