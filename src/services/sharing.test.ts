import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { PAGE_SIZES } from 'formats/navLog/pageLayout';
import { deviceSharing } from 'services/sharing';

jest.mock('expo-print', () => ({
  printToFileAsync: jest.fn(async () => ({ uri: 'file:///cache/Print/1.pdf' })),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: jest.fn((...parts) => ({
    uri: parts.join('/'),
    create: jest.fn(),
    write: jest.fn(),
    move: jest.fn(),
  })),
}));

const findFile = (uri) =>
  File.mock.results.find(({ value }) => value.uri === uri).value;

beforeEach(jest.clearAllMocks);

it.each([
  ['png', 'base64', 'image/png'],
  ['gpx', 'utf8', 'application/gpx+xml'],
])(
  'writes a %s file as %s and shares its file URI',
  async (extension, encoding, mimeType) => {
    await deviceSharing.shareFile({
      baseName: 'Trip',
      extension,
      content: 'AAAA',
    });

    const uri = `file:///cache/Trip.${extension}`;
    expect(findFile(uri).write).toHaveBeenCalledWith('AAAA', { encoding });
    expect(shareAsync).toHaveBeenCalledWith(
      uri,
      expect.objectContaining({ mimeType }),
    );
  },
);

describe('a PDF', () => {
  beforeEach(() =>
    deviceSharing.sharePdf({
      baseName: 'Trip',
      html: '<p>Log</p>',
      pageSize: PAGE_SIZES.A5,
    }),
  );

  it('is printed at the chosen paper size', () => {
    expect(printToFileAsync).toHaveBeenCalledWith(
      expect.objectContaining({ html: '<p>Log</p>', width: 420, height: 595 }),
    );
  });

  it('is shared under its own name', () => {
    expect(findFile('file:///cache/Print/1.pdf').move).toHaveBeenCalledWith(
      findFile('file:///cache/Trip.pdf'),
      { overwrite: true },
    );
    expect(shareAsync).toHaveBeenCalledWith('file:///cache/Trip.pdf', {
      mimeType: 'application/pdf',
      UTI: 'com.adobe.pdf',
    });
  });
});
