import { createContext } from 'react';

import type { AirportSource } from 'services/airports/bundledAirports';
import type { BillingService } from 'services/billing';
import type { FileService } from 'services/files';
import type { SharingService } from 'services/sharing';
import type { KeyValueStorage } from 'services/storage/storageKeys';

/** Everything that an entry point hands to App. */
export interface AppServices {
  storage: KeyValueStorage;
  airports: AirportSource;
  files: FileService;
  sharing: SharingService;
  /** Without one, the Paywall says that purchases are not available. */
  billing?: BillingService;
  getCurrentDate: () => Date;
  createId: () => string;
}

export const ServicesContext = createContext<AppServices | undefined>(
  undefined,
);
