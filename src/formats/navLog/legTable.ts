import { formatDistanceValue, formatEte, formatTenths } from 'formats/figures';
import {
  estimateHeightEm,
  type PageSize,
  type Table,
  type TableRow,
} from 'formats/navLog/pageLayout';
import type { LegCells, LegRow } from 'formats/report/legRows';
import type { Report } from 'formats/report/report';
import { buildElement, type Markup } from 'formats/xml/markup';
import type { Notice } from 'types/notice';
import { sumBy } from 'utils/collections';

const FIGURE_ROW_EM = 3.2;

interface Column {
  label: string;
  widthPercent: number;
  /** Absent for a column that the pilot fills in. */
  cell?: keyof LegCells;
  hasRunningTotal?: boolean;
}

const listColumns = ({ distanceUnit, fuelUnit }: Report): Column[] => [
  { label: 'Altitude', widthPercent: 8 },
  { label: 'TC', widthPercent: 6, cell: 'trueCourse' },
  { label: 'VAR', widthPercent: 8.5, cell: 'variation' },
  { label: 'MH', widthPercent: 7.5, cell: 'heading' },
  { label: 'Wind', widthPercent: 9 },
  { label: 'Corrected heading', widthPercent: 9.5 },
  { label: 'Ground speed', widthPercent: 7.5 },
  {
    label: distanceUnit,
    widthPercent: 8.5,
    cell: 'distance',
    hasRunningTotal: true,
  },
  { label: 'ETE', widthPercent: 13, cell: 'ete', hasRunningTotal: true },
  { label: fuelUnit, widthPercent: 7.5, cell: 'fuel', hasRunningTotal: true },
  { label: 'ETA', widthPercent: 7.5 },
  { label: 'Actual time', widthPercent: 7.5 },
];

const buildHeading = (columns: Column[]): TableRow => {
  const cells = columns.map(({ label, widthPercent, hasRunningTotal }) =>
    buildElement(
      'th',
      [
        label,
        hasRunningTotal && buildElement('div', 'total', { class: 'running' }),
      ],
      { style: `width: ${widthPercent}%` },
    ),
  );
  return {
    markup: buildElement('thead', buildElement('tr', cells), { class: 'grid' }),
    heightEm: FIGURE_ROW_EM,
  };
};

const sumRows = (
  rows: LegRow[],
  { distanceUnit }: Report,
): Partial<LegCells> => ({
  distance: formatDistanceValue(
    sumBy(rows, ({ leg }) => leg.distanceNm),
    distanceUnit,
  ),
  ete: formatEte(sumBy(rows, ({ leg }) => leg.eteMin)),
  fuel: formatTenths(sumBy(rows, ({ leg }) => leg.fuel)),
});

export const buildLegTable = (report: Report, page: PageSize): Table => {
  const columns = listColumns(report);

  const buildTextLine = (text: string, className: string): Markup =>
    buildElement(
      'tr',
      buildElement('td', text, { colspan: String(columns.length) }),
      { class: `text ${className}` },
    );

  const buildRow = (
    {
      title,
      cells,
      notices,
    }: { title: string; cells: Partial<LegCells>; notices: Notice[] },
    runningTotals: Partial<LegCells> = {},
  ): TableRow => {
    const figureCells = columns.map(({ cell }) =>
      buildElement(
        'td',
        cell && [
          cells[cell],
          runningTotals[cell] &&
            buildElement('div', runningTotals[cell], { class: 'running' }),
        ],
        {
          class: cell ?? 'blank',
        },
      ),
    );
    const lines = [
      buildTextLine(title, 'title'),
      buildElement('tr', figureCells, { class: 'figures' }),
      notices.map((notice) => buildTextLine(notice.title, notice.tone)),
    ];
    return {
      markup: buildElement('tbody', lines, { class: 'grid' }),
      heightEm:
        FIGURE_ROW_EM +
        sumBy([{ title }, ...notices], (line) =>
          estimateHeightEm(line.title, page),
        ),
    };
  };

  const { legRows, alternateRow, totals } = report;
  return {
    heading: buildHeading(columns),
    rows: [
      ...legRows.map((row, index) =>
        buildRow(row, sumRows(legRows.slice(0, index + 1), report)),
      ),
      buildRow({ title: 'Total', cells: totals, notices: [] }),
      ...(alternateRow ? [buildRow(alternateRow)] : []),
    ],
  };
};
