const RADIX = 36;

/** Packs non-negative integers into a string of `width` characters each. */
export const packIntegers = (values: number[], width: number): string =>
  values.map((value) => value.toString(RADIX).padStart(width, '0')).join('');

export const readInteger = (
  packed: string,
  width: number,
  index: number,
): number => parseInt(packed.slice(index * width, (index + 1) * width), RADIX);
