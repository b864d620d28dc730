import { Dialog } from '@/components/Dialog';
import { useServices } from '@/hooks/useServices';
import { useTranslator } from '@/i18n/TranslatorContext';
import type { Settings } from '@/store/settingsStore';

/** Sets `audioOutputPrompted` however it is closed, so that the question is asked once. */
export function AudioOutputPrompt() {
  const { settingsStore } = useServices();
  const { t } = useTranslator();

  function selectOutput(audioOutput: Settings['audioOutput']) {
    settingsStore.setState({ audioOutput, audioOutputPrompted: true });
  }

  return (
    <Dialog
      title={t('calibration.audioTitle')}
      message={t('calibration.audioMessage')}
      onDismiss={() => settingsStore.setState({ audioOutputPrompted: true })}
      actions={[
        {
          label: t('calibration.audioDevice'),

          variant: 'outlined',
          onPress: () => selectOutput('device'),
        },
        {
          label: t('calibration.audioPhone'),

          onPress: () => selectOutput('phone'),
        },
      ]}
    />
  );
}
