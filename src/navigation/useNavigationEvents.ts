import { useEffect } from 'react';

import { useServices } from '@/hooks/useServices';

import { getActiveScreenName, openMainScreen } from './navigationRef';

/** Navigates for events that come from outside a screen. None of them skips the safety notice. */
export function useNavigationEvents() {
  const { connection, device, peerLink, remoteControl, settingsStore } = useServices();

  useEffect(() => {
    function openScreen(name: 'Home' | 'Projection' | 'Dashboard') {
      if (settingsStore.getState().safetyAccepted && getActiveScreenName()) openMainScreen(name);
    }

    const unsubscribers = [
      device.launcher.onHomeKey(() => openScreen('Home')),
      peerLink.onPauseRequest(() => {
        if (getActiveScreenName() === 'Projection') openScreen('Home');
      }),
      connection.onProjectionRequest((request) => {
        if (request === 'resume' || getActiveScreenName() === 'Home') openScreen('Projection');
      }),
      remoteControl.onScreenSwitchRequest(() =>
        openScreen(getActiveScreenName() === 'Projection' ? 'Dashboard' : 'Projection'),
      ),
    ];
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, [connection, device, peerLink, remoteControl, settingsStore]);
}
