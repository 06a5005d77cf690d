import { combineSlices } from '@reduxjs/toolkit';

import { aircraftSlice } from 'store/slices/aircraftSlice';
import { entitlementSlice } from 'store/slices/entitlementSlice';
import { historySlice } from 'store/slices/historySlice';
import { routeSlice } from 'store/slices/routeSlice';
import { savedRoutesSlice } from 'store/slices/savedRoutesSlice';
import { settingsSlice } from 'store/slices/settingsSlice';
import { transientSlice } from 'store/slices/transientSlice';
import { waypointsSlice } from 'store/slices/waypointsSlice';

export const rootReducer = combineSlices(
  aircraftSlice,
  entitlementSlice,
  historySlice,
  routeSlice,
  savedRoutesSlice,
  settingsSlice,
  transientSlice,
  waypointsSlice,
);

export type RootState = ReturnType<typeof rootReducer>;
