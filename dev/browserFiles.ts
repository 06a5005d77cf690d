import { getDocumentAsync } from 'expo-document-picker';

import type { FileService } from 'services/files';

const filesByUri = new Map<string, File>();

export const browserFiles: FileService = {
  pickFile: async () => {
    const { assets } = await getDocumentAsync({ type: '*/*', base64: false });
    const asset = assets?.[0];
    if (!asset?.file) return undefined;
    filesByUri.set(asset.uri, asset.file);
    return { name: asset.name, uri: asset.uri, sizeBytes: asset.file.size };
  },
  readBytes: async ({ uri }) => {
    const file = filesByUri.get(uri);
    if (!file) throw new Error(`No picked file has the uri ${uri}`);
    return new Uint8Array(await file.arrayBuffer());
  },
};
