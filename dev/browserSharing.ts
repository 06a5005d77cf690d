import { FILE_TYPES, type SharingService } from 'services/sharing';

const downloadFile = (
  fileName: string,
  content: BlobPart,
  mimeType: string,
): void => {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
};

const decodeBase64 = (base64: string): Uint8Array<ArrayBuffer> =>
  Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));

/** Downloads what a phone would share. */
export const browserSharing: SharingService = {
  shareFile: async ({ baseName, extension, content }) =>
    downloadFile(
      `${baseName}.${extension}`,
      extension === 'png' ? decodeBase64(content) : content,
      FILE_TYPES[extension].mimeType,
    ),
  // A web page cannot write a PDF. This is the document that expo-print receives.
  sharePdf: async ({ baseName, html }) =>
    downloadFile(`${baseName}.html`, html, 'text/html'),
};
