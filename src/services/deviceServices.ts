import AsyncStorage from '@react-native-async-storage/async-storage';
import { getRandomBytes } from 'expo-crypto';
import { v4 as createUuid } from 'uuid';

import { bundledAirports } from 'services/airports/bundledAirports';
import type { AppServices } from 'services/appServices';
import { deviceFiles } from 'services/files';
import { deviceSharing } from 'services/sharing';

export const deviceServices: AppServices = {
  storage: AsyncStorage,
  airports: bundledAirports,
  files: deviceFiles,
  sharing: deviceSharing,
  getCurrentDate: () => new Date(),
  // Hermes has no global crypto for uuid to use.
  createId: () => createUuid({ random: getRandomBytes(16) }),
};
