import { readBlock, ROWS_PER_BLOCK } from 'services/airports/lineTable';
import { findCandidateBlocks } from 'services/airports/ngramIndex';
import type { PackedCatalog } from 'services/airports/packedCatalog';
import { encodeSearchText, FIELD_SEPARATOR } from 'services/airports/rowCodec';
import { foldText, listSpellings } from 'utils/searchText';

/** Returns the first `limit` matching rows from `startRow` up to `endRow`, in order. */
type RowScanner = (startRow: number, endRow: number, limit: number) => number[];

/** Returns the indexes of the lines of `blockText` that contain every pattern. */
const findMatchingLines = (blockText: string, patterns: string[]): number[] => {
  const lineIndexes: number[] = [];
  let lineIndex = 0;
  let lineStart = 0;

  while (lineStart < blockText.length - 1) {
    // No line before the furthest of the patterns' next occurrences can match.
    let furthestOffset = lineStart;
    for (const pattern of patterns) {
      const offset = blockText.indexOf(pattern, lineStart);
      if (offset === -1) return lineIndexes;
      furthestOffset = Math.max(furthestOffset, offset);
    }

    let lineEnd = blockText.indexOf('\n', lineStart + 1);
    if (furthestOffset < lineEnd) lineIndexes.push(lineIndex);
    do {
      lineIndex++;
      lineStart = lineEnd;
      lineEnd = blockText.indexOf('\n', lineStart + 1);
    } while (lineEnd !== -1 && lineEnd <= furthestOffset);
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

/** Returns up to `limit` rows: exact codes, then per tier word-start matches before the rest. */
export const findRowsByQuery = (
  catalog: PackedCatalog,
  query: string,
  limit: number,
): number[] => {
  const wordLists = listSpellings(query)
    .filter(Boolean)
    .map((spelling) =>
      Array.from(new Set(encodeSearchText(spelling).split(' '))),
    );
  const wordStartScanners = wordLists.map((words) =>
    createRowScanner(
      catalog,
      words.map((word) => ` ${word}`),
    ),
  );
  const substringScanners = wordLists.map((words) =>
    createRowScanner(catalog, words),
  );

  const rankedRows = new Set(findRowsByCode(catalog, query));
  let startRow = 0;
  for (const endRow of catalog.tierEndRows) {
    for (const scanners of [wordStartScanners, substringScanners]) {
      if (rankedRows.size >= limit) break;
      const rows = scanners.flatMap((scanRows) =>
        scanRows(startRow, endRow, limit),
      );
      rows
        .sort((first, second) => first - second)
        .forEach((row) => rankedRows.add(row));
    }
    startRow = endRow;
  }
  return Array.from(rankedRows).slice(0, limit);
};
