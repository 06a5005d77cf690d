import {
  AIRPORT_TYPES,
  type Airport,
  type AirportFacilities,
} from 'types/airport';
import type { Position } from 'types/position';
import { foldText, listSpellings } from 'utils/searchText';

export const FIELD_SEPARATOR = '|';
const LIST_SEPARATOR = ';';
const SECTION_SEPARATOR = '~';

type Field = string | number | undefined;

const encodeFields = (fields: Field[]): string =>
  fields
    .map((field) =>
      String(field ?? '').replace(/[^ -}]+|[%|;]/g, (run) =>
        encodeURIComponent(run).replace(/~/g, '%7E'),
      ),
    )
    .join(FIELD_SEPARATOR)
    .replace(/\|+$/, '');

const decodeFields = (text: string): (string | undefined)[] =>
  text
    .split(FIELD_SEPARATOR)
    .map((field) => decodeURIComponent(field) || undefined);

const decodeNumber = (field: string | undefined): number | undefined =>
  field === undefined ? undefined : Number(field);

/** Spells each non-ASCII character of folded text in capitals, which folded text never holds. */
export const encodeSearchText = (foldedText: string): string =>
  foldedText.replace(/[\u0080-\uffff]/g, (character) => {
    const hexDigits = character
      .charCodeAt(0)
      .toString(16)
      .padStart(4, '0')
      .toUpperCase();
    return `U${hexDigits.replace(/\d/g, (digit) => 'GHIJKLMNOP'[Number(digit)])}`;
  });

/** Every word gets a leading space, so " san" matches only at the start of a word. */
const encodeSearchField = (text = ''): string => {
  const foldedText = encodeSearchText(foldText(text));
  return foldedText && ` ${foldedText}`;
};

const restoreCode = (searchField: string): string =>
  searchField.slice(1).toUpperCase().replaceAll(' ', '-');

const restoreName = (searchField: string): string =>
  searchField
    .slice(1)
    .split(' ')
    .map((word) => word.charAt(0).toUpperCase() + word.slice(1))
    .join(' ');

const listCodes = (airport: Airport): (string | undefined)[] => [
  airport.ident,
  airport.icaoCode,
  airport.iataCode,
  airport.gpsCode,
  airport.localCode,
];

/** Returns ` ident| icao| iata| gps| local| name; municipality; digraph spelling`, folded. */
export const encodeSearchLine = (airport: Airport): string => {
  const digraphSpellings = listSpellings(
    `${airport.name} ${airport.municipality ?? ''}`,
  ).slice(1);
  const names = [airport.name, airport.municipality, ...digraphSpellings].map(
    encodeSearchField,
  );
  return [
    ...listCodes(airport).map(encodeSearchField),
    names.join(LIST_SEPARATOR),
  ].join(FIELD_SEPARATOR);
};

/** Holds a name or code only when it cannot be restored from the search line. */
export const encodeAttributeLine = (airport: Airport): string => {
  const omitIfRestorable = (
    text: string | undefined,
    restoreText: (field: string) => string,
  ): Field =>
    restoreText(encodeSearchField(text)) === text ? undefined : text;

  return encodeFields([
    airport.id,
    AIRPORT_TYPES.indexOf(airport.type),
    airport.isoCountry,
    airport.region,
    airport.elevationFt,
    omitIfRestorable(airport.name, restoreName),
    omitIfRestorable(airport.municipality, restoreName),
    ...listCodes(airport).map((code) => omitIfRestorable(code, restoreCode)),
  ]);
};

export const decodeAirport = (
  searchLine: string,
  attributeLine: string,
  { lat, lon }: Position,
): Airport => {
  const [
    id,
    typeIndex,
    isoCountry = '',
    region,
    elevationFt,
    name,
    municipality,
    ...codes
  ] = decodeFields(attributeLine);
  const searchFields = searchLine.split(FIELD_SEPARATOR);
  const [foldedName, foldedMunicipality] =
    searchFields[5].split(LIST_SEPARATOR);
  const getCode = (index: number): string =>
    codes[index] ?? restoreCode(searchFields[index]);

  return {
    id: Number(id),
    ident: getCode(0),
    type: AIRPORT_TYPES[Number(typeIndex)],
    name: name ?? restoreName(foldedName),
    lat,
    lon,
    elevationFt: decodeNumber(elevationFt),
    isoCountry,
    region,
    municipality:
      municipality ?? (restoreName(foldedMunicipality) || undefined),
    icaoCode: getCode(1) || undefined,
    iataCode: getCode(2) || undefined,
    gpsCode: getCode(3) || undefined,
    localCode: getCode(4) || undefined,
  };
};

export const encodeFacilityLine = ({
  runways,
  frequencies,
}: AirportFacilities): string => {
  const runwayRows = runways.map((runway) => [
    runway.designator,
    runway.lengthFt,
    runway.widthFt,
    runway.surface,
    Number(runway.isLighted),
    runway.isClosed ? 1 : undefined,
  ]);
  const frequencyRows = frequencies.map(
    ({ frequencyMhz, type, description }) => [frequencyMhz, type, description],
  );
  return [runwayRows, frequencyRows]
    .map((rows) => rows.map(encodeFields).join(LIST_SEPARATOR))
    .join(SECTION_SEPARATOR);
};

export const decodeFacilities = (line: string): AirportFacilities => {
  const [runwayRows, frequencyRows] = line
    .split(SECTION_SEPARATOR)
    .map((section) =>
      section.split(LIST_SEPARATOR).filter(Boolean).map(decodeFields),
    );
  return {
    runways: runwayRows.map(
      ([designator, lengthFt, widthFt, surface, lighted, closed]) => ({
        designator,
        lengthFt: decodeNumber(lengthFt),
        widthFt: decodeNumber(widthFt),
        surface,
        isLighted: lighted === '1',
        isClosed: closed === '1',
      }),
    ),
    frequencies: frequencyRows.map(
      ([frequencyMhz, type = '', description]) => ({
        type,
        description,
        frequencyMhz: Number(frequencyMhz),
      }),
    ),
  };
};
