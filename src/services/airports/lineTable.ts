export const ROWS_PER_BLOCK = 64;

/** One line per row in a single string, each line preceded and followed by a newline. */
export interface LineTable {
  text: string;
  /** The offset of the newline before each block, then that of the last newline. */
  blockOffsets: number[];
}

export const buildLineTable = (lines: string[]): LineTable => {
  const blockOffsets: number[] = [];
  let offset = 0;
  lines.forEach((line, row) => {
    if (row % ROWS_PER_BLOCK === 0) blockOffsets.push(offset);
    offset += line.length + 1;
  });
  return {
    text: `\n${lines.join('\n')}\n`,
    blockOffsets: [...blockOffsets, offset],
  };
};

export const countBlocks = (table: LineTable): number =>
  table.blockOffsets.length - 1;

/** Returns the lines of a block, with the newlines at both ends. */
export const readBlock = (
  { text, blockOffsets }: LineTable,
  block: number,
): string => text.slice(blockOffsets[block], blockOffsets[block + 1] + 1);

export const readLine = (
  { text, blockOffsets }: LineTable,
  row: number,
): string => {
  let offset = blockOffsets[Math.floor(row / ROWS_PER_BLOCK)];
  for (let skipCount = row % ROWS_PER_BLOCK; skipCount > 0; skipCount--) {
    offset = text.indexOf('\n', offset + 1);
  }
  return text.slice(offset + 1, text.indexOf('\n', offset + 1));
};
