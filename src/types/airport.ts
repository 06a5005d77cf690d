import type { Position } from 'types/position';

export const AIRPORT_TYPES = [
  'large_airport',
  'medium_airport',
  'small_airport',
  'heliport',
  'seaplane_base',
  'balloonport',
  'closed',
] as const;

export type AirportType = (typeof AIRPORT_TYPES)[number];

export interface Airport extends Position {
  id: number;
  /** The database key, which is often not the charted code. */
  ident: string;
  type: AirportType;
  name: string;
  elevationFt?: number;
  isoCountry: string;
  /** The subdivision without its country prefix: CA for US-CA. */
  region?: string;
  municipality?: string;
  icaoCode?: string;
  iataCode?: string;
  gpsCode?: string;
  localCode?: string;
}

export interface Runway {
  designator?: string;
  lengthFt?: number;
  widthFt?: number;
  surface?: string;
  isLighted: boolean;
  isClosed: boolean;
}

export interface Frequency {
  type: string;
  description?: string;
  frequencyMhz: number;
}

export interface AirportFacilities {
  runways: Runway[];
  frequencies: Frequency[];
}

export type DetailedAirport = Airport & AirportFacilities;

export interface AirportEdition {
  /** YYYY-MM-DD. */
  date: string;
  airportCount: number;
  source: 'ourairports' | 'package';
}
