import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import type { AppServices } from 'services/appServices';
import { deviceServices } from 'services/deviceServices';

import App from '../App';
import { browserFiles } from './browserFiles';
import { browserSharing } from './browserSharing';
import { createLocalBilling } from './localBilling';

const isBrowser = Platform.OS === 'web';

const services: AppServices = {
  ...deviceServices,
  ...(isBrowser && { files: browserFiles, sharing: browserSharing }),
  billing: createLocalBilling(
    deviceServices,
    () => !isBrowser || navigator.onLine,
  ),
};

registerRootComponent(() => <App services={services} />);
