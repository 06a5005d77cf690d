import {
  convertToWaypointFields,
  formatXmlDegrees,
} from 'formats/export/exportPoints';
import { convertTextToHtml } from 'formats/xml/htmlText';
import {
  buildElement,
  renderXmlDocument,
  type MarkupContent,
  type Markup,
} from 'formats/xml/markup';
import type { Position } from 'types/position';
import type { PointSnapshot } from 'types/routePoint';
import type { WaypointFields } from 'types/waypoint';

const buildCoordinates = (positions: Position[]): Markup =>
  buildElement(
    'coordinates',
    positions
      .map(
        ({ lat, lon }) => `${formatXmlDegrees(lon)},${formatXmlDegrees(lat)}`,
      )
      .join(' '),
  );

const buildPlacemark = (point: WaypointFields): Markup =>
  buildElement('Placemark', [
    buildElement('name', point.name),
    point.notes && buildElement('description', convertTextToHtml(point.notes)),
    point.ident &&
      buildElement(
        'ExtendedData',
        buildElement('Data', buildElement('value', point.ident), {
          name: 'ident',
        }),
      ),
    buildElement('Point', buildCoordinates([point])),
  ]);

const renderKml = (name: string, content: MarkupContent): string =>
  renderXmlDocument(
    buildElement(
      'kml',
      [buildElement('Document', [buildElement('name', name), content])],
      {
        xmlns: 'http://www.opengis.net/kml/2.2',
      },
    ),
  );

export const writeKmlWaypoints = (waypoints: WaypointFields[]): string =>
  renderKml('Legwork waypoints', waypoints.map(buildPlacemark));

export const writeKmlRoute = (name: string, points: PointSnapshot[]): string =>
  renderKml(name, [
    points.map(convertToWaypointFields).map(buildPlacemark),
    buildElement('Placemark', [
      buildElement('name', name),
      buildElement('LineString', [
        buildElement('tessellate', '1'),
        buildCoordinates(points),
      ]),
    ]),
  ]);
