import type { NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { PickedFile } from 'types/pickedFile';

/** Where a picked point goes: before an index, at the end, or as the alternate. */
export type PointTarget = number | 'end' | 'alternate';

export type TabParams = {
  Plan: undefined;
  Waypoints: undefined;
  Aircraft: undefined;
  Settings: undefined;
};

export type StackParams = {
  FirstLaunch: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Disclaimer: undefined;
  PointPicker: { target: PointTarget };
  AirportDetails: { ident: string; target?: PointTarget };
  TypeRoute: undefined;
  SavedRoutes: undefined;
  History: undefined;
  Results: { resultId: string };
  Export: { resultId: string };
  Paywall: { hasPendingCalculation: boolean };
  WaypointEditor: {
    waypointId?: string;
    initialText?: string;
    target?: PointTarget;
  };
  ImportPreview: { file: PickedFile };
  WaypointExport: undefined;
  AircraftEditor: { aircraftId?: string; isForPlan?: boolean };
  RestorePreview: { file: PickedFile };
};

export type StackNavigation = NativeStackNavigationProp<StackParams>;

export type StackScreenProps<Name extends keyof StackParams> =
  NativeStackScreenProps<StackParams, Name>;
