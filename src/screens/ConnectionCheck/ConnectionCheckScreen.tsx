import { ScrollView, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { PillButton } from '@/components/PillButton';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useServices } from '@/hooks/useServices';
import { useTranslator } from '@/i18n/TranslatorContext';
import type { RootScreenProps } from '@/navigation/types';
import { createStylesHook } from '@/theme/createStylesHook';
import { showErrorToast } from '@/utils/showToast';

import { CheckRow } from './CheckRow';
import { LastConnectionCard } from './LastConnectionCard';
import { useCheckResults } from './useCheckResults';

export function ConnectionCheckScreen({ navigation }: RootScreenProps<'ConnectionCheck'>) {
  const { diagnosticLog } = useServices();
  const { t } = useTranslator();
  const styles = useStyles();
  const results = useCheckResults();

  function shareLog() {
    diagnosticLog.shareLog().catch(() => showErrorToast(t('check.shareFailed')));
  }

  return (
    <Screen style={styles.screen}>
      <View style={styles.summaryPane}>
        <ScreenHeader title={t('check.title')} onBack={navigation.goBack} />
        <ScrollView contentContainerStyle={styles.list}>
          <LastConnectionCard />
          <PillButton
            label={t('check.shareLog')}
            icon="share-variant"
            variant="outlined"
            onPress={shareLog}
          />
          <AppText variant="caption" isSecondary isCentered>
            {t('check.logNote')}
          </AppText>
        </ScrollView>
      </View>
      <ScrollView focusable style={styles.checkPane} contentContainerStyle={styles.list}>
        {results.map((result) => (
          <CheckRow key={result.name} result={result} />
        ))}
      </ScrollView>
    </Screen>
  );
}

const useStyles = createStylesHook(({ scale, isPortrait }) => ({
  screen: { flexDirection: isPortrait ? 'column' : 'row', gap: scale(16) },
  summaryPane: { gap: scale(10), ...(isPortrait ? { maxHeight: '50%' } : { flex: 1 }) },
  checkPane: { flex: 1 },
  list: { gap: scale(8) },
}));
