import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { TranslatorContext } from '@/i18n/TranslatorContext';
import type { Translator } from '@/i18n/translator';
import { ThemeProvider } from '@/theme/ThemeProvider';

type Props = { isDark: boolean; translator: Translator; children: ReactNode };

/** What the shared components need, for both apps. */
export function UiProviders({ isDark, translator, children }: Props) {
  return (
    <SafeAreaProvider>
      <TranslatorContext value={translator}>
        <ThemeProvider isDark={isDark}>
          <StatusBar style={isDark ? 'light' : 'dark'} />
          {/* I18nManager follows the device and needs a restart; the language setting does not. */}
          <View style={{ flex: 1, direction: translator.isRtl ? 'rtl' : 'ltr' }}>{children}</View>
        </ThemeProvider>
      </TranslatorContext>
    </SafeAreaProvider>
  );
}
