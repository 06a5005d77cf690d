import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ReactElement } from 'react';

import { useSettings } from 'hooks/common/useSettings';
import BottomTabs from 'navigators/BottomTabs';
import AircraftEditorScreen from 'screens/aircraft/AircraftEditorScreen';
import DisclaimerScreen from 'screens/disclaimer/DisclaimerScreen';
import ImportPreviewScreen from 'screens/import/ImportPreviewScreen';
import PaywallScreen from 'screens/paywall/PaywallScreen';
import AirportDetailsScreen from 'screens/points/AirportDetailsScreen';
import PointPickerScreen from 'screens/points/PointPickerScreen';
import ExportScreen from 'screens/results/ExportScreen';
import HistoryScreen from 'screens/results/HistoryScreen';
import ResultsScreen from 'screens/results/ResultsScreen';
import SavedRoutesScreen from 'screens/routes/SavedRoutesScreen';
import TypeRouteScreen from 'screens/routes/TypeRouteScreen';
import RestorePreviewScreen from 'screens/settings/RestorePreviewScreen';
import WaypointEditorScreen from 'screens/waypoints/WaypointEditorScreen';
import WaypointExportScreen from 'screens/waypoints/WaypointExportScreen';
import { DARK_PALETTE, type Palette } from 'theme/colors';
import { usePalette } from 'theme/paletteContext';
import type { StackParams } from 'types/navigation';

const Stack = createNativeStackNavigator<StackParams>();

const createNavigationTheme = (palette: Palette): Theme => ({
  ...(palette === DARK_PALETTE ? DarkTheme : DefaultTheme),
  colors: {
    primary: palette.brand,
    background: palette.page,
    card: palette.card,
    text: palette.ink,
    border: palette.line,
    notification: palette.critical,
  },
});

const AppStack = (): ReactElement => {
  const palette = usePalette();
  const theme = useMemo(() => createNavigationTheme(palette), [palette]);
  const { settings } = useSettings();

  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {settings.disclaimerAccepted ? (
          <>
            <Stack.Screen name='Tabs' component={BottomTabs} />
            <Stack.Screen name='PointPicker' component={PointPickerScreen} />
            <Stack.Screen
              name='AirportDetails'
              component={AirportDetailsScreen}
            />
            <Stack.Screen name='TypeRoute' component={TypeRouteScreen} />
            <Stack.Screen name='SavedRoutes' component={SavedRoutesScreen} />
            <Stack.Screen name='History' component={HistoryScreen} />
            <Stack.Screen name='Results' component={ResultsScreen} />
            <Stack.Screen name='Export' component={ExportScreen} />
            <Stack.Screen name='Paywall' component={PaywallScreen} />
            <Stack.Screen
              name='WaypointEditor'
              component={WaypointEditorScreen}
            />
            <Stack.Screen
              name='WaypointExport'
              component={WaypointExportScreen}
            />
            <Stack.Screen
              name='ImportPreview'
              component={ImportPreviewScreen}
            />
            <Stack.Screen
              name='AircraftEditor'
              component={AircraftEditorScreen}
            />
            <Stack.Screen
              name='RestorePreview'
              component={RestorePreviewScreen}
            />
            <Stack.Screen name='Disclaimer' component={DisclaimerScreen} />
          </>
        ) : (
          <Stack.Screen name='FirstLaunch' component={DisclaimerScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
};

export default AppStack;
