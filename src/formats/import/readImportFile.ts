import { MAX_IMPORT_BYTES } from 'constants/limits';
import { createDuplicateFinder } from 'formats/import/duplicates';
import {
  createFplReader,
  FPL_RECORD_TAGS,
  FPL_TEXT_TAGS,
} from 'formats/import/fplReader';
import {
  createGpxReader,
  GPX_RECORD_TAGS,
  GPX_TEXT_TAGS,
} from 'formats/import/gpxReader';
import type { ChunkReader } from 'formats/import/importedPoint';
import { finalizeRoute } from 'formats/import/importedRoutes';
import {
  createKmlReader,
  KML_RECORD_TAGS,
  KML_TEXT_TAGS,
} from 'formats/import/kmlReader';
import {
  FileContentError,
  splitXml,
  type ChunkRules,
} from 'formats/xml/xmlChunks';
import { getName, parseXml } from 'formats/xml/xmlTree';
import type { Airport } from 'types/airport';
import type { ImportDocument, ImportFormat } from 'types/importDocument';
import type { Waypoint } from 'types/waypoint';

const FORMATS: {
  format: ImportFormat;
  rootTag: string;
  createReader: (document: ImportDocument) => ChunkReader;
}[] = [
  { format: 'kml', rootTag: 'kml', createReader: createKmlReader },
  { format: 'gpx', rootTag: 'gpx', createReader: createGpxReader },
  { format: 'fpl', rootTag: 'flight-plan', createReader: createFplReader },
];

const CHUNK_RULES: ChunkRules = {
  recordTags: new Set([
    ...KML_RECORD_TAGS,
    ...GPX_RECORD_TAGS,
    ...FPL_RECORD_TAGS,
  ]),
  textTags: new Map(
    Object.entries({ ...KML_TEXT_TAGS, ...GPX_TEXT_TAGS, ...FPL_TEXT_TAGS }),
  ),
};

const UNKNOWN_FORMAT_REASON = 'It is not KML, GPX or FPL.';
const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
const LESS_THAN_BYTE = 0x3c;
const DECODE_STEP_BYTES = 128_000;
const DECODE_PROGRESS_SHARE = 0.1;

export interface ImportRejection {
  title: string;
  reason: string;
}

export type ImportReading =
  | { document: ImportDocument; rejection?: never }
  | { document?: never; rejection: ImportRejection };

export interface ImportContext {
  /** Only words the rejection; the content decides the format. */
  fileName: string;
  library: Waypoint[];
  findAirports: (code: string) => Airport[];
}

export const createRejection = (
  fileName: string,
  reason: string,
): ImportRejection => {
  const formatName = /\.(gpx|fpl)$/i.exec(fileName)?.[1].toUpperCase() ?? 'KML';
  return { title: `Could not read this ${formatName} file`, reason };
};

export const checkImportSize = (
  fileName: string,
  sizeBytes: number,
): ImportRejection | undefined =>
  sizeBytes > MAX_IMPORT_BYTES
    ? createRejection(fileName, 'It is too large. The limit is 5 MB.')
    : undefined;

/** Cuts only at `<`, which is never part of a multi-byte character. */
function* decodeUtf8(bytes: Uint8Array): Generator<number, string> {
  const parts: string[] = [];
  let start = 0;
  while (start < bytes.length) {
    const boundary = bytes.indexOf(LESS_THAN_BYTE, start + DECODE_STEP_BYTES);
    const end = boundary === -1 ? bytes.length : boundary;
    try {
      parts.push(
        new TextDecoder('utf-8', { fatal: true }).decode(
          bytes.subarray(start, end),
        ),
      );
    } catch {
      throw new FileContentError(
        'It is not UTF-8 text. Save it again as UTF-8.',
      );
    }
    start = end;
    yield (DECODE_PROGRESS_SHARE * end) / bytes.length;
  }
  return parts.join('');
}

function* readDocument(
  text: string,
  { library, findAirports }: ImportContext,
): Generator<number, ImportDocument> {
  if (text === '') throw new FileContentError('It is empty.');
  if (!text.startsWith('<')) throw new FileContentError(UNKNOWN_FORMAT_REASON);

  const document: ImportDocument = {
    format: 'kml',
    points: [],
    skipped: [],
    routes: [],
    hasNetworkLink: false,
  };
  const findDuplicate = createDuplicateFinder(library);
  let readChunk: ChunkReader | undefined;

  for (const { xml, reopenedDepth, endOffset } of splitXml(text, CHUNK_RULES)) {
    const root = parseXml(xml);
    if (!readChunk) {
      const match = FORMATS.find(({ rootTag }) => rootTag === getName(root));
      if (!match) throw new FileContentError(UNKNOWN_FORMAT_REASON);
      document.format = match.format;
      readChunk = match.createReader(document);
    }
    const previousCount = document.points.length;
    readChunk(root, reopenedDepth);
    for (const point of document.points.slice(previousCount))
      point.duplicateOf = findDuplicate(point.fields);
    yield (
      DECODE_PROGRESS_SHARE +
      ((1 - DECODE_PROGRESS_SHARE) * endOffset) / text.length
    );
  }

  for (const [index, route] of document.routes.entries()) {
    finalizeRoute(route, index, findAirports);
    yield 1;
  }
  return document;
}

/** Reads a KML, GPX or FPL file in short steps, yielding its progress from 0 to 1. */
export function* readImportFile(
  bytes: Uint8Array,
  context: ImportContext,
): Generator<number, ImportReading> {
  const sizeRejection = checkImportSize(context.fileName, bytes.length);
  if (sizeRejection) return { rejection: sizeRejection };
  if (ZIP_SIGNATURE.every((byte, index) => bytes[index] === byte)) {
    return {
      rejection: {
        title: 'Unzip KMZ and import the KML',
        reason: 'This file is a zip archive.',
      },
    };
  }

  try {
    const text = yield* decodeUtf8(bytes);
    return { document: yield* readDocument(text.trim(), context) };
  } catch (error) {
    if (error instanceof FileContentError)
      return { rejection: createRejection(context.fileName, error.message) };
    throw error;
  }
}
