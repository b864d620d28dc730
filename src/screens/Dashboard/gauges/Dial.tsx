import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { clamp, useAnimatedProps, type SharedValue } from 'react-native-reanimated';
import { G, Path } from 'react-native-svg';

import { AnimatedPath } from '@/components/ride/AnimatedPath';
import { Drawing, ScaleLabel } from '@/components/ride/Drawing';
import { useLayoutSize } from '@/components/ride/useLayoutSize';
import { useTranslator } from '@/i18n/TranslatorContext';
import { useTheme } from '@/theme/ThemeProvider';
import type { Accent } from '@/theme/colors';

import { MIN_LIVE_VALUE_SIZE } from '../dashboardMetrics';

import {
  fitDial,
  getArcPath,
  getDialPoint,
  getRadialPath,
  MIN_LABELLED_DEPTH,
  TRACK_WIDTH,
  type DialCircle,
} from './dialGeometry';

const LABEL_INSET = 42;
const EMPTY_PATH = 'M0 0';

export type DialScale = {
  minimum: number;
  maximum: number;
  labelStep: number;
  ticksPerLabel: number;
  halfSweepDeg: number;
  /** From the top of the track to the bottom of the readout, in radii. */
  depthRatio: number;
  /** The font size of the readout, relative to the radius at which the labels stand. */
  readoutRatio: number;
};

type Props = {
  dialScale: DialScale;
  /** The arc runs from 0 to this value. */
  liveValue: SharedValue<number>;
  accent: Accent;
  /** The accent of the arc below 0, if the scale has negative values. */
  negativeAccent?: Accent;
  /** A marker at 0 is not drawn. */
  markers: { value: number; accent: Accent }[];
  renderReadout(fontSize: number): ReactNode;
};

function getAngleDeg({ minimum, maximum, halfSweepDeg }: DialScale, value: number): number {
  'worklet';
  return (2 * clamp((value - minimum) / (maximum - minimum), 0, 1) - 1) * halfSweepDeg;
}

type LiveArcProps = Pick<Props, 'dialScale' | 'liveValue' | 'accent'> & {
  circle: DialCircle;
  isNegative?: boolean;
};

/** Draws the values of one sign only, so that its colour does not have to be animated. */
function LiveArc({ circle, dialScale, liveValue, accent, isNegative = false }: LiveArcProps) {
  const { colors } = useTheme();
  const animatedProps = useAnimatedProps(() => {
    const value = liveValue.get();
    const isVisible = isNegative ? value < 0 : value >= 0;
    return {
      d: isVisible
        ? getArcPath(circle, getAngleDeg(dialScale, 0), getAngleDeg(dialScale, value))
        : EMPTY_PATH,
    };
  });

  return (
    <AnimatedPath testID="dial-arc" stroke={colors[accent].solid} animatedProps={animatedProps} />
  );
}

/** A round gauge that fills its parent. Its arc follows `liveValue` on the UI thread. */
export function Dial(props: Props) {
  const { dialScale, liveValue, accent, negativeAccent, markers, renderReadout } = props;
  const { minimum, maximum, labelStep, ticksPerLabel, halfSweepDeg, depthRatio } = dialScale;
  const { formatNumber } = useTranslator();
  const { colors, scale } = useTheme();
  const { size, onLayout } = useLayoutSize();
  const { circle, depth, bottomMargin } = fitDial(size, halfSweepDeg, depthRatio);
  const readoutSize = (circle.radius - LABEL_INSET) * dialScale.readoutRatio;
  const arcProps = { circle, dialScale, liveValue };

  const tickStep = labelStep / ticksPerLabel;
  const ticks = Array.from(
    { length: Math.round((maximum - minimum) / tickStep) + 1 },
    (_, index) => {
      const value = minimum + index * tickStep;
      return {
        value,
        angleDeg: getAngleDeg(dialScale, value),
        isMajor: index % ticksPerLabel === 0,
      };
    },
  );

  return (
    <View onLayout={onLayout} style={styles.dial}>
      <Drawing size={size}>
        <G fill="none" strokeLinecap="round" strokeWidth={TRACK_WIDTH}>
          <Path d={getArcPath(circle, -halfSweepDeg, halfSweepDeg)} stroke={colors.border} />
          <LiveArc {...arcProps} accent={accent} />
          {negativeAccent && <LiveArc {...arcProps} accent={negativeAccent} isNegative />}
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
        {ticks.map(({ value, angleDeg, isMajor }) => {
          const labelPoint = getDialPoint(circle, angleDeg, LABEL_INSET);
          return (
            <G key={value}>
              <Path
                d={getRadialPath(circle, angleDeg, 16, isMajor ? 25 : 20)}
                stroke={colors.secondaryText}
                strokeWidth={isMajor ? 2.5 : 1.5}
                strokeOpacity={isMajor ? 1 : 0.6}
                strokeLinecap="round"
              />
              {isMajor && depth >= MIN_LABELLED_DEPTH && (
                <ScaleLabel x={labelPoint.x} y={labelPoint.y + 5}>
                  {formatNumber(Math.abs(value))}
                </ScaleLabel>
              )}
            </G>
          );
        })}
      </Drawing>
      <View style={[styles.readout, { bottom: scale(bottomMargin) }]}>
        {renderReadout(Math.max(MIN_LIVE_VALUE_SIZE, readoutSize))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  dial: { flex: 1 },
  readout: { position: 'absolute', left: 0, right: 0, alignItems: 'center' },
});
