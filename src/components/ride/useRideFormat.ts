import { useSetting } from '@/hooks/useSetting';
import { useTranslator } from '@/i18n/TranslatorContext';

import { createRideFormat } from './rideFormat';

/** Returns the formatters for the current language and units. */
export function useRideFormat() {
  const translator = useTranslator();
  const speedUnit = useSetting('speedUnit');
  const altUnit = useSetting('altUnit');
  return createRideFormat(translator, { speedUnit, altUnit });
}
