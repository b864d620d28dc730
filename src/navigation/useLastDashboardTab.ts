import { getFocusedRouteNameFromRoute, type NavigationState } from '@react-navigation/native';
import { useState } from 'react';

import type { DashboardTabParamList } from './types';

type TabName = keyof DashboardTabParamList;

/** The Dashboard unmounts at each switch to Projection, and a rider cannot reselect a tab then. */
export function useLastDashboardTab() {
  const [tabName, setTabName] = useState<TabName>();

  function recordDashboardTab(state: NavigationState | undefined) {
    const route = state?.routes.find(({ name }) => name === 'Dashboard');
    if (route) setTabName(getFocusedRouteNameFromRoute(route) as TabName | undefined);
  }

  return { dashboardParams: tabName && { screen: tabName }, recordDashboardTab };
}
