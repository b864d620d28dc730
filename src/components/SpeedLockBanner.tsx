import { useTranslator } from '@/i18n/TranslatorContext';

import { NoticeBanner } from './NoticeBanner';

export function SpeedLockBanner() {
  const { t } = useTranslator();
  return <NoticeBanner icon="hand-back-right" accent="amber" message={t('common.speedLock')} />;
}
