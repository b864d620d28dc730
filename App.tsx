import { StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useStore } from 'zustand';

import { UiProviders } from '@/components/UiProviders';
import { AppShell } from '@/components/shell/AppShell';
import { ServicesContext } from '@/hooks/useServices';
import { RootNavigator } from '@/navigation/RootNavigator';
import type { AppServices } from '@/services/createAppServices';

type Props = { services: AppServices };

export function App({ services }: Props) {
  const isReady = useStore(services.startupStore, (state) => state.isReady);
  const theme = useStore(services.settingsStore, (settings) => settings.theme);
  const translator = useStore(services.translatorStore);
  const systemTheme = useColorScheme();

  // The splash screen stays up until the stored theme and first-run flag are known.
  if (!isReady) return null;

  return (
    <GestureHandlerRootView style={StyleSheet.absoluteFill}>
      <ServicesContext value={services}>
        <UiProviders
          isDark={(theme === 'auto' ? systemTheme : theme) === 'dark'}
          translator={translator}
        >
          <AppShell>
            <RootNavigator />
          </AppShell>
        </UiProviders>
      </ServicesContext>
    </GestureHandlerRootView>
  );
}
