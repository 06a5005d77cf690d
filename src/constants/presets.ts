import type { AircraftProfile } from 'types/aircraftProfile';

type PresetRow = [
  presetKey: string,
  name: string,
  variant: string,
  cruiseTasKt: number,
  fuelBurnPerHour: number,
  usableFuel: number,
  taxiFuel: number,
];

// Append only: a row's index is part of its id. Sources are in docs/data.md.
const PRESET_ROWS: PresetRow[] = [
  ['c172', 'Cessna 172', '172M', 116, 8.3, 38, 1.1],
  ['pa28', 'Piper PA-28', 'PA-28-161', 107, 9.2, 48, 1.2],
  ['c182', 'Cessna 182', '182T', 138, 13, 87, 1.7],
  ['sr22', 'Cirrus SR22', 'SR22, early', 157, 15.3, 81, 1.5],
  ['pa32', 'Piper PA-32', 'PA-32-300', 140, 17, 83.6, 2],
  ['be36', 'Beechcraft Bonanza', 'G36', 168, 17, 74, 2.2],
  ['m20', 'Mooney M20', 'M20J', 160, 11.5, 64, 1.5],
  ['pa24', 'Piper PA-24 Comanche', 'PA-24-250', 150, 13.5, 56, 1.5],
  ['da40', 'Diamond DA40', 'DA40-180', 137, 9.2, 40, 1.5],
  ['pa18', 'Piper PA-18', 'PA-18-150', 95, 9, 35.8, 1],
];

/** Ids are the same on every install, so a backup matches presets across devices. */
export const PRESET_PROFILES: AircraftProfile[] = PRESET_ROWS.map(
  (
    [presetKey, name, , cruiseTasKt, fuelBurnPerHour, usableFuel, taxiFuel],
    index,
  ) => ({
    id: `7e9d0c52-41b6-4f0a-9c3e-${String(index + 1).padStart(12, '0')}`,
    name,
    cruiseTasKt,
    fuelBurnPerHour,
    fuelUnit: 'USG',
    taxiFuel,
    reserveMin: 45,
    usableFuel,
    isPreset: true,
    presetKey,
    updatedAt: '2027-01-01T00:00:00.000Z',
  }),
);

export const PRESET_VARIANTS: ReadonlyMap<string | undefined, string> = new Map(
  PRESET_ROWS.map(([presetKey, , variant]) => [presetKey, variant]),
);
