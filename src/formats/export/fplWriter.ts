import { formatXmlDegrees } from 'formats/export/exportPoints';
import {
  buildElement,
  renderXmlDocument,
  type Markup,
} from 'formats/xml/markup';
import type { PointSnapshot } from 'types/routePoint';
import { foldText } from 'utils/searchText';

// Limits of Identifier_t, Comment_t and RouteName_t in Garmin's FlightPlanv1.xsd.
const MAX_IDENTIFIER_LENGTH = 12;
const MAX_TEXT_LENGTH = 25;

interface TableEntry {
  identifier: string;
  type: 'AIRPORT' | 'USER WAYPOINT';
  point: PointSnapshot;
}

const listAsciiWords = (text: string): string[] =>
  foldText(text)
    .toUpperCase()
    .match(/[A-Z0-9]+/g) ?? [];

const formatDeviceText = (text: string): string =>
  listAsciiWords(text).join(' ').slice(0, MAX_TEXT_LENGTH).trim();

const getPointKey = ({ kind, refId, name, lat, lon }: PointSnapshot): string =>
  JSON.stringify([kind, refId, name, lat, lon]);

/** A navigator looks an AIRPORT up in its own database, so that type needs a real, current code. */
const isChartedAirport = ({
  kind,
  ident = '',
  airportType,
}: PointSnapshot): boolean =>
  kind === 'airport' &&
  airportType !== 'closed' &&
  /^[A-Z0-9]{3,4}$/.test(ident);

const makeUniqueIdentifier = (
  baseIdentifier: string,
  usedIdentifiers: Set<string>,
): string => {
  let identifier = baseIdentifier.slice(0, MAX_IDENTIFIER_LENGTH);
  for (let suffix = 2; usedIdentifiers.has(identifier); suffix++) {
    identifier =
      baseIdentifier.slice(0, MAX_IDENTIFIER_LENGTH - String(suffix).length) +
      suffix;
  }
  return identifier;
};

/** Airports are entered first, so a waypoint never takes an airport's code. */
const buildWaypointTable = (
  points: PointSnapshot[],
): Map<string, TableEntry> => {
  const table = new Map<string, TableEntry>();
  const usedIdentifiers = new Set<string>();
  for (const point of [...points.filter(isChartedAirport), ...points]) {
    if (table.has(getPointKey(point))) continue;
    const identifier = makeUniqueIdentifier(
      listAsciiWords(point.ident ?? point.name).join('') || 'WPT',
      usedIdentifiers,
    );
    const type =
      isChartedAirport(point) && identifier === point.ident
        ? 'AIRPORT'
        : 'USER WAYPOINT';
    usedIdentifiers.add(identifier);
    table.set(getPointKey(point), { identifier, type, point });
  }
  return table;
};

const buildWaypoint = ({ identifier, type, point }: TableEntry): Markup =>
  buildElement('waypoint', [
    buildElement('identifier', identifier),
    buildElement('type', type),
    buildElement('country-code', ''),
    buildElement('lat', formatXmlDegrees(point.lat)),
    buildElement('lon', formatXmlDegrees(point.lon)),
    buildElement('comment', formatDeviceText(point.name)),
    buildElement('waypoint-description', point.name),
  ]);

const buildRoutePoint = ({ identifier, type }: TableEntry): Markup =>
  buildElement('route-point', [
    buildElement('waypoint-identifier', identifier),
    buildElement('waypoint-type', type),
    buildElement('waypoint-country-code', ''),
  ]);

export const writeFplRoute = (
  name: string,
  points: PointSnapshot[],
): string => {
  const table = buildWaypointTable(points);
  const content = [
    buildElement('waypoint-table', Array.from(table.values(), buildWaypoint)),
    buildElement('route', [
      buildElement('route-name', formatDeviceText(name)),
      buildElement('flight-plan-index', '1'),
      points.map((point) => buildRoutePoint(table.get(getPointKey(point))!)),
    ]),
  ];
  return renderXmlDocument(
    buildElement('flight-plan', content, {
      xmlns: 'http://www8.garmin.com/xmlschemas/FlightPlan/v1',
    }),
  );
};
