import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import type { Clock } from '@/types/clock';

import { NoticeBanner, type Notice } from './NoticeBanner';

export const TOAST_DURATION_MS = 5000;

const toastConfig: ToastConfig = {
  notice: ({ props }) => (
    <View style={styles.toast}>
      <NoticeBanner {...(props as Notice)} />
    </View>
  ),
};

type Props = { clock: Clock };

export function ToastHost({ clock }: Props) {
  const insets = useSafeAreaInsets();
  const [shownCount, setShownCount] = useState(0);

  useEffect(() => {
    if (shownCount > 0) return clock.startTimeout(TOAST_DURATION_MS, () => Toast.hide());
  }, [clock, shownCount]);

  return (
    <View style={styles.host}>
      <Toast
        config={toastConfig}
        topOffset={insets.top + 12}
        swipeable={false}
        autoHide={false}
        onShow={() => setShownCount((count) => count + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // A toast must not take a touch that is meant for the control below it.
  host: { ...StyleSheet.absoluteFillObject, pointerEvents: 'none' },
  toast: { maxWidth: '90%' },
});
