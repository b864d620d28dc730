import { useTranslator } from '@/i18n/TranslatorContext';

import { StepList } from './StepList';

const STEP_NAMES = ['settings', 'version', 'start'] as const;

/** How to start Android Auto's head unit server, which the Wi-Fi-only route needs. */
export function HeadUnitServerSteps() {
  const { t } = useTranslator();
  return <StepList steps={STEP_NAMES.map((name) => t(`pairing.serverSteps.${name}`))} />;
}
