import { useEffect } from 'react';
import { BackHandler } from 'react-native';

import { useHomeApp } from '@/hooks/useHomeApp';

import { navigationRef } from './navigationRef';

/** A home app has nothing behind it, so Back on its first screen must not reach Android. */
export function useLauncherBackKey() {
  const { isDefaultHome } = useHomeApp();

  useEffect(() => {
    if (!isDefaultHome) return undefined;
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => !navigationRef.canGoBack(),
    );
    return () => subscription.remove();
  }, [isDefaultHome]);
}
