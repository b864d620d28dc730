import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { ErrorBoundary } from '@/components/ErrorBoundary';
import { ToastHost } from '@/components/ToastHost';
import { TouchLockContext } from '@/components/TouchLockContext';
import { HeadlightBanner } from '@/components/ride/HeadlightBanner';
import { useServices } from '@/hooks/useServices';
import { useTranslator } from '@/i18n/TranslatorContext';
import { useTheme } from '@/theme/ThemeProvider';

import { TouchLockOverlay } from './TouchLockOverlay';
import { WarningToasts } from './WarningToasts';

type Props = { children: ReactNode };

/** What surrounds every screen: error recovery, banners, toasts and the touch lock. */
export function AppShell({ children }: Props) {
  const { device, touchLock } = useServices();
  const { t } = useTranslator();
  const { isDark, colors } = useTheme();
  const isTouchLocked = useStore(touchLock.store, (state) => state.isLocked);

  useEffect(() => {
    device.display.setWindowTheme({ isDark, backgroundColor: colors.background });
    device.display.hideSplashScreen();
  }, [device, isDark, colors]);

  return (
    <ErrorBoundary
      // As the home app, a crash that repeats would otherwise leave no way to reach other apps.
      fallbackAction={{
        label: t('shell.changeHomeApp'),
        variant: 'outlined',
        onPress: () => void device.launcher.openHomeChooser(),
      }}
    >
      {/* Not collapsable: flattening would change with `pointerEvents` and re-parent the video. */}
      <View
        collapsable={false}
        style={[styles.content, { pointerEvents: isTouchLocked ? 'none' : 'auto' }]}
      >
        <TouchLockContext value={isTouchLocked}>{children}</TouchLockContext>
        <HeadlightBanner />
        <ToastHost clock={device.clock} />
        <WarningToasts />
      </View>
      {isTouchLocked && <TouchLockOverlay />}
    </ErrorBoundary>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
