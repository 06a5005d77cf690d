import * as fc from 'fast-check';

import { writeFplRoute } from 'formats/export/fplWriter';
import { writeGpxRoute, writeGpxWaypoints } from 'formats/export/gpxWriter';
import { writeKmlRoute, writeKmlWaypoints } from 'formats/export/kmlWriter';

import {
  nameArbitrary,
  pointsArbitrary,
  waypointFieldsArbitrary,
} from '../../../test/arbitraries';
import {
  listFields,
  listNames,
  readFileContent,
} from '../../../test/importFile';

const normalizeLongitude = (point) => ({
  ...point,
  lon: point.lon === 180 ? -180 : point.lon,
});
const pickNameAndPosition = ({ name, lat, lon }) =>
  normalizeLongitude({ name, lat, lon });

it.each([writeKmlWaypoints, writeGpxWaypoints])(
  'imports the same waypoints that %p wrote',
  (writeWaypoints) => {
    fc.assert(
      fc.property(fc.array(waypointFieldsArbitrary), (waypoints) => {
        const { document } = readFileContent(writeWaypoints(waypoints));
        expect(listFields(document).map(normalizeLongitude)).toEqual(
          waypoints.map(normalizeLongitude),
        );
      }),
    );
  },
);

it.each([writeKmlRoute, writeGpxRoute, writeFplRoute])(
  'imports the same points in order that %p wrote',
  (writeRoute) => {
    fc.assert(
      fc.property(nameArbitrary, pointsArbitrary, (name, outboundPoints) => {
        const points = [...outboundPoints, outboundPoints[0]];
        const { document } = readFileContent(writeRoute(name, points));
        const importedFields = listFields(
          document.format === 'kml' ? document : document.routes[0],
        );
        expect(importedFields.map(pickNameAndPosition)).toEqual(
          points.map(pickNameAndPosition),
        );
      }),
    );
  },
);

it('drops the characters that XML cannot hold', () => {
  const { document } = readFileContent(
    writeGpxWaypoints([{ name: 'A\u0000B\ud83dC', lat: 0, lon: 0 }]),
  );
  expect(listNames(document)).toEqual(['ABC']);
});
