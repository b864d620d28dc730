import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type DashboardTabParamList = {
  Speed: undefined;
  Lean: undefined;
  GForce: undefined;
  Altitude: undefined;
  Sunset: undefined;
};

export type SettingsSection =
  'display' | 'phones' | 'projection' | 'ride' | 'certificate' | 'system';

export type RootStackParamList = {
  FirstRun: undefined;
  Pairing: undefined;
  Home: undefined;
  Projection: undefined;
  ConnectionCheck: undefined;
  Dashboard: NavigatorScreenParams<DashboardTabParamList> | undefined;
  Calibration: undefined;
  Trips: undefined;
  Apps: undefined;
  Settings: { section: SettingsSection } | undefined;
  Language: undefined;
  KeyTest: undefined;
  Licenses: { name: string } | undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- types `useNavigation` by declaration merging.
    interface RootParamList extends RootStackParamList {}
  }
}
