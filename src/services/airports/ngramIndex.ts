import {
  countBlocks,
  readBlock,
  type LineTable,
} from 'services/airports/lineTable';

// The index holds one bitmap per hash bucket. A bit is set when its block contains an
// n-gram of that bucket. Each printable character carries six bits.
const BUCKET_COUNT = 7151;
const NGRAM_LENGTHS = [3, 2];
const BITS_PER_CHAR = 6;
const ALL_BITS = 2 ** BITS_PER_CHAR - 1;
const FIRST_CHAR_CODE = 48;

const hashNgram = (text: string, start: number, length: number): number => {
  let hash = 0;
  for (let index = start; index < start + length; index++)
    hash = hash * 131 + text.charCodeAt(index);
  return hash % BUCKET_COUNT;
};

const listBuckets = (text: string): number[] =>
  NGRAM_LENGTHS.flatMap((length) =>
    Array.from({ length: text.length - length + 1 }, (_, start) =>
      hashNgram(text, start, length),
    ),
  );

export const buildNgramIndex = (table: LineTable): string => {
  const bitmapLength = Math.ceil(countBlocks(table) / BITS_PER_CHAR);
  const bitmaps = new Uint8Array(BUCKET_COUNT * bitmapLength);

  for (let block = 0; block < countBlocks(table); block++) {
    const charIndex = Math.floor(block / BITS_PER_CHAR);
    for (const bucket of listBuckets(readBlock(table, block))) {
      bitmaps[bucket * bitmapLength + charIndex] |=
        1 << (block % BITS_PER_CHAR);
    }
  }
  return Array.from(bitmaps, (bits) =>
    String.fromCharCode(FIRST_CHAR_CODE + bits),
  ).join('');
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
