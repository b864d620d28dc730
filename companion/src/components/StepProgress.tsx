import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { useTranslator } from '@/i18n/TranslatorContext';
import { createStylesHook } from '@/theme/createStylesHook';

const STEP_NUMBERS = [1, 2, 3, 4];

type Props = { stepNumber: number };

export function StepProgress({ stepNumber }: Props) {
  const { t } = useTranslator();
  const styles = useStyles();

  return (
    <View style={styles.progress}>
      <AppText variant="label" isSecondary>
        {t('setup.progress', { step: stepNumber, total: STEP_NUMBERS.length })}
      </AppText>
      <View style={styles.segments}>
        {STEP_NUMBERS.map((number) => (
          <View key={number} style={[styles.segment, number <= stepNumber && styles.reached]} />
        ))}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors, scale }) => ({
  progress: { flex: 1, gap: scale(8) },
  segments: { flexDirection: 'row', gap: scale(6) },
  segment: { flex: 1, height: scale(6), borderRadius: scale(3), backgroundColor: colors.border },
  reached: { backgroundColor: colors.green.solid },
}));
