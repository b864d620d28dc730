import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { NoticeBanner, type Notice } from './NoticeBanner';

const VISIBILITY_MS = 5000;

const toastConfig: ToastConfig = {
  notice: ({ props }) => (
    <View style={styles.toast}>
      <NoticeBanner {...(props as Notice)} />
    </View>
  ),
};

export function showToast(notice: Notice) {
  Toast.show({ type: 'notice', props: notice, visibilityTime: VISIBILITY_MS, swipeable: false });
}

export function showErrorToast(message: string) {
  showToast({ icon: 'alert-circle', accent: 'red', message });
}

export function ToastHost() {
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.host}>
      <Toast config={toastConfig} topOffset={insets.top + 12} />
    </View>
  );
}

const styles = StyleSheet.create({
  // A toast must not take a touch that is meant for the control below it.
  host: { ...StyleSheet.absoluteFillObject, pointerEvents: 'none' },
  toast: { maxWidth: '90%' },
});
