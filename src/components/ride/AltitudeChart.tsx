import { StyleSheet, View } from 'react-native';
import { Circle, Defs, G, Line, LinearGradient, Polygon, Polyline, Stop } from 'react-native-svg';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { useSetting } from '@/hooks/useSetting';
import { useTranslator } from '@/i18n/TranslatorContext';
import { useTheme } from '@/theme/ThemeProvider';
import type { AltitudeSample } from '@/types/ride';

import { Drawing, ScaleLabel } from './Drawing';
import { getAxisTicks, selectChartSamples } from './profileChart';
import { convertLength, ROAD_UNITS } from './units';
import { useLayoutSize } from './useLayoutSize';
import { useRideFormat } from './useRideFormat';

const MARGIN = { top: 10, right: 12, bottom: 22, left: 56 };
const MIN_TICK_SPACING = { x: 56, y: 24 };
/** Keeps the GPS noise of a flat road from filling the chart's height. */
const MIN_ALTITUDE_PADDING_M = 15;
const MIN_DISTANCE_SPAN = 0.5;

type PlotProps = { profile: readonly AltitudeSample[]; isLive?: boolean };

function ProfilePlot({ profile, isLive }: PlotProps) {
  const { t, formatNumber } = useTranslator();
  const { colors } = useTheme();
  const { formatText } = useRideFormat();
  const { size, onLayout } = useLayoutSize();
  const altitudeUnit = useSetting('altUnit');
  const distanceUnit = ROAD_UNITS[useSetting('speedUnit')].long;

  const samples = selectChartSamples(profile).map(({ distM, altM }) => ({
    distance: convertLength(distM, distanceUnit),
    altitude: convertLength(altM, altitudeUnit),
  }));
  const altitudes = samples.map((sample) => sample.altitude);
  const [lowest, highest] = [Math.min(...altitudes), Math.max(...altitudes)];
  const padding = Math.max(
    (highest - lowest) / 10,
    convertLength(MIN_ALTITUDE_PADDING_M, altitudeUnit),
  );
  const [minAltitude, maxAltitude] = [lowest - padding, highest + padding];
  const maxDistance = Math.max(MIN_DISTANCE_SPAN, ...samples.map((sample) => sample.distance));

  const plotWidth = size.width - MARGIN.left - MARGIN.right;
  const plotHeight = size.height - MARGIN.top - MARGIN.bottom;
  const baselineY = MARGIN.top + plotHeight;
  const getX = (distance: number) => MARGIN.left + (distance / maxDistance) * plotWidth;
  const getY = (altitude: number) =>
    baselineY - ((altitude - minAltitude) / (maxAltitude - minAltitude)) * plotHeight;

  const points = samples.map(({ distance, altitude }) => ({
    x: getX(distance),
    y: getY(altitude),
  }));
  const linePoints = points.map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`).join(' ');
  const lastPoint = points[points.length - 1];
  const altitudeTicks = getAxisTicks(
    minAltitude,
    maxAltitude,
    Math.max(3, plotHeight / MIN_TICK_SPACING.y),
  );
  const distanceTicks = getAxisTicks(0, maxDistance, Math.min(5, plotWidth / MIN_TICK_SPACING.x));
  const distanceDigits = distanceTicks.every(Number.isInteger) ? 0 : 1;

  return (
    <View
      accessible
      role="img"
      aria-label={t('dashboard.profile')}
      onLayout={onLayout}
      style={styles.chart}
    >
      <Drawing size={size}>
        <Defs>
          <LinearGradient id="altitudeFill" x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={colors.blue.solid} stopOpacity={0.45} />
            <Stop offset={1} stopColor={colors.blue.solid} stopOpacity={0.02} />
          </LinearGradient>
        </Defs>
        {altitudeTicks.map((altitude) => (
          <G key={altitude}>
            <Line
              x1={MARGIN.left}
              x2={size.width}
              y1={getY(altitude)}
              y2={getY(altitude)}
              stroke={colors.border}
            />
            <ScaleLabel x={MARGIN.left - 6} y={getY(altitude) + 4} fontSize={14} textAnchor="end">
              {formatText({ value: formatNumber(altitude), unit: t(`units.${altitudeUnit}`) })}
            </ScaleLabel>
          </G>
        ))}
        {distanceTicks.map((distance) => (
          <ScaleLabel
            key={distance}
            x={Math.min(getX(distance), size.width - 22)}
            y={size.height - 4}
            fontSize={14}
          >
            {formatText({
              value: formatNumber(distance, distanceDigits),
              unit: t(`units.${distanceUnit}`),
            })}
          </ScaleLabel>
        ))}
        <Polygon
          points={`${points[0]?.x},${baselineY} ${linePoints} ${lastPoint?.x},${baselineY}`}
          fill="url(#altitudeFill)"
        />
        <Polyline
          testID="altitude-line"
          points={linePoints}
          fill="none"
          stroke={colors.blue.solid}
          strokeWidth={3.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        {isLive && (
          <Circle
            cx={lastPoint?.x}
            cy={lastPoint?.y}
            r={7}
            fill={colors.blue.solid}
            stroke={colors.background}
            strokeWidth={3}
          />
        )}
      </Drawing>
    </View>
  );
}

type Props = PlotProps & { emptyMessage: string };

/** Altitude over distance. It fills its parent; `isLive` marks the last sample as the position. */
export function AltitudeChart({ emptyMessage, ...props }: Props) {
  const { colors } = useTheme();
  if (props.profile.length >= 2) return <ProfilePlot {...props} />;

  return (
    <View style={[styles.chart, styles.empty]}>
      <Icon name="image-filter-hdr" size={44} color={colors.blue.text} />
      <AppText variant="caption" isSecondary isCentered>
        {emptyMessage}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flex: 1 },
  empty: { alignItems: 'center', justifyContent: 'center' },
});
