import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { INITIAL_RECORDS } from 'constants/records';
import { addRecordsLoadedCase } from 'store/slices/recordEvents';
import type { Entitlement } from 'types/entitlement';

export const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState: INITIAL_RECORDS.entitlement,
  reducers: {
    freeCalculationUsed: (entitlement) => {
      entitlement.freeCalcsUsed += 1;
    },
    entitlementVerified: (
      entitlement,
      {
        payload,
      }: PayloadAction<{ state: Entitlement['state']; verifiedAt: string }>,
    ) => {
      // A store may report a lapsed subscription as no purchase at all.
      const hadSubscription =
        entitlement.state === 'subscribed' || entitlement.state === 'expired';
      entitlement.state =
        payload.state === 'free' && hadSubscription ? 'expired' : payload.state;
      entitlement.lastVerifiedAt = payload.verifiedAt;
    },
  },
  extraReducers: (builder) => addRecordsLoadedCase(builder, 'entitlement'),
});

export const { freeCalculationUsed, entitlementVerified } =
  entitlementSlice.actions;
