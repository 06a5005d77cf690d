import {
  countBlocks,
  readBlock,
  type LineTable,
} from 'services/airports/lineTable';

// The index holds one bitmap per hash bucket. A bit is set when its block contains an
// n-gram of that bucket. Each printable character carries six bits.
const BUCKET_COUNT = 8191;
const MAX_NGRAM_LENGTH = 3;
const BITS_PER_CHAR = 6;
const ALL_BITS = 2 ** BITS_PER_CHAR - 1;
const FIRST_CHAR_CODE = 48;

const hashNgram = (text: string, start: number, length: number): number => {
  let hash = 0;
  for (let index = start; index < start + length; index++)
    hash = hash * 1009 + text.charCodeAt(index);
  return hash % BUCKET_COUNT;
};

export const buildNgramIndex = (table: LineTable): string => {
  const bitmapLength = Math.ceil(countBlocks(table) / BITS_PER_CHAR);
  const bitmaps = new Uint8Array(BUCKET_COUNT * bitmapLength);

  for (let block = 0; block < countBlocks(table); block++) {
    const text = readBlock(table, block);
    const charIndex = Math.floor(block / BITS_PER_CHAR);
    const bitMask = 1 << (block % BITS_PER_CHAR);
    for (let length = 1; length <= MAX_NGRAM_LENGTH; length++) {
      for (let start = 0; start + length <= text.length; start++) {
        bitmaps[hashNgram(text, start, length) * bitmapLength + charIndex] |=
          bitMask;
      }
    }
  }
  return Array.from(bitmaps, (bits) =>
    String.fromCharCode(FIRST_CHAR_CODE + bits),
  ).join('');
};

const listBuckets = (pattern: string): number[] => {
  const length = Math.min(pattern.length, MAX_NGRAM_LENGTH);
  return Array.from({ length: pattern.length - length + 1 }, (_, start) =>
    hashNgram(pattern, start, length),
  );
};

/** Returns, in order, a superset of the blocks that contain all `patterns`. */
export const findCandidateBlocks = (
  ngramIndex: string,
  patterns: string[],
): number[] => {
  const bitmapLength = ngramIndex.length / BUCKET_COUNT;
  const buckets = patterns.flatMap(listBuckets);
  const blocks: number[] = [];

  for (let charIndex = 0; charIndex < bitmapLength; charIndex++) {
    let bits = ALL_BITS;
    for (let index = 0; index < buckets.length && bits !== 0; index++) {
      bits &=
        ngramIndex.charCodeAt(buckets[index] * bitmapLength + charIndex) -
        FIRST_CHAR_CODE;
    }
    for (
      let block = charIndex * BITS_PER_CHAR;
      bits !== 0;
      block++, bits >>= 1
    ) {
      if (bits & 1) blocks.push(block);
    }
  }
  return blocks;
};
