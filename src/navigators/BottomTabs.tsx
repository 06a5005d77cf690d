import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ComponentType, ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Icon, { type IconName } from 'components/Icon';
import AircraftScreen from 'screens/aircraft/AircraftScreen';
import PlanScreen from 'screens/plan/PlanScreen';
import SettingsScreen from 'screens/settings/SettingsScreen';
import WaypointsScreen from 'screens/waypoints/WaypointsScreen';
import { usePalette } from 'theme/paletteContext';
import { TEXT_STYLES } from 'theme/tokens';
import type { TabParams } from 'types/navigation';

const TAB_BAR_HEIGHT = 58;

const TAB_DEFINITIONS: {
  name: keyof TabParams;
  component: ComponentType;
  icon: IconName;
  activeIcon: IconName;
}[] = [
  {
    name: 'Plan',
    component: PlanScreen,
    icon: 'navigate-outline',
    activeIcon: 'navigate',
  },
  {
    name: 'Waypoints',
    component: WaypointsScreen,
    icon: 'location-outline',
    activeIcon: 'location',
  },
  {
    name: 'Aircraft',
    component: AircraftScreen,
    icon: 'airplane-outline',
    activeIcon: 'airplane',
  },
  {
    name: 'Settings',
    component: SettingsScreen,
    icon: 'settings-outline',
    activeIcon: 'settings',
  },
];

const Tab = createBottomTabNavigator<TabParams>();

const BottomTabs = (): ReactElement => {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: palette.secondary,
        // The bar has a fixed height, as the system's own tab bars do.
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: { ...TEXT_STYLES.caption, fontFamily: 'System' },
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
      }}
    >
      {TAB_DEFINITIONS.map(({ name, component, icon, activeIcon }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={{
            tabBarAccessibilityLabel: name,
            tabBarIcon: ({ focused }) => (
              <Icon
                name={focused ? activeIcon : icon}
                size={22}
                color={focused ? 'brand' : 'secondary'}
              />
            ),
          }}
        />
      ))}
    </Tab.Navigator>
  );
};

export default BottomTabs;
