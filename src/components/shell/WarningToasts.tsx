import { useEffect } from 'react';

import type { Notice } from '@/components/NoticeBanner';
import { showToast } from '@/utils/showToast';

import { useWarnings } from './useWarnings';

function WarningToast({ icon, accent, message }: Notice) {
  useEffect(() => showToast({ icon, accent, message }), [icon, accent, message]);
  return null;
}

/** Shows each warning once when it begins, on whichever screen is in front. */
export function WarningToasts() {
  return useWarnings().map((warning) => <WarningToast key={warning.icon} {...warning} />);
}
