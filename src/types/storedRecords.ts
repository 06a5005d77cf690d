import type { AircraftProfile } from 'types/aircraftProfile';
import type { CalculationResult } from 'types/calculationResult';
import type { Entitlement } from 'types/entitlement';
import type { Route } from 'types/route';
import type { SavedRoute } from 'types/savedRoute';
import type { Settings } from 'types/settings';
import type { Waypoint } from 'types/waypoint';

/** Everything that is persisted, one storage key per property. */
export interface StoredRecords {
  waypoints: Waypoint[];
  aircraft: AircraftProfile[];
  route: Route;
  savedRoutes: SavedRoute[];
  history: CalculationResult[];
  settings: Settings;
  entitlement: Entitlement;
}

export type RecordName = keyof StoredRecords;

export type ReadFault = 'corrupt' | 'newerVersion' | 'readFailed';

export interface ReadProblem {
  recordName: RecordName;
  fault: ReadFault;
}
