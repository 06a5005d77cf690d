import {
  convertToWaypointFields,
  formatXmlDegrees,
} from 'formats/export/exportPoints';
import {
  buildElement,
  renderXmlDocument,
  type Markup,
} from 'formats/xml/markup';
import type { PointSnapshot } from 'types/routePoint';
import type { WaypointFields } from 'types/waypoint';

const buildPoint = (
  tagName: 'wpt' | 'rtept',
  { name, notes, ident, lat, lon }: WaypointFields,
): Markup =>
  buildElement(
    tagName,
    [
      buildElement('name', name),
      notes && buildElement('desc', notes),
      ident && buildElement('extensions', buildElement('legwork:ident', ident)),
    ],
    // GPX 1.1 excludes a longitude of +180.
    {
      lat: formatXmlDegrees(lat),
      lon: formatXmlDegrees(lon === 180 ? -180 : lon),
    },
  );

const renderGpx = (content: Markup[]): string =>
  renderXmlDocument(
    buildElement('gpx', content, {
      version: '1.1',
      creator: 'Legwork',
      xmlns: 'http://www.topografix.com/GPX/1/1',
      'xmlns:legwork': 'urn:legwork:gpx:1',
    }),
  );

export const writeGpxWaypoints = (waypoints: WaypointFields[]): string =>
  renderGpx(waypoints.map((waypoint) => buildPoint('wpt', waypoint)));

export const writeGpxRoute = (name: string, points: PointSnapshot[]): string =>
  renderGpx([
    buildElement('rte', [
      buildElement('name', name),
      points.map((point) =>
        buildPoint('rtept', convertToWaypointFields(point)),
      ),
    ]),
  ]);
