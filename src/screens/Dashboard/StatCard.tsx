import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { QuantityText } from '@/components/ride/QuantityText';
import { useLayoutSize } from '@/components/ride/useLayoutSize';
import type { Stat } from '@/components/ride/useMaximaStats';
import { useTheme } from '@/theme/ThemeProvider';
import { createStylesHook } from '@/theme/createStylesHook';
import { clamp } from '@/utils/clamp';

/** In a lower card, the value stands beside the label instead of below it. */
const MIN_STACKED_HEIGHT = 68;
const INLINE_VALUE_SIZE = 30;

export function StatCard({ label, quantity, accent }: Stat) {
  const { colors } = useTheme();
  const styles = useStyles();
  const { size, onLayout } = useLayoutSize({ width: 280, height: 84 });
  const isInline = size.height < MIN_STACKED_HEIGHT;
  const stackedValueSize = clamp(Math.min(size.height / 2, size.width / 4.6), 34, 68);

  return (
    <View onLayout={onLayout} style={styles.slot}>
      <Card
        accessible
        testID={`stat-${label}`}
        style={[styles.card, isInline && styles.inlineCard]}
      >
        {isInline ? (
          <AppText variant="label" isSecondary maxFontSizeMultiplier={1} style={styles.inlineLabel}>
            {label}
          </AppText>
        ) : (
          <AppText
            variant="label"
            isSecondary
            numberOfLines={1}
            adjustsFontSizeToFit
            style={styles.stackedLabel}
          >
            {label}
          </AppText>
        )}
        <QuantityText
          quantity={quantity}
          size={isInline ? INLINE_VALUE_SIZE : stackedValueSize}
          color={accent && colors[accent].text}
        />
      </Card>
    </View>
  );
}

const useStyles = createStylesHook(({ scale }) => ({
  slot: { flex: 1 },
  card: { flex: 1, alignItems: 'flex-start', justifyContent: 'center', paddingVertical: 0 },
  inlineCard: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: scale(8),
    borderRadius: scale(18),
  },
  inlineLabel: { flex: 1 },
  stackedLabel: { maxWidth: '100%' },
}));
