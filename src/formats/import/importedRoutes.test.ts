import { writeFplRoute } from 'formats/export/fplWriter';
import { writeGpxRoute } from 'formats/export/gpxWriter';

import {
  buildAirportPoint,
  buildPoint,
  buildZigzag,
} from '../../../test/builders';
import { catalog } from '../../../test/catalog';
import { readFileContent } from '../../../test/importFile';

it('refuses a route of 101 points but lists its points', () => {
  const { routes, points } = readFileContent(
    writeGpxRoute('Long', buildZigzag(100)),
  ).document;
  expect([routes[0].error, points.length]).toEqual([
    'A route holds at most 100 points; this one has 101',
    101,
  ]);
});

it('refuses a GPX route with an unreadable point', () => {
  const gpx =
    '<gpx><rte><rtept lat="1" lon="1"/><rtept lat="" lon="2"/><rtept lat="3" lon="3"/></rte></gpx>';
  expect(readFileContent(gpx).document.routes[0].error).toBe(
    'Point 2 of the route has no usable position',
  );
});

it('refuses an FPL route whose point is missing from the table', () => {
  const fpl = writeFplRoute('Trip', buildZigzag(2)).replace(
    '<identifier>TURN3',
    '<identifier>OTHER',
  );
  expect(readFileContent(fpl).document.routes[0].error).toBe(
    'Point 3 of the route has no usable position',
  );
});

it('keeps routes apart and whole across reading steps', () => {
  const routeXml = `<rte><name>Leg</name>${`<rtept lat="1" lon="1"><desc>${'x'.repeat(400)}</desc></rtept>`.repeat(90)}</rte>`;
  const { routes } = readFileContent(
    `<gpx>${routeXml.repeat(5)}</gpx>`,
  ).document;
  expect(routes.map(({ points }) => points.length)).toEqual([
    90, 90, 90, 90, 90,
  ]);
});

it('skips a long track once', () => {
  const gpx = `<gpx><trk><name>Log</name><trkseg>${'<trkpt lat="1" lon="1"/>'.repeat(5000)}</trkseg></trk></gpx>`;
  expect(readFileContent(gpx).document.skipped).toEqual([
    { name: 'Log', reason: 'A track, not a point or route' },
  ]);
});

it.each([writeGpxRoute, writeFplRoute])(
  'links an airport only when code and position agree, for %p',
  (writeRoute) => {
    const content = writeRoute('Trip', [
      buildAirportPoint('KPAO', 37.4611, -122.115),
      buildPoint('KSFO', 10, 10),
    ]);
    const { routes } = readFileContent(content, {
      findAirports: catalog.findByCode,
    }).document;
    expect(routes[0].points.map(({ airport }) => airport?.name)).toEqual([
      'Palo Alto Airport',
      undefined,
    ]);
  },
);

it('names GPX in the rejection of a GPX file', () => {
  expect(
    readFileContent('<gpx><wpt', { fileName: 'TRIP.GPX' }).rejection.title,
  ).toBe('Could not read this GPX file');
});
