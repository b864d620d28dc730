import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { RideOverlay } from '@/components/ride/RideOverlay';
import { useKeepAwake } from '@/hooks/useKeepAwake';
import { useProjectionState } from '@/hooks/useProjectionState';
import { useServices } from '@/hooks/useServices';
import { useSetting } from '@/hooks/useSetting';
import { selectHasSession } from '@/store/connectionStore';
import { ThemeProvider, useTheme } from '@/theme/ThemeProvider';

import { EdgeHandle } from './EdgeHandle';
import { ProjectionMenu } from './ProjectionMenu';
import { ProjectionStatus } from './ProjectionStatus';
import { ProjectionVideo } from './ProjectionVideo';

export function ProjectionScreen() {
  const { connection, device, remoteControl } = useServices();
  const { isDark } = useTheme();
  const isFocused = useIsFocused();
  const hasSession = useStore(connection.store, selectHasSession);
  const geometry = useProjectionState((state) => state.videoGeometry);
  const isVideoVisible = useProjectionState((state) => state.isVideoVisible);
  const showsRideOverlay = useSetting('rideOverlay');
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  useKeepAwake('projection');

  useFocusEffect(
    useCallback(() => {
      connection.connect();
      device.display.setImmersive(true);
      return () => {
        connection.pause();
        device.display.setImmersive(false);
      };
    }, [connection, device]),
  );

  // Also covers a session that reconnects as paused while this screen is in front.
  useEffect(() => {
    if (isFocused && hasSession) connection.resume();
  }, [connection, isFocused, hasSession]);

  useEffect(() => {
    remoteControl.setVideoFocused(isFocused && isVideoVisible && !isMenuOpen);
    return () => remoteControl.setVideoFocused(false);
  }, [remoteControl, isFocused, isVideoVisible, isMenuOpen]);

  useEffect(() => remoteControl.onMenuRequest(() => setIsMenuOpen(true)), [remoteControl]);

  return (
    <View testID="projection-screen" style={styles.screen}>
      {geometry && <ProjectionVideo geometry={geometry} />}
      {!isVideoVisible && (
        // The wait for a key frame is short, and a white screen would flash.
        <ThemeProvider isDark={isDark || hasSession}>
          <ProjectionStatus />
        </ThemeProvider>
      )}
      {isVideoVisible && showsRideOverlay && (
        <View style={styles.rideOverlay}>
          <RideOverlay />
        </View>
      )}
      {isVideoVisible && !isMenuOpen && <EdgeHandle onOpen={() => setIsMenuOpen(true)} />}
      {isMenuOpen && <ProjectionMenu onClose={() => setIsMenuOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: '#000000' },
  // Android Auto keeps its turn card and its controls on the driver's side and along the bottom.
  rideOverlay: { position: 'absolute', top: 10, end: 10, pointerEvents: 'none' },
});
