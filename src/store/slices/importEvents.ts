import { createAction } from '@reduxjs/toolkit';

import type { SavedRoute } from 'types/savedRoute';
import type { Waypoint } from 'types/waypoint';

export interface CompletedImport {
  waypoints: Waypoint[];
  routes: SavedRoute[];
  skippedCount: number;
}

export const fileImported = createAction<CompletedImport>(
  'import/fileImported',
);

export const importUndone = createAction<CompletedImport>(
  'import/importUndone',
);
