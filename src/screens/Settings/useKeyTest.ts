import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { useIsSpeedLocked } from '@/hooks/useIsSpeedLocked';
import { useServices } from '@/hooks/useServices';
import { getCanonicalKeyCode, KeyCode } from '@/services/input/keyCodes';
import type { HardwareKeyEvent } from '@/types/system';

/**
 * Takes every key while the screen is in front, so that Enter and Back can be tested too.
 * Back twice in a row leaves. Under the speed lock the keys do their usual work.
 */
export function useKeyTest() {
  const { device, remoteControl } = useServices();
  const navigation = useNavigation();
  const isLocked = useIsSpeedLocked();
  const [lastEvent, setLastEvent] = useState<HardwareKeyEvent | null>(null);
  const [receivedKeyCodes, setReceivedKeyCodes] = useState<ReadonlySet<number>>(new Set());

  useFocusEffect(
    useCallback(() => {
      if (isLocked) return undefined;
      let backPressCount = 0;

      const unsubscribe = device.keys.onKey((event) => {
        const keyCode = getCanonicalKeyCode(event.keyCode);
        if (event.isPressed) {
          backPressCount = keyCode === KeyCode.back ? backPressCount + 1 : 0;
          setLastEvent(event);
          setReceivedKeyCodes((keyCodes) => new Set(keyCodes).add(keyCode));
        } else if (backPressCount >= 2) {
          // On the release, or Android would get it and go back a second time.
          navigation.goBack();
        } else {
          setLastEvent((previous) => (previous?.keyCode === event.keyCode ? event : previous));
        }
      });
      remoteControl.setKeyTestActive(true);

      return () => {
        remoteControl.setKeyTestActive(false);
        unsubscribe();
      };
    }, [device, remoteControl, navigation, isLocked]),
  );

  return { lastEvent, receivedKeyCodes };
}
