import {
  readBlock,
  readLine,
  ROWS_PER_BLOCK,
} from 'services/airports/lineTable';
import { findCandidateBlocks } from 'services/airports/ngramIndex';
import type { PackedCatalog } from 'services/airports/packedCatalog';
import { encodeSearchText, FIELD_SEPARATOR } from 'services/airports/rowCodec';
import { foldText, listSpellings } from 'utils/searchText';

/** Returns the first `limit` matching rows from `startRow` up to `endRow`, in order. */
type RowScanner = (startRow: number, endRow: number, limit: number) => number[];

/** Returns the offset of the next line, from `lineStart` on, that has every pattern, or -1. */
const findNextMatch = (
  blockText: string,
  patterns: string[],
  lineStart: number,
): number => {
  let candidateStart = lineStart;
  let matchedCount = 0;
  for (
    let index = 0;
    matchedCount < patterns.length;
    index = (index + 1) % patterns.length
  ) {
    const offset = blockText.indexOf(patterns[index], candidateStart);
    if (offset === -1) return -1;
    // No line before this occurrence can match, so the search jumps to its line.
    const occurrenceLineStart = blockText.lastIndexOf('\n', offset);
    matchedCount =
      occurrenceLineStart === candidateStart ? matchedCount + 1 : 1;
    candidateStart = occurrenceLineStart;
  }
  return candidateStart;
};

/** Returns the indexes of the lines of `blockText` that contain every pattern. */
const findMatchingLines = (blockText: string, patterns: string[]): number[] => {
  const lineIndexes: number[] = [];
  let matchStart = findNextMatch(blockText, patterns, 0);
  for (let lineIndex = 0, lineStart = 0; matchStart !== -1; lineIndex++) {
    const nextLineStart = blockText.indexOf('\n', lineStart + 1);
    if (lineStart === matchStart) {
      lineIndexes.push(lineIndex);
      matchStart = findNextMatch(blockText, patterns, nextLineStart);
    }
    lineStart = nextLineStart;
  }
  return lineIndexes;
};

const createRowScanner = (
  catalog: PackedCatalog,
  patterns: string[],
): RowScanner => {
  const blocks = findCandidateBlocks(catalog.ngramIndex, patterns);

  return (startRow, endRow, limit) => {
    const rows: number[] = [];
    for (const block of blocks) {
      const firstRow = block * ROWS_PER_BLOCK;
      if (firstRow + ROWS_PER_BLOCK <= startRow) continue;
      if (firstRow >= endRow || rows.length >= limit) break;
      for (const lineIndex of findMatchingLines(
        readBlock(catalog.searchLines, block),
        patterns,
      )) {
        const row = firstRow + lineIndex;
        if (row >= startRow && row < endRow) rows.push(row);
      }
    }
    return rows.slice(0, limit);
  };
};

/** Returns the rows whose ident is `code`, then those with another code equal to it. */
export const findRowsByCode = (
  catalog: PackedCatalog,
  code: string,
): number[] => {
  const field = ` ${encodeSearchText(foldText(code))}${FIELD_SEPARATOR}`;
  const rows = [`\n${field}`, `${FIELD_SEPARATOR}${field}`].flatMap((pattern) =>
    createRowScanner(catalog, [pattern])(0, Infinity, Infinity),
  );
  return Array.from(new Set(rows));
};

/** Scans for rows that match all the patterns of any one list. */
const createUnionScanner = (
  catalog: PackedCatalog,
  patternLists: string[][],
): RowScanner => {
  const scanners = patternLists.map((patterns) =>
    createRowScanner(catalog, patterns),
  );
  return (startRow, endRow, limit) =>
    scanners
      .flatMap((scanRows) => scanRows(startRow, endRow, limit))
      .sort((first, second) => first - second);
};

/** Returns the distinct words of `spelling`, longest first, as that is likely the rarest. */
const listWords = (spelling: string): string[] =>
  Array.from(new Set(encodeSearchText(spelling).split(' '))).sort(
    (first, second) => second.length - first.length,
  );

/** Returns up to `limit` rows: exact codes, then per tier word-start matches before the rest. */
export const findRowsByQuery = (
  catalog: PackedCatalog,
  query: string,
  limit: number,
): number[] => {
  const wordLists = listSpellings(query).filter(Boolean).map(listWords);
  const wordStartLists = wordLists.map((words) =>
    words.map((word) => ` ${word}`),
  );
  const scanSubstrings = createUnionScanner(catalog, wordLists);
  const scanWordStarts = createUnionScanner(catalog, wordStartLists);

  const hasWordStarts = (row: number): boolean => {
    const line = readLine(catalog.searchLines, row);
    return wordStartLists.some((patterns) =>
      patterns.every((pattern) => line.includes(pattern)),
    );
  };

  const codeRows = findRowsByCode(catalog, query);
  const rankedRows = new Set(codeRows);
  let startRow = 0;
  for (const endRow of catalog.tierEndRows) {
    if (rankedRows.size >= limit) break;
    // A scan finds the code rows again, so they do not reduce its limit.
    const scanLimit = limit - rankedRows.size + codeRows.length;
    const rows = scanSubstrings(startRow, endRow, scanLimit);
    // Below the limit, `rows` is every match in the tier, and a second scan is not needed.
    const wordStartRows =
      rows.length < scanLimit
        ? rows.filter(hasWordStarts)
        : scanWordStarts(startRow, endRow, scanLimit);
    [...wordStartRows, ...rows].forEach((row) => rankedRows.add(row));
    startRow = endRow;
  }
  return Array.from(rankedRows).slice(0, limit);
};
