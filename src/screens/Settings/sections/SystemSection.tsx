import { useNavigation } from '@react-navigation/native';

import { useHomeApp } from '@/hooks/useHomeApp';
import { useServices } from '@/hooks/useServices';
import { useTranslator } from '@/i18n/TranslatorContext';

import { LinkRow } from '../controls/LinkRow';

export function SystemSection() {
  const { version } = useServices().device.buildInfo;
  const { t } = useTranslator();
  const navigation = useNavigation();
  const { isDefaultHome, openHomeChooser } = useHomeApp();

  return (
    <>
      <LinkRow
        icon={isDefaultHome ? 'home-switch' : 'home-plus'}
        title={t(isDefaultHome ? 'shell.changeHomeApp' : 'settings.homeApp.set')}
        subtitle={t(isDefaultHome ? 'settings.homeApp.changeHint' : 'settings.homeApp.setHint')}
        onPress={openHomeChooser}
      />
      <LinkRow
        icon="gamepad-round"
        title={t('settings.keyTest.title')}
        subtitle={t('settings.keyTest.hint')}
        onPress={() => navigation.navigate('KeyTest')}
      />
      <LinkRow
        icon="scale-balance"
        title={t('settings.licenses.title')}
        subtitle={t('settings.licenses.version', { version })}
        onPress={() => navigation.navigate('Licenses')}
      />
    </>
  );
}
