import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { clamp, useAnimatedProps, type SharedValue } from 'react-native-reanimated';
import { G, Path } from 'react-native-svg';

import { AnimatedPath } from '@/components/ride/AnimatedPath';
import { Drawing, ScaleLabel } from '@/components/ride/Drawing';
import { useDrawingSize } from '@/components/ride/useDrawingSize';
import { useTranslator } from '@/i18n/TranslatorContext';
import type { Accent } from '@/theme/colors';
import { useTheme } from '@/theme/ThemeProvider';

import { MIN_LIVE_VALUE_SIZE } from '../dashboardMetrics';

import { fitDial, getArcPath, getDialPoint, getRadialPath, TRACK_WIDTH } from './dialGeometry';

export type DialScale = {
  minimum: number;
  maximum: number;
  labelStep: number;
  ticksPerLabel: number;
  halfSweepDeg: number;
  /** From the top of the track to the bottom of the readout, in radii. */
  depthRatio: number;
  /** The font size of the readout, in radii. */
  readoutRatio: number;
};

type Props = {
  dialScale: DialScale;
  /** The arc runs from 0 to this value. */
  liveValue: SharedValue<number>;
  accent: Accent;
  /** The accent of the arc below 0. */
  negativeAccent?: Accent;
  /** A marker at 0 is not drawn. */
  markers: { value: number; accent: Accent }[];
  renderReadout(fontSize: number): ReactNode;
};

function getAngleDeg({ minimum, maximum, halfSweepDeg }: DialScale, value: number): number {
  'worklet';
  return (2 * clamp((value - minimum) / (maximum - minimum), 0, 1) - 1) * halfSweepDeg;
}

/** A round gauge that fills its parent. Its arc follows `liveValue` on the UI thread. */
export function Dial(props: Props) {
  const { dialScale, liveValue, accent, negativeAccent = accent, markers, renderReadout } = props;
  const { minimum, maximum, labelStep, ticksPerLabel, halfSweepDeg, depthRatio } = dialScale;
  const { formatNumber } = useTranslator();
  const { colors, scale } = useTheme();
  const { size, onLayout } = useDrawingSize();
  const circle = fitDial(size, halfSweepDeg, depthRatio);

  const positiveColor = colors[accent].solid;
  const negativeColor = colors[negativeAccent].solid;
  const arcProps = useAnimatedProps(() => ({
    d: getArcPath(circle, getAngleDeg(dialScale, 0), getAngleDeg(dialScale, liveValue.get())),
    stroke: liveValue.get() < 0 ? negativeColor : positiveColor,
  }));

  const tickStep = labelStep / ticksPerLabel;
  const ticks = Array.from(
    { length: Math.round((maximum - minimum) / tickStep) + 1 },
    (_, index) => {
      const value = minimum + index * tickStep;
      return {
        value,
        angleDeg: getAngleDeg(dialScale, value),
        hasLabel: index % ticksPerLabel === 0,
      };
    },
  );
  const readoutBottom = size.height - circle.centerY - circle.radius * (depthRatio - 1);

  return (
    <View onLayout={onLayout} style={styles.dial}>
      <Drawing size={size}>
        <G fill="none" strokeLinecap="round" strokeWidth={TRACK_WIDTH}>
          <Path d={getArcPath(circle, -halfSweepDeg, halfSweepDeg)} stroke={colors.border} />
          <AnimatedPath testID="dial-arc" animatedProps={arcProps} />
          {markers.map(
            (marker) =>
              marker.value !== 0 && (
                <Path
                  key={marker.accent}
                  testID="maximum-marker"
                  d={getRadialPath(circle, getAngleDeg(dialScale, marker.value), -11, 14)}
                  stroke={colors[marker.accent].solid}
                  strokeWidth={5}
                />
              ),
          )}
        </G>
        {ticks.map(({ value, angleDeg, hasLabel }) => {
          const labelPoint = getDialPoint(circle, angleDeg, 42);
          return (
            <G key={value}>
              <Path
                d={getRadialPath(circle, angleDeg, 16, hasLabel ? 25 : 20)}
                stroke={colors.secondaryText}
                strokeWidth={hasLabel ? 2.5 : 1.5}
                strokeOpacity={hasLabel ? 1 : 0.6}
                strokeLinecap="round"
              />
              {hasLabel && (
                <ScaleLabel x={labelPoint.x} y={labelPoint.y + 5}>
                  {formatNumber(Math.abs(value))}
                </ScaleLabel>
              )}
            </G>
          );
        })}
      </Drawing>
      <View style={[styles.readout, { bottom: scale(readoutBottom) }]}>
        {renderReadout(Math.max(MIN_LIVE_VALUE_SIZE, circle.radius * dialScale.readoutRatio))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  dial: { flex: 1 },
  readout: { position: 'absolute', left: 0, right: 0, alignItems: 'center' },
});
