import { z } from 'zod';

import { AIRPORT_TYPES, type DetailedAirport } from 'types/airport';
import { positionSchema } from 'types/position';

export const TABLE_NAMES = [
  'airports',
  'runways',
  'airport-frequencies',
] as const;

export type TableName = (typeof TABLE_NAMES)[number];

/** Returns the rows of a table as text, keyed by OurAirports' column names. */
export type TableReader = (tableName: TableName) => Record<string, string>[];

const requiredText = z.string().trim().min(1);
const optionalText = z.string().transform((text) => text.trim() || undefined);
const requiredNumber = requiredText.transform(Number).pipe(z.number());
const optionalNumber = optionalText
  .transform((text) => (text ? Number(text) : undefined))
  .pipe(z.number().optional());
const flag = z
  .string()
  .trim()
  .pipe(z.enum(['', '0', '1']))
  .transform((text) => text === '1');

const airportRowSchema = z.object({
  id: requiredNumber,
  ident: requiredText,
  type: requiredText.pipe(z.enum(AIRPORT_TYPES)),
  name: requiredText,
  latitude_deg: requiredNumber.pipe(positionSchema.shape.lat),
  longitude_deg: requiredNumber.pipe(positionSchema.shape.lon),
  elevation_ft: optionalNumber,
  iso_country: z.string().trim(),
  iso_region: optionalText,
  municipality: optionalText,
  icao_code: optionalText,
  iata_code: optionalText,
  gps_code: optionalText,
  local_code: optionalText,
});

const runwayRowSchema = z.object({
  airport_ref: requiredNumber,
  length_ft: optionalNumber,
  width_ft: optionalNumber,
  surface: optionalText,
  lighted: flag,
  closed: flag,
  le_ident: optionalText,
  he_ident: optionalText,
});

const frequencyRowSchema = z.object({
  airport_ref: requiredNumber,
  type: z.string().trim(),
  description: optionalText,
  frequency_mhz: optionalNumber,
});

const parseTable = <T>(
  readTable: TableReader,
  tableName: TableName,
  schema: z.ZodType<T>,
): T[] => {
  const rows = readTable(tableName);
  if (rows.length === 0) throw new Error(`${tableName}.csv has no rows`);
  return rows.map((row, index) => {
    const parsed = schema.safeParse(row);
    if (parsed.success) return parsed.data;
    const column = String(parsed.error.issues[0].path[0]);
    throw new Error(
      column in row
        ? `${tableName}.csv, row ${index + 2}: invalid value "${row[column]}" in column ${column}`
        : `${tableName}.csv has no column ${column}`,
    );
  });
};

/** Strips the country prefix. OurAirports uses U-A for "unassigned". */
const parseRegion = (isoRegion = ''): string | undefined => {
  const region = isoRegion.slice(3);
  return region === '' || region === 'U-A' ? undefined : region;
};

/** The sources use 0 and −1 for an unknown dimension. */
const keepPositive = (value = 0): number | undefined =>
  value > 0 ? value : undefined;

/** Validates the three tables and joins them by airport id. */
export const joinTables = (readTable: TableReader): DetailedAirport[] => {
  const airports = new Map<number, DetailedAirport>();

  for (const row of parseTable(readTable, 'airports', airportRowSchema)) {
    airports.set(row.id, {
      id: row.id,
      ident: row.ident,
      type: row.type,
      name: row.name,
      lat: row.latitude_deg,
      lon: row.longitude_deg,
      elevationFt: row.elevation_ft,
      isoCountry: row.iso_country,
      region: parseRegion(row.iso_region),
      municipality: row.municipality,
      icaoCode: row.icao_code,
      iataCode: row.iata_code,
      gpsCode: row.gps_code,
      localCode: row.local_code,
      runways: [],
      frequencies: [],
    });
  }
  for (const row of parseTable(readTable, 'runways', runwayRowSchema)) {
    airports.get(row.airport_ref)?.runways.push({
      designator:
        [row.le_ident, row.he_ident].filter(Boolean).join('/') || undefined,
      lengthFt: keepPositive(row.length_ft),
      widthFt: keepPositive(row.width_ft),
      surface: row.surface,
      isLighted: row.lighted,
      isClosed: row.closed,
    });
  }
  for (const row of parseTable(
    readTable,
    'airport-frequencies',
    frequencyRowSchema,
  )) {
    if (!row.frequency_mhz) continue;
    airports.get(row.airport_ref)?.frequencies.push({
      type: row.type,
      description: row.description === row.type ? undefined : row.description,
      frequencyMhz: row.frequency_mhz,
    });
  }
  return [...airports.values()];
};
