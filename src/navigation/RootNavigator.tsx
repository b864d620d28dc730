/* eslint-disable @typescript-eslint/no-require-imports -- `getComponent` loads a screen on first use. */
import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { useServices } from '@/hooks/useServices';
import { useTranslator } from '@/i18n/TranslatorContext';
import { HomeScreen } from '@/screens/Home/HomeScreen';
import { useTheme } from '@/theme/ThemeProvider';

import { navigationRef } from './navigationRef';
import type { RootStackParamList } from './types';
import { useLastDashboardTab } from './useLastDashboardTab';
import { useLauncherBackKey } from './useLauncherBackKey';
import { useNavigationEvents } from './useNavigationEvents';

const Stack = createNativeStackNavigator<RootStackParamList>();

const LAZY_SCREENS = {
  FirstRun: () => require('@/screens/FirstRun/FirstRunScreen').FirstRunScreen,
  Pairing: () => require('@/screens/Pairing/PairingScreen').PairingScreen,
  Projection: () => require('@/screens/Projection/ProjectionScreen').ProjectionScreen,
  ConnectionCheck: () =>
    require('@/screens/ConnectionCheck/ConnectionCheckScreen').ConnectionCheckScreen,
  Dashboard: () => require('@/screens/Dashboard/DashboardScreen').DashboardScreen,
  Calibration: () => require('@/screens/Calibration/CalibrationScreen').CalibrationScreen,
  Trips: () => require('@/screens/Trips/TripsScreen').TripsScreen,
  Apps: () => require('@/screens/Apps/AppsScreen').AppsScreen,
  Settings: () => require('@/screens/Settings/SettingsScreen').SettingsScreen,
  Language: () => require('@/screens/Settings/LanguageScreen').LanguageScreen,
  KeyTest: () => require('@/screens/Settings/KeyTestScreen').KeyTestScreen,
  Licenses: () => require('@/screens/Settings/LicensesScreen').LicensesScreen,
};

const LAZY_SCREEN_NAMES = Object.keys(LAZY_SCREENS) as (keyof typeof LAZY_SCREENS)[];

export function RootNavigator() {
  const { settingsStore } = useServices();
  const { isDark, colors } = useTheme();
  const { isRtl } = useTranslator();
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const { dashboardParams, recordDashboardTab } = useLastDashboardTab();
  useLauncherBackKey();
  useNavigationEvents();

  return (
    <NavigationContainer
      ref={navigationRef}
      direction={isRtl ? 'rtl' : 'ltr'}
      onStateChange={recordDashboardTab}
      documentTitle={{ enabled: false }}
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}
    >
      <Stack.Navigator
        initialRouteName={settingsStore.getState().safetyAccepted ? 'Home' : 'FirstRun'}
        // A surface view cannot fade or slide with its screen.
        screenOptions={{ headerShown: false, animation: 'none' }}
      >
        <Stack.Screen name="Home" component={HomeScreen} />
        {LAZY_SCREEN_NAMES.map((name) => (
          <Stack.Screen
            key={name}
            name={name}
            getComponent={LAZY_SCREENS[name]}
            initialParams={name === 'Dashboard' ? dashboardParams : undefined}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
