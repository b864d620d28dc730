import { useTranslator } from '@/i18n/TranslatorContext';
import type { RootScreenProps } from '@/navigation/types';

import { SettingsSubscreen } from './SettingsSubscreen';
import { LicenseList } from './licenses/LicenseList';
import { LicenseText } from './licenses/LicenseText';
import licenses from './licenses/licenses.json';

/** Shows the list of licences, or the text of the entry named in the route. */
export function LicensesScreen({ navigation, route }: RootScreenProps<'Licenses'>) {
  const { t } = useTranslator();
  const entry = [licenses.app, ...licenses.thirdParty].find(
    ({ name }) => name === route.params?.name,
  );

  return (
    <SettingsSubscreen title={entry?.name ?? t('settings.licenses.title')}>
      {entry ? (
        <LicenseText paragraphIndexes={entry.paragraphIndexes} />
      ) : (
        <LicenseList onSelect={(name) => navigation.push('Licenses', { name })} />
      )}
    </SettingsSubscreen>
  );
}
