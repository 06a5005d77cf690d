import { PRESET_PROFILES } from 'constants/presets';
import type { RecordName, StoredRecords } from 'types/storedRecords';

/** The records of a fresh install. */
export const INITIAL_RECORDS: StoredRecords = {
  waypoints: [],
  aircraft: PRESET_PROFILES,
  route: {
    id: 'c1f4a6de-3b0e-4d57-8a41-5f2b9e7c0d18',
    aircraftId: PRESET_PROFILES[0].id,
    points: [],
    updatedAt: PRESET_PROFILES[0].updatedAt,
  },
  savedRoutes: [],
  history: [],
  settings: {
    distanceUnit: 'NM',
    disclaimerAccepted: false,
    appearance: 'system',
    paperSize: 'A5',
  },
  entitlement: { state: 'free', freeCalcsUsed: 0 },
};

export const RECORD_NAMES = Object.keys(INITIAL_RECORDS) as RecordName[];

export const RECORD_LABELS: Record<RecordName, string> = {
  waypoints: 'waypoints',
  aircraft: 'aircraft',
  route: 'current route',
  savedRoutes: 'saved routes',
  history: 'history',
  settings: 'settings',
  entitlement: 'purchase status',
};
