import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import type { PickedFile } from 'types/pickedFile';

export interface FileService {
  /** Resolves to undefined when the user cancels. */
  pickFile: () => Promise<PickedFile | undefined>;
  readBytes: (file: PickedFile) => Promise<Uint8Array>;
}

export const deviceFiles: FileService = {
  pickFile: async () => {
    // A KML MIME filter greys out real KML files, so any type is offered.
    const { assets } = await getDocumentAsync({
      type: '*/*',
      copyToCacheDirectory: true,
    });
    if (!assets) return undefined;
    const [{ name, uri }] = assets;
    // The picker's own size can be null.
    return { name, uri, sizeBytes: new File(uri).size };
  },
  readBytes: ({ uri }) => new File(uri).bytes(),
};
