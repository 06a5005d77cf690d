import type { PointSnapshot } from 'types/routePoint';
import type { Waypoint, WaypointFields } from 'types/waypoint';

export type ImportFormat = Exclude<Waypoint['source'], 'manual'>;

export interface ImportedPoint {
  fields: WaypointFields;
  isNameShortened: boolean;
  areNotesShortened: boolean;
  /** The library waypoint or earlier point of the file that this one repeats. */
  duplicateOf?: Waypoint | WaypointFields;
  /** The catalog airport that this route point stands for. */
  airport?: PointSnapshot;
}

export interface SkippedItem {
  name: string;
  reason: string;
}

export interface RouteCandidate {
  name: string;
  points: ImportedPoint[];
  /** Why the route cannot be saved. Its points can still become waypoints. */
  error?: string;
}

export interface ImportDocument {
  format: ImportFormat;
  points: ImportedPoint[];
  skipped: SkippedItem[];
  routes: RouteCandidate[];
  hasNetworkLink: boolean;
}
