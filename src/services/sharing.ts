import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { PAGE_MARGIN_PT, type PageSize } from 'formats/navLog/pageLayout';

export const FILE_TYPES = {
  png: { mimeType: 'image/png', UTI: 'public.png' },
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
  gpx: { mimeType: 'application/gpx+xml', UTI: 'com.topografix.gpx' },
  kml: {
    mimeType: 'application/vnd.google-earth.kml+xml',
    UTI: 'com.google.earth.kml',
  },
  fpl: { mimeType: 'application/xml', UTI: 'public.xml' },
  txt: { mimeType: 'text/plain', UTI: 'public.plain-text' },
  json: { mimeType: 'application/json', UTI: 'public.json' },
};

export interface OutgoingFile {
  baseName: string;
  extension: Exclude<keyof typeof FILE_TYPES, 'pdf'>;
  /** Base64 for a PNG, text for any other file. */
  content: string;
}

export interface OutgoingPdf {
  baseName: string;
  html: string;
  pageSize: PageSize;
}

/** Both methods also resolve when the user cancels the share sheet. */
export interface SharingService {
  shareFile: (file: OutgoingFile) => Promise<void>;
  sharePdf: (pdf: OutgoingPdf) => Promise<void>;
}

export const deviceSharing: SharingService = {
  shareFile: async ({ baseName, extension, content }) => {
    const file = new File(Paths.cache, `${baseName}.${extension}`);
    file.create({ overwrite: true });
    file.write(content, { encoding: extension === 'png' ? 'base64' : 'utf8' });
    await shareAsync(file.uri, FILE_TYPES[extension]);
  },
  sharePdf: async ({ baseName, html, pageSize }) => {
    const { uri } = await printToFileAsync({
      html,
      width: pageSize.widthPt,
      height: pageSize.heightPt,
      // iOS takes its margins from here, Android from the @page rule.
      margins: {
        top: PAGE_MARGIN_PT,
        right: PAGE_MARGIN_PT,
        bottom: PAGE_MARGIN_PT,
        left: PAGE_MARGIN_PT,
      },
      // Without this, Android applies the system font scale to the page.
      textZoom: 100,
    });
    const file = new File(Paths.cache, `${baseName}.pdf`);
    await new File(uri).move(file, { overwrite: true });
    await shareAsync(file.uri, FILE_TYPES.pdf);
  },
};
