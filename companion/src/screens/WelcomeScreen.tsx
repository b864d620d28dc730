import { StepList } from '@/components/StepList';
import { useTranslator } from '@/i18n/TranslatorContext';

import { SetupPage } from '../components/SetupPage';

import type { SetupScreenProps } from './screenProps';

const INSTRUCTION_NAMES = ['pairing', 'permissions', 'code'] as const;

export function WelcomeScreen({ flow }: SetupScreenProps) {
  const { t } = useTranslator();

  return (
    <SetupPage
      illustration={{ icon: 'link-variant', accent: 'green' }}
      title={t('setup.welcome.title')}
      message={t('setup.welcome.message')}
      actions={[{ testID: 'start', label: t('setup.welcome.start'), onPress: flow.start }]}
    >
      <StepList steps={INSTRUCTION_NAMES.map((name) => t(`setup.welcome.${name}`))} />
    </SetupPage>
  );
}
