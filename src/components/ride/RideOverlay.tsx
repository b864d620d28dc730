import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { useTranslator } from '@/i18n/TranslatorContext';
import { darkColors } from '@/theme/colors';
import { createStylesHook } from '@/theme/createStylesHook';
import { TILE_RADIUS } from '@/theme/metrics';

import { QuantityText } from './QuantityText';
import { getLeanSide, LEAN_ACCENTS } from './leanSide';
import { useRideFormat } from './useRideFormat';
import { useRideReading } from './useRideReading';

type ReadingProps = { value: string; caption?: string; captionColor: string };

function OverlayReading({ value, caption, captionColor }: ReadingProps) {
  const styles = useStyles();

  return (
    <View accessible style={styles.reading}>
      <QuantityText quantity={{ value }} size={40} color={darkColors.text} />
      <AppText variant="captionStrong" size={13} color={captionColor}>
        {caption}
      </AppText>
    </View>
  );
}

/** Speed and lean above the projected video. It is dark in both themes, to stand out from a map. */
export function RideOverlay() {
  const { t } = useTranslator();
  const { formatSpeed, formatLean } = useRideFormat();
  const styles = useStyles();
  const speed = formatSpeed(useRideReading((readings) => readings.speedMps));
  const leanDeg = useRideReading((readings) => readings.leanDeg);
  const side = getLeanSide(leanDeg);

  return (
    <View testID="ride-overlay" style={styles.overlay}>
      <OverlayReading
        value={speed.value}
        caption={speed.unit}
        captionColor={darkColors.secondaryText}
      />
      <View style={styles.divider} />
      <OverlayReading
        value={formatLean(leanDeg).value}
        caption={t(`dashboard.${side}`)}
        captionColor={
          side === 'upright' ? darkColors.secondaryText : darkColors[LEAN_ACCENTS[side]].text
        }
      />
    </View>
  );
}

const useStyles = createStylesHook(({ scale }) => ({
  overlay: {
    pointerEvents: 'none',
    flexDirection: 'row',
    paddingVertical: scale(8),
    borderRadius: scale(TILE_RADIUS),
    backgroundColor: darkColors.scrim,
  },
  reading: { minWidth: scale(84), alignItems: 'center', paddingHorizontal: scale(8) },
  divider: {
    width: 1,
    marginVertical: scale(6),
    backgroundColor: darkColors.secondaryText,
    opacity: 0.4,
  },
}));
