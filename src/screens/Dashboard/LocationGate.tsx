import type { ReactNode } from 'react';

import { NoticeCard } from '@/components/ride/NoticeCard';
import { useRideReading } from '@/components/ride/useRideReading';
import { useSystemActions } from '@/hooks/useSystemActions';
import { useTranslator } from '@/i18n/TranslatorContext';

import { StatusLine } from './StatusLine';

type Props = {
  /** Set when `children` already say that there is no fix. */
  isSignalStatusHidden?: boolean;
  children: ReactNode;
};

/** Shows an instrument that needs GPS, or in its place what the user must allow or switch on. */
export function LocationGate({ isSignalStatusHidden, children }: Props) {
  const { t } = useTranslator();
  const { openSystemSettings, requestPermission } = useSystemActions();
  const status = useRideReading((readings) => readings.locationStatus);

  if (status === 'permissionDenied' || status === 'approximateOnly' || status === 'locationOff') {
    return (
      <NoticeCard
        icon={status === 'approximateOnly' ? 'map-marker-radius' : 'map-marker-off'}
        accent="orange"
        title={t(`dashboard.location.${status}`)}
        message={t(`dashboard.location.${status}Message`)}
        action={
          status === 'locationOff'
            ? { label: t('common.openSettings'), onPress: () => openSystemSettings('location') }
            : { label: t('common.allow'), onPress: () => void requestPermission('location') }
        }
      />
    );
  }

  return (
    <>
      {children}
      {status !== 'ok' && !isSignalStatusHidden && (
        <StatusLine icon="satellite-variant" message={t(`dashboard.location.${status}`)} />
      )}
    </>
  );
}
