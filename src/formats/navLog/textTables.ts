import { getPointLabel } from 'flight/points';
import {
  formatElevation,
  formatFrequency,
  formatRunway,
} from 'formats/airportText';
import { formatPosition } from 'formats/coordinates/coordinateWriter';
import {
  estimateHeightEm,
  type PageSize,
  type Table,
  type TableRow,
} from 'formats/navLog/pageLayout';
import type { FuelSummary } from 'formats/report/fuelSummary';
import type { Report } from 'formats/report/report';
import { buildElement } from 'formats/xml/markup';
import type { DetailedAirport } from 'types/airport';
import type { PointSnapshot } from 'types/routePoint';
import { joinParts } from 'utils/text';

const LABEL_WIDTH_RATIO = 0.36;
const CAPTION_MARGIN_EM = 0.7;
const BLANK_ROW_EM = 2.7;
const BLANK_LABELS = ['Pilot', 'Date', 'Take-off time', 'Landing time'];

const buildCaption = (text: string, page: PageSize): TableRow => ({
  markup: buildElement('caption', text),
  heightEm: estimateHeightEm(text, page) + CAPTION_MARGIN_EM,
});

const buildTextRow = (
  text: string,
  page: PageSize,
  className = '',
): TableRow => ({
  markup: buildElement('tr', buildElement('td', text), { class: className }),
  heightEm: estimateHeightEm(text, page),
});

const buildPairRow = (
  label: string,
  value: string,
  page: PageSize,
  className = '',
): TableRow => ({
  markup: buildElement(
    'tr',
    [buildElement('td', label), buildElement('td', value)],
    { class: `pair ${className}` },
  ),
  heightEm: Math.max(
    estimateHeightEm(label, page, LABEL_WIDTH_RATIO),
    estimateHeightEm(value, page, 1 - LABEL_WIDTH_RATIO),
  ),
});

export const buildIntroTables = (
  { subtitle, banners }: Report,
  page: PageSize,
): Table[] => {
  const blankCells = BLANK_LABELS.map((label) =>
    buildElement('td', `${label}:`),
  );
  return [
    {
      rows: [
        buildTextRow(subtitle, page),
        ...banners.map(({ tone, title, detail }) =>
          buildTextRow(`${title}. ${detail}`, page, tone),
        ),
      ],
    },
    {
      rows: [
        {
          markup: buildElement('tr', blankCells, { class: 'blanks' }),
          heightEm: BLANK_ROW_EM,
        },
      ],
    },
  ];
};

const buildFuelTable = (summary: FuelSummary, page: PageSize): Table => ({
  heading: buildCaption(joinParts(summary.title, summary.availableText), page),
  rows: [
    ...summary.lines.map(({ label, text }) => buildPairRow(label, text, page)),
    buildPairRow(summary.requiredLabel, summary.requiredText, page, 'strong'),
  ],
});

export const buildFuelTables = (
  { fuelSummaries, assumptions, headwindRows }: Report,
  page: PageSize,
): Table[] => [
  ...fuelSummaries.map((summary) => buildFuelTable(summary, page)),
  { rows: assumptions.map((assumption) => buildTextRow(assumption, page)) },
  {
    heading: buildCaption('What a headwind would cost', page),
    rows: headwindRows.map(({ wind, ete, requiredFuel, isFuelExceeded }) =>
      buildPairRow(
        wind,
        joinParts(
          ete,
          `${requiredFuel} required`,
          isFuelExceeded && 'exceeds fuel',
        ),
        page,
        isFuelExceeded ? 'critical' : '',
      ),
    ),
  },
];

const buildFacilityRows = (
  { runways, frequencies }: DetailedAirport,
  page: PageSize,
): TableRow[] => {
  const runwayRows = runways.map((runway) =>
    buildPairRow(
      joinParts(
        `Runway ${runway.designator ?? '(unnamed)'}`,
        runway.isClosed && 'closed',
      ),
      formatRunway(runway),
      page,
      runway.isClosed ? 'critical' : '',
    ),
  );
  const frequencyText = joinParts(
    ...frequencies.map(
      (frequency) => `${frequency.type}\u00a0${formatFrequency(frequency)}`,
    ),
  );
  return [
    ...(runwayRows.length > 0
      ? runwayRows
      : [buildPairRow('Runways', 'not in the data', page)]),
    buildPairRow('Frequencies, MHz', frequencyText || 'not in the data', page),
  ];
};

export const buildAirportTable = (
  point: PointSnapshot,
  airport: DetailedAirport | undefined,
  page: PageSize,
): Table => ({
  heading: buildCaption(
    joinParts(
      getPointLabel(point),
      point.name,
      (airport?.type ?? point.airportType) === 'closed' && 'closed',
    ),
    page,
  ),
  rows: airport
    ? [
        buildPairRow(
          `Elevation ${formatElevation(airport)}`,
          formatPosition(airport),
          page,
        ),
        ...buildFacilityRows(airport, page),
      ]
    : [buildTextRow('This airport is not in the current airport data.', page)],
});
