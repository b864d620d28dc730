import type { PillButtonProps } from '@/components/PillButton';
import { useTranslator } from '@/i18n/TranslatorContext';

import type { SetupFlow } from '../types/setup';

export function useSkipAction(flow: SetupFlow): PillButtonProps {
  const { t } = useTranslator();
  return { testID: 'skip', label: t('pairing.skip'), variant: 'outlined', onPress: flow.skipBond };
}
