import { useNavigation } from '@react-navigation/native';
import { useStore } from 'zustand';

import { AppText } from '@/components/AppText';
import { PillButton } from '@/components/PillButton';
import { useIsSpeedLocked } from '@/hooks/useIsSpeedLocked';
import { useServices } from '@/hooks/useServices';
import { useTranslator } from '@/i18n/TranslatorContext';

import { LinkRow } from '../controls/LinkRow';
import { SummaryCard } from '../controls/SummaryCard';
import { SwitchSetting } from '../controls/SwitchSetting';

import { PhoneRow } from './PhoneRow';

export function PhonesSection() {
  const { phoneStore } = useServices();
  const { t } = useTranslator();
  const navigation = useNavigation();
  const phones = useStore(phoneStore, (state) => state.phones);
  const isLocked = useIsSpeedLocked();

  return (
    <>
      {phones.length === 0 && (
        <SummaryCard icon="cellphone-sound" accent="green" title={t('settings.phones.emptyTitle')}>
          <AppText isSecondary>{t('settings.phones.emptyMessage')}</AppText>
        </SummaryCard>
      )}
      {phones.map((phone) => (
        <PhoneRow key={phone.id} phone={phone} />
      ))}
      <PillButton
        icon="plus"
        label={t('settings.phones.add')}
        variant={phones.length === 0 ? 'primary' : 'outlined'}
        disabled={isLocked}
        onPress={() => navigation.navigate('Pairing')}
      />
      <SwitchSetting
        name="autoConnectOnUnlock"
        icon="lock-open-variant"
        title={t('settings.phones.autoConnect')}
        subtitle={t('settings.phones.autoConnectHint')}
      />
      <LinkRow
        icon="stethoscope"
        title={t('settings.phones.check')}
        subtitle={t('settings.phones.checkHint')}
        onPress={() => navigation.navigate('ConnectionCheck')}
      />
    </>
  );
}
