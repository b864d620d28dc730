import { useNavigation } from '@react-navigation/native';

import { useTranslator } from '@/i18n/TranslatorContext';
import { LANGUAGES } from '@/i18n/languages';

import { ChoiceSetting } from '../controls/ChoiceSetting';
import { LinkRow } from '../controls/LinkRow';

export function DisplaySection() {
  const { t, language } = useTranslator();
  const navigation = useNavigation();

  return (
    <>
      <ChoiceSetting
        name="theme"
        label={t('settings.theme.label')}
        options={[
          { value: 'light', label: t('settings.theme.light') },
          { value: 'dark', label: t('settings.theme.dark') },
          { value: 'auto', label: t('settings.auto') },
        ]}
      />
      <ChoiceSetting
        name="projectionNight"
        label={t('settings.nightMode.label')}
        options={[
          { value: 'off', label: t('settings.nightMode.off') },
          { value: 'on', label: t('settings.nightMode.on') },
          { value: 'auto', label: t('settings.nightMode.auto') },
        ]}
      />
      <ChoiceSetting
        name="speedUnit"
        label={t('settings.speedUnit')}
        options={[
          { value: 'kmh', label: t('units.kmh') },
          { value: 'mph', label: t('units.mph') },
        ]}
      />
      <ChoiceSetting
        name="altUnit"
        label={t('settings.altitudeUnit')}
        options={[
          { value: 'm', label: t('units.m') },
          { value: 'ft', label: t('units.ft') },
        ]}
      />
      <LinkRow
        icon="translate"
        title={t('settings.language.title')}
        subtitle={LANGUAGES[language].nativeName}
        onPress={() => navigation.navigate('Language')}
      />
    </>
  );
}
