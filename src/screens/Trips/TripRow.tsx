import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import { useRideFormat } from '@/components/ride/useRideFormat';
import { useTranslator } from '@/i18n/TranslatorContext';
import { useTheme } from '@/theme/ThemeProvider';
import { createStylesHook } from '@/theme/createStylesHook';
import { CARD_RADIUS } from '@/theme/metrics';
import type { Trip } from '@/types/ride';

type Props = { trip: Trip; isSelected: boolean; onPress(): void };

export function TripRow({ trip, isSelected, onPress }: Props) {
  const { t, formatDateTime } = useTranslator();
  const { colors } = useTheme();
  const { formatDistance, formatDuration, formatText } = useRideFormat();
  const styles = useStyles();
  const color = isSelected ? colors.invertedText : undefined;

  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.row, isSelected && styles.selectedRow]}
    >
      <AppText variant="caption" color={color} isSecondary>
        {trip.endedAt === null ? t('trips.inProgress') : formatDateTime(Date.parse(trip.startedAt))}
      </AppText>
      <View style={styles.figures}>
        <AppText variant="value" size={24} color={color}>
          {formatText(formatDistance(trip.distanceM))}
        </AppText>
        <AppText variant="unit" color={color} isSecondary>
          {formatText(formatDuration(trip.durationS / 60))}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors, scale }) => ({
  row: {
    justifyContent: 'center',
    gap: scale(2),
    paddingHorizontal: scale(16),
    paddingVertical: scale(8),
    borderRadius: scale(CARD_RADIUS),
    backgroundColor: colors.surface,
  },
  selectedRow: { backgroundColor: colors.invertedBackground },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: scale(8),
  },
}));
