import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { readCsvAirports } from './csvSource';
import { installEdition } from './installEdition';

const FILES = {
  '/airports.csv': [
    'name,extra,id,ident,type,latitude_deg,longitude_deg,elevation_ft,iso_country,iso_region,municipality,icao_code,iata_code,gps_code,local_code',
    '"Mill, ""Old"" Field",x,1,XA01,small_airport,50.5,8.25,,DE,DE-HE,Gießen,,,,',
    'Lake Base,x,2,XA02,seaplane_base,51,9,0,NA,NA-U-A,,,,,',
  ].join('\r\n'),
  '/runways.csv':
    'airport_ref,length_ft,width_ft,surface,lighted,closed,le_ident,he_ident\n1,2000,,GRS,0,1,09,27\n',
  '/airport-frequencies.csv':
    '\ufeffairport_ref,type,description,frequency_mhz\n1,INFO,Mill Info,122.805\n',
};

let server;
let source;
let targetDirectory;
let handleRequest;

const serveFiles = (files) => (request, response) =>
  response
    .writeHead(200, { 'last-modified': 'Fri, 07 Aug 2026 03:00:00 GMT' })
    .end(files[request.url]);

const serveAirports = (transformText) =>
  serveFiles({
    ...FILES,
    '/airports.csv': transformText(FILES['/airports.csv']),
  });

beforeEach(async () => {
  handleRequest = serveFiles(FILES);
  server = createServer((request, response) =>
    handleRequest(request, response),
  );
  await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));
  source = `http://127.0.0.1:${server.address().port}/`;
  targetDirectory = path.join(
    mkdtempSync(path.join(tmpdir(), 'legwork-')),
    'edition',
  );
  await installEdition({ source, targetDirectory });
});

afterEach(() => {
  server.close();
  server.closeAllConnections();
  rmSync(path.dirname(targetDirectory), { recursive: true });
});

it('reads columns by name and joins the three files', () => {
  expect(readCsvAirports(targetDirectory)).toMatchObject([
    {
      name: 'Mill, "Old" Field',
      lat: 50.5,
      lon: 8.25,
      elevationFt: undefined,
      region: 'HE',
      runways: [{ designator: '09/27', isClosed: true }],
      frequencies: [{ frequencyMhz: 122.805 }],
    },
    { ident: 'XA02', elevationFt: 0, isoCountry: 'NA', region: undefined },
  ]);
});

it('records the date that the server gives', () => {
  expect(
    readFileSync(path.join(targetDirectory, 'edition-date.txt'), 'utf8'),
  ).toBe('2026-08-07');
});

it('refuses an invalid date', async () => {
  await expect(
    installEdition({ source, targetDirectory, date: '07/08/2026' }),
  ).rejects.toThrow('YYYY-MM-DD');
});

it.each([
  ['HTTP status 503', (_request, response) => response.writeHead(503).end()],
  [
    'cut off',
    (_request, response) =>
      response
        .writeHead(200, { 'content-length': 9999 })
        .write('id,', () => response.destroy()),
  ],
  ['not a complete UTF-8 CSV', serveAirports((text) => text.slice(0, -4))],
  [
    'much smaller',
    serveAirports((text) => text.slice(0, text.lastIndexOf('\r\n'))),
  ],
  [
    'no column latitude_deg',
    serveAirports((text) => text.replace('latitude_deg', 'latitude_rad')),
  ],
  [
    'row 2: invalid value "95.5"',
    serveAirports((text) => text.replace('50.5', '95.5')),
  ],
])(
  'keeps the earlier edition after the error "%s"',
  async (message, faultyHandler) => {
    handleRequest = faultyHandler;
    await expect(installEdition({ source, targetDirectory })).rejects.toThrow(
      message,
    );
    expect(
      readFileSync(path.join(targetDirectory, 'airports.csv'), 'utf8'),
    ).toBe(FILES['/airports.csv']);
  },
);
