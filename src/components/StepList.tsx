import { View } from 'react-native';

import { useTranslator } from '@/i18n/TranslatorContext';
import { useTheme } from '@/theme/ThemeProvider';
import { createStylesHook } from '@/theme/createStylesHook';

import { AppText } from './AppText';
import { Icon } from './Icon';

type Props = {
  steps: string[];
  /** Earlier steps show a check mark. Without it the list is a plain instruction. */
  currentIndex?: number;
};

export function StepList({ steps, currentIndex }: Props) {
  const { colors, isCompact, isPortrait } = useTheme();
  const { formatNumber } = useTranslator();
  const styles = useStyles();

  return (
    <View role="list" style={styles.list}>
      {steps.map((step, index) => {
        const isCurrent = index === currentIndex;
        const isDone = currentIndex !== undefined && index < currentIndex;
        return (
          <View key={step} role="listitem" style={styles.step}>
            <View style={[styles.marker, isCurrent && styles.currentMarker]}>
              {isDone ? (
                <Icon name="check" size={20} color={colors.green.text} />
              ) : (
                <AppText variant="strong" color={isCurrent ? colors.invertedText : colors.text}>
                  {formatNumber(index + 1)}
                </AppText>
              )}
            </View>
            <AppText
              variant={isCompact && !isPortrait ? 'captionStrong' : 'strong'}
              isSecondary={currentIndex !== undefined && !isCurrent}
              style={styles.text}
            >
              {step}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, scale }) => ({
  list: { gap: scale(16) },
  step: { flexDirection: 'row', alignItems: 'center', gap: scale(12) },
  marker: {
    width: scale(36),
    height: scale(36),
    borderRadius: scale(12),
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surface,
  },
  currentMarker: { backgroundColor: colors.invertedBackground },
  text: { flex: 1 },
}));
