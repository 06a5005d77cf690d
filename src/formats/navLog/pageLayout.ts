import type { Markup } from 'formats/xml/markup';
import type { PaperSize } from 'types/settings';

// Pages are broken here, because iOS does not repeat table headers or footers when it prints.

export interface PageSize {
  widthPt: number;
  heightPt: number;
  fontSizePt: number;
}

export const PAGE_SIZES: Record<PaperSize, PageSize> = {
  A5: { widthPt: 420, heightPt: 595, fontSizePt: 7.5 },
  A4: { widthPt: 595, heightPt: 842, fontSizePt: 9.5 },
  Letter: { widthPt: 612, heightPt: 792, fontSizePt: 9.5 },
};

export const PAGE_MARGIN_PT = 22;
export const LINE_HEIGHT_EM = 1.3;
/** The share of the printable height that is used; print engines scale text differently. */
export const PAGE_FILL_RATIO = 0.93;

const ROW_PADDING_EM = 0.5;
const HEADER_AND_FOOTER_EM = 6.5;
const NARROW_CHARACTER_EM = 0.56;
const WIDE_CHARACTER_EM = 1.05;

export interface TableRow {
  markup: Markup;
  heightEm: number;
}

/** The heading is repeated on each page that the table reaches. */
export interface Table {
  heading?: TableRow;
  rows: TableRow[];
}

/** Returns an upper estimate for the height of `text` in a cell spanning `widthRatio` of the page. */
export const estimateHeightEm = (
  text: string,
  page: PageSize,
  widthRatio = 1,
): number => {
  const cellWidthEm =
    ((page.widthPt - 2 * PAGE_MARGIN_PT) / page.fontSizePt) * widthRatio;
  const narrowCount = text.match(/[ -?a-ln-vx-z]/g)?.length ?? 0;
  const textWidthEm =
    narrowCount * NARROW_CHARACTER_EM +
    (text.length - narrowCount) * WIDE_CHARACTER_EM;
  return (
    Math.max(1, Math.ceil(textWidthEm / cellWidthEm)) * LINE_HEIGHT_EM +
    ROW_PADDING_EM
  );
};

/** Distributes `tables` over pages, never splitting a row. */
export const paginateTables = (tables: Table[], page: PageSize): Table[][] => {
  const capacityEm =
    ((page.heightPt - 2 * PAGE_MARGIN_PT) * PAGE_FILL_RATIO) / page.fontSizePt -
    HEADER_AND_FOOTER_EM;
  const pages: Table[][] = [[]];
  let usedEm = 0;

  for (const { heading, rows } of tables) {
    const headingEm = heading?.heightEm ?? 0;
    const tableEm = rows.reduce(
      (total, row) => total + row.heightEm,
      headingEm,
    );
    const isKeptTogether = tableEm < capacityEm / 3;
    let fragment: Table | undefined;

    for (const row of rows) {
      const openingEm = isKeptTogether ? tableEm : headingEm + row.heightEm;
      if (
        usedEm > 0 &&
        usedEm + (fragment ? row.heightEm : openingEm) > capacityEm
      ) {
        pages.push([]);
        usedEm = 0;
        fragment = undefined;
      }
      if (!fragment) {
        fragment = { heading, rows: [] };
        pages[pages.length - 1].push(fragment);
        usedEm += headingEm;
      }
      fragment.rows.push(row);
      usedEm += row.heightEm;
    }
  }
  return pages;
};
