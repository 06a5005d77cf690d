import { useState, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import CrashRecovery from 'components/CrashRecovery';
import OverlayHost from 'components/overlay/OverlayHost';
import ToastHost from 'components/ToastHost';
import AppStack from 'navigators/AppStack';
import StartupLoader from 'navigators/StartupLoader';
import { ServicesContext, type AppServices } from 'services/appServices';
import { createAppStore } from 'store/createAppStore';

interface Props {
  services: AppServices;
}

const App = ({ services }: Props): ReactElement => {
  const [store] = useState(() => createAppStore(services));

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ServicesContext value={services}>
          <Provider store={store}>
            <StartupLoader>
              <CrashRecovery>
                <OverlayHost>
                  <AppStack />
                </OverlayHost>
              </CrashRecovery>
              <ToastHost />
            </StartupLoader>
          </Provider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};

export default App;
