import Toast from 'react-native-toast-message';

import type { Notice } from '@/components/NoticeBanner';

export function showToast(notice: Notice) {
  Toast.show({ type: 'notice', props: notice });
}

export function showErrorToast(message: string) {
  showToast({ icon: 'alert-circle', accent: 'red', message });
}
