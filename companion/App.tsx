import { useEffect, useState } from 'react';
import { useColorScheme } from 'react-native';

import { ErrorBoundary } from '@/components/ErrorBoundary';
import { ToastHost } from '@/components/ToastHost';
import { UiProviders } from '@/components/UiProviders';
import { createTranslator } from '@/i18n/translator';
import { darkColors, lightColors } from '@/theme/colors';

import { CurrentScreen } from './src/screens/CurrentScreen';
import type { CompanionServices } from './src/types/services';
import type { SetupFlow } from './src/types/setup';

type Props = {
  services: CompanionServices;
  flow: SetupFlow;
  /** Default: the system's theme. */
  theme?: 'light' | 'dark' | null;
};

export function App({ services, flow, theme }: Props) {
  const { display, lifecycle, locale } = services;
  const systemTheme = useColorScheme();
  const isDark = (theme ?? systemTheme) === 'dark';
  const [systemLocale, setSystemLocale] = useState(locale.getSystemLocale);

  useEffect(
    () => lifecycle.onForegroundChange(() => setSystemLocale(locale.getSystemLocale())),
    [lifecycle, locale],
  );
  useEffect(() => {
    const { background } = isDark ? darkColors : lightColors;
    display.setWindowTheme({ isDark, backgroundColor: background });
    display.hideSplashScreen();
  }, [display, isDark]);

  return (
    <UiProviders isDark={isDark} translator={createTranslator(null, systemLocale)}>
      <ErrorBoundary>
        <CurrentScreen flow={flow} />
      </ErrorBoundary>
      <ToastHost clock={services.clock} />
    </UiProviders>
  );
}
