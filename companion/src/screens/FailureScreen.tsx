import type { IconName } from '@/components/Icon';
import { useTranslator } from '@/i18n/TranslatorContext';

import { SetupPage } from '../components/SetupPage';
import type { SetupFailure } from '../types/setup';

import type { SetupScreenProps } from './screenProps';

const FAILURE_ICONS: Record<SetupFailure, IconName> = {
  unreachable: 'wifi-off',
  declined: 'close-thick',
  busy: 'timer-sand',
  noAnswer: 'timer-sand',
  connectionLost: 'link-variant-off',
  interrupted: 'link-variant-off',
  incompatible: 'update',
};

export function FailureScreen({
  flow,
  header,
  failure,
}: SetupScreenProps & { failure: SetupFailure }) {
  const { t } = useTranslator();

  return (
    <SetupPage
      header={header}
      illustration={{ icon: FAILURE_ICONS[failure], accent: 'red' }}
      title={t(`setup.failures.${failure}.title`)}
      message={t(`setup.failures.${failure}.message`)}
      actions={[
        { testID: 'retry', label: t('common.retry'), icon: 'refresh', onPress: flow.goBack },
      ]}
    />
  );
}
