import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { useServices } from './useServices';

/** Keeps the screen on while the calling screen is in front and `isEnabled` is true. */
export function useKeepAwake(tag: string, isEnabled = true) {
  const { display } = useServices().device;

  useFocusEffect(
    useCallback(() => {
      display.setKeepAwake(tag, isEnabled);
      return () => display.setKeepAwake(tag, false);
    }, [display, tag, isEnabled]),
  );
}
