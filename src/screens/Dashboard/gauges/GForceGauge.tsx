import { View } from 'react-native';
import { clamp, useAnimatedProps } from 'react-native-reanimated';
import { G, Path } from 'react-native-svg';

import { AppText } from '@/components/AppText';
import { AnimatedPath } from '@/components/ride/AnimatedPath';
import { Drawing, ScaleLabel } from '@/components/ride/Drawing';
import { QuantityText } from '@/components/ride/QuantityText';
import { useLayoutSize } from '@/components/ride/useLayoutSize';
import { useRideFormat } from '@/components/ride/useRideFormat';
import { useRideReading } from '@/components/ride/useRideReading';
import { useTranslator } from '@/i18n/TranslatorContext';
import { useTheme } from '@/theme/ThemeProvider';
import { createStylesHook } from '@/theme/createStylesHook';

import { MIN_LIVE_VALUE_SIZE } from '../dashboardMetrics';

import { useLiveMotion } from './useLiveMotion';

const RANGE_G = 1.2;
const SCALE_VALUES_G = [-1, -0.5, 0, 0.5, 1];
/** Smaller values are vibration, and would make the direction labels flicker. */
const MIN_DIRECTED_G = 0.05;
const BAR = { areaHeight: 60, centerY: 20, thickness: 24 };
/** The bar and the direction labels at the largest font scale. */
const BELOW_READOUT_HEIGHT = 96;

function getBarX(barWidth: number, forceG: number): number {
  'worklet';
  return barWidth / 2 + ((barWidth - BAR.thickness) / 2) * clamp(forceG / RANGE_G, -1, 1);
}

function getFillPath(barWidth: number, forceG: number): string {
  'worklet';
  return `M${getBarX(barWidth, 0)} ${BAR.centerY}H${getBarX(barWidth, forceG)}`;
}

function GForceReadout({ fontSize }: { fontSize: number }) {
  const { formatGForce } = useRideFormat();
  const forceG = useRideReading((readings) => readings.longitudinalG);
  return <QuantityText testID="live-g-force" quantity={formatGForce(forceG)} size={fontSize} />;
}

function DirectionLabels() {
  const { t } = useTranslator();
  const { colors } = useTheme();
  const styles = useStyles();
  const isBraking = useRideReading((readings) => readings.longitudinalG <= -MIN_DIRECTED_G);
  const isAccelerating = useRideReading((readings) => readings.longitudinalG >= MIN_DIRECTED_G);
  const directions = [
    { label: t('dashboard.braking'), isActive: isBraking, color: colors.red.text },
    { label: t('dashboard.accelerating'), isActive: isAccelerating, color: colors.green.text },
  ];

  return (
    <View style={[styles.directions, { direction: 'ltr' }]}>
      {directions.map(({ label, isActive, color }) => (
        <AppText
          key={label}
          variant="strong"
          numberOfLines={1}
          adjustsFontSizeToFit
          color={isActive ? color : colors.secondaryText}
          style={styles.direction}
        >
          {label}
        </AppText>
      ))}
    </View>
  );
}

type Props = { maxAccelG: number; maxBrakeG: number };

export function GForceGauge({ maxAccelG, maxBrakeG }: Props) {
  const { formatNumber } = useTranslator();
  const { colors } = useTheme();
  const styles = useStyles();
  const { size, onLayout } = useLayoutSize();
  const liveForceG = useLiveMotion('longitudinalG');
  const { width } = size;

  const brakingColor = colors.red.solid;
  const acceleratingColor = colors.green.solid;

  const brakingProps = useAnimatedProps(() => ({
    d: getFillPath(width, Math.min(liveForceG.get(), 0)),
  }));
  const acceleratingProps = useAnimatedProps(() => ({
    d: getFillPath(width, Math.max(liveForceG.get(), 0)),
  }));
  const getMarkerPath = (forceG: number) => `M${getBarX(width, forceG)} ${BAR.centerY - 17}v34`;
  const fontSize = Math.min(width * 0.34, (size.height - BELOW_READOUT_HEIGHT) * 0.9);

  return (
    <View onLayout={onLayout} style={styles.gauge}>
      <GForceReadout fontSize={Math.max(MIN_LIVE_VALUE_SIZE, fontSize)} />
      <View style={styles.bar}>
        <Drawing size={{ width, height: BAR.areaHeight }}>
          <Path
            d={`M${getBarX(width, -RANGE_G)} ${BAR.centerY}H${getBarX(width, RANGE_G)}`}
            stroke={colors.border}
            strokeWidth={BAR.thickness}
            strokeLinecap="round"
          />
          <AnimatedPath
            animatedProps={brakingProps}
            stroke={brakingColor}
            strokeWidth={BAR.thickness}
          />
          <AnimatedPath
            animatedProps={acceleratingProps}
            stroke={acceleratingColor}
            strokeWidth={BAR.thickness}
          />
          <G strokeWidth={5} strokeLinecap="round">
            {maxBrakeG > 0 && (
              <Path testID="maximum-marker" d={getMarkerPath(-maxBrakeG)} stroke={brakingColor} />
            )}
            {maxAccelG > 0 && (
              <Path
                testID="maximum-marker"
                d={getMarkerPath(maxAccelG)}
                stroke={acceleratingColor}
              />
            )}
            <Path d={getMarkerPath(0)} stroke={colors.text} />
          </G>
          {SCALE_VALUES_G.map((forceG) => (
            <ScaleLabel key={forceG} x={getBarX(width, forceG)} y={BAR.areaHeight - 5}>
              {formatNumber(Math.abs(forceG), forceG === 0 ? 0 : 1)}
            </ScaleLabel>
          ))}
        </Drawing>
      </View>
      <DirectionLabels />
    </View>
  );
}

const useStyles = createStylesHook(({ scale }) => ({
  gauge: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  bar: { alignSelf: 'stretch', height: scale(BAR.areaHeight) },
  directions: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: scale(12),
    paddingHorizontal: scale(8),
  },
  direction: { flexShrink: 1 },
}));
