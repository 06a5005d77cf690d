import { WARNING_FOOTER } from 'constants/legal';
import { buildLegTable } from 'formats/navLog/legTable';
import {
  PAGE_SIZES,
  paginateTables,
  type Table,
} from 'formats/navLog/pageLayout';
import { buildStyleSheet } from 'formats/navLog/styleSheet';
import {
  buildAirportTable,
  buildFuelTables,
  buildIntroTables,
} from 'formats/navLog/textTables';
import { buildReport, type Report } from 'formats/report/report';
import { buildElement, type Markup } from 'formats/xml/markup';
import type { DetailedAirport } from 'types/airport';
import type { CalculationResult } from 'types/calculationResult';
import type { PointSnapshot } from 'types/routePoint';
import type { Settings } from 'types/settings';

interface NavLogOptions extends Pick<Settings, 'distanceUnit' | 'paperSize'> {
  findDetails: (ident: string) => DetailedAirport | undefined;
}

/** Lists once each airport that is the departure, a landing, the destination or the alternate. */
const listAirportsUsed = ({
  points,
  alternate,
}: CalculationResult): PointSnapshot[] => {
  const groundPoints = points.filter(
    ({ stop }, index) => stop || index === 0 || index === points.length - 1,
  );
  const airports = [
    ...groundPoints,
    ...(alternate ? [alternate.point] : []),
  ].filter(({ kind }) => kind === 'airport');
  return Array.from(
    new Map(airports.map((point) => [point.refId, point])).values(),
  );
};

const buildPage = (
  tables: Table[],
  pageLabel: string,
  report: Report,
): Markup =>
  buildElement('section', [
    buildElement('header', [
      buildElement('h1', report.title),
      buildElement('span', `Legwork nav log · ${pageLabel}`),
    ]),
    tables.map(({ heading, rows }) =>
      buildElement('table', [
        heading?.markup,
        rows.map(({ markup }) => markup),
      ]),
    ),
    buildElement('footer', [
      report.dataSources,
      buildElement('strong', WARNING_FOOTER),
    ]),
  ]);

/** Returns the nav log as a paginated HTML document. */
export const writeNavLog = (
  result: CalculationResult,
  { distanceUnit, paperSize, findDetails }: NavLogOptions,
): string => {
  const report = buildReport(result, distanceUnit);
  const pageSize = PAGE_SIZES[paperSize];
  const pages = paginateTables(
    [
      ...buildIntroTables(report, pageSize),
      buildLegTable(report, pageSize),
      ...buildFuelTables(report, pageSize),
      ...listAirportsUsed(result).map((point) =>
        buildAirportTable(point, findDetails(point.refId), pageSize),
      ),
    ],
    pageSize,
  );

  const head = buildElement('head', [
    { source: '<meta charset="utf-8">' },
    buildElement('title', `Nav log ${report.title}`),
    buildElement('style', { source: buildStyleSheet(pageSize) }),
  ]);
  const body = buildElement(
    'body',
    pages.map((tables, index) =>
      buildPage(tables, `page ${index + 1} of ${pages.length}`, report),
    ),
  );
  return `<!DOCTYPE html>\n${buildElement('html', [head, body], { lang: 'en' }).source}`;
};
