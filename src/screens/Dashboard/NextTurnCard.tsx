import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconBadge } from '@/components/IconBadge';
import { QuantityText } from '@/components/ride/QuantityText';
import { useRideFormat } from '@/components/ride/useRideFormat';
import { useProjectionState } from '@/hooks/useProjectionState';
import { useTranslator } from '@/i18n/TranslatorContext';
import { useTheme } from '@/theme/ThemeProvider';
import { createStylesHook } from '@/theme/createStylesHook';
import { CARD_RADIUS } from '@/theme/metrics';

import { getManeuverIcon } from './maneuverIcon';

/** Renders nothing unless the connected phone is navigating. */
export function NextTurnCard() {
  const { t } = useTranslator();
  const { colors } = useTheme();
  const { formatTurnDistance } = useRideFormat();
  const styles = useStyles();
  const nextTurn = useProjectionState((state) => state.nextTurn);
  if (!nextTurn) return null;

  const { maneuver, distanceM, road } = nextTurn;
  return (
    <View testID="next-turn" style={styles.card}>
      <View accessible role="img" aria-label={t(`dashboard.turn.${maneuver.side ?? 'next'}`)}>
        <IconBadge icon={getManeuverIcon(maneuver)} accent="green" size={54} />
      </View>
      <View style={styles.text}>
        <View style={styles.headline}>
          {distanceM !== null && (
            <QuantityText quantity={formatTurnDistance(distanceM)} size={34} />
          )}
          {maneuver.exitNumber !== null && (
            <AppText variant="captionStrong" color={colors.green.text} style={styles.exit}>
              {t('dashboard.turn.exit', { number: maneuver.exitNumber })}
            </AppText>
          )}
        </View>
        <AppText variant="captionStrong" numberOfLines={1} style={styles.road}>
          {road ?? t('dashboard.turn.next')}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors, scale }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: scale(12),
    paddingHorizontal: scale(9),
    paddingVertical: scale(6),
    minHeight: scale(72),
    borderRadius: scale(CARD_RADIUS),
    backgroundColor: colors.green.tint,
  },
  text: { flex: 1, alignItems: 'flex-start' },
  road: { maxWidth: '100%' },
  headline: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: scale(10) },
  exit: { flexShrink: 1 },
}));
