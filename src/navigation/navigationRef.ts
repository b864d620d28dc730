import { createNavigationContainerRef } from '@react-navigation/native';

import type { RootStackParamList } from './types';

export const navigationRef = createNavigationContainerRef<RootStackParamList>();

export function getActiveScreenName() {
  return navigationRef.current?.getRootState()?.routes.at(-1)?.name;
}

/**
 * Shows `name` directly above Home, whatever was open. Back then always leads to Home, and
 * switching between Projection and Dashboard does not grow the stack.
 */
export function openMainScreen(name: 'Home' | 'Projection' | 'Dashboard' | 'Pairing') {
  const routes = navigationRef.getRootState()?.routes ?? [];
  const names = name === 'Home' ? [name] : ['Home', name];
  navigationRef.resetRoot({
    index: names.length - 1,
    // A route that keeps its key keeps its mounted screen.
    routes: names.map((routeName) => ({
      name: routeName,
      key: routes.find((route) => route.name === routeName)?.key,
    })),
  });
}
