import { useSetting } from '@/hooks/useSetting';
import { useTranslator } from '@/i18n/TranslatorContext';

import { ChoiceSetting } from '../controls/ChoiceSetting';
import { Hint } from '../controls/Hint';
import { SwitchSetting } from '../controls/SwitchSetting';

export function ProjectionSection() {
  const { t } = useTranslator();
  const audioOutput = useSetting('audioOutput');

  return (
    <>
      <ChoiceSetting
        name="audioOutput"
        label={t('settings.audio.label')}
        options={[
          { value: 'device', label: t('settings.audio.device') },
          { value: 'phone', label: t('settings.audio.phone') },
        ]}
      />
      <Hint icon="phone-in-talk" message={t(`settings.audio.${audioOutput}Hint`)} />
      <ChoiceSetting
        name="videoQuality"
        label={t('settings.videoQuality')}
        options={[
          { value: 'auto', label: t('settings.auto') },
          { value: '720p', label: '720p' },
          { value: '1080p', label: '1080p' },
        ]}
      />
      <ChoiceSetting
        name="controlSize"
        label={t('settings.controlSize.label')}
        options={[
          { value: 'small', label: t('settings.controlSize.small') },
          { value: 'medium', label: t('settings.controlSize.medium') },
          { value: 'large', label: t('settings.controlSize.large') },
        ]}
      />
      <Hint icon="sync" message={t('settings.reconnectHint')} />
      <SwitchSetting
        name="rideOverlay"
        icon="picture-in-picture-top-right"
        title={t('settings.overlay.title')}
        subtitle={t('settings.overlay.hint')}
      />
    </>
  );
}
