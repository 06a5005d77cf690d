import { getDocumentAsync } from 'expo-document-picker';

import { deviceFiles } from 'services/files';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  File: jest.fn((uri) => ({
    size: uri.length,
    bytes: async () => Buffer.from(uri),
  })),
}));

it('offers every file type', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  await deviceFiles.pickFile();
  expect(getDocumentAsync).toHaveBeenCalledWith({
    type: '*/*',
    copyToCacheDirectory: true,
  });
});

it('returns nothing when the picker is cancelled', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await deviceFiles.pickFile()).toBeUndefined();
});

it('takes the size from the file when the picker gives none', async () => {
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ name: 'a.kml', uri: 'file:///a', size: null }],
  });
  expect(await deviceFiles.pickFile()).toEqual({
    name: 'a.kml',
    uri: 'file:///a',
    sizeBytes: 9,
  });
});

it('reads the bytes of the picked file', async () => {
  expect(await deviceFiles.readBytes({ uri: 'file:///a' })).toEqual(
    Buffer.from('file:///a'),
  );
});
