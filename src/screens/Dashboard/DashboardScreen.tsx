import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Screen } from '@/components/Screen';
import { useKeepAwake } from '@/hooks/useKeepAwake';
import type { DashboardTabParamList } from '@/navigation/types';

import { DashboardTabBar } from './DashboardTabBar';
import { AltitudeTab } from './tabs/AltitudeTab';
import { GForceTab } from './tabs/GForceTab';
import { LeanTab } from './tabs/LeanTab';
import { SpeedTab } from './tabs/SpeedTab';
import { SunsetTab } from './tabs/SunsetTab';

const Tabs = createBottomTabNavigator<DashboardTabParamList>();

/** A frozen tab would keep its sensor subscriptions, so a hidden tab is unmounted instead. */
function UnmountOnBlur({ children }: { children: ReactNode }) {
  return useIsFocused() ? children : null;
}

export function DashboardScreen() {
  useKeepAwake('dashboard');

  return (
    <Screen>
      <Tabs.Navigator
        backBehavior="none"
        screenOptions={{ headerShown: false }}
        screenLayout={({ children }) => <UnmountOnBlur>{children}</UnmountOnBlur>}
        tabBar={(props) => <DashboardTabBar {...props} />}
      >
        <Tabs.Screen name="Speed" component={SpeedTab} />
        <Tabs.Screen name="Lean" component={LeanTab} />
        <Tabs.Screen name="GForce" component={GForceTab} />
        <Tabs.Screen name="Altitude" component={AltitudeTab} />
        <Tabs.Screen name="Sunset" component={SunsetTab} />
      </Tabs.Navigator>
    </Screen>
  );
}
