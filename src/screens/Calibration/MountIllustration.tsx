import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Easing,
  ReduceMotion,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { AnimatedPath } from '@/components/ride/AnimatedPath';
import { useTranslator } from '@/i18n/TranslatorContext';
import { CALIBRATION_DURATION_MS } from '@/services/ride/rideConstants';
import { useTheme } from '@/theme/ThemeProvider';
import type { Mount } from '@/types/ride';

const RING = {
  path: 'M100 6a94 94 0 0 1 0 188a94 94 0 0 1 0 -188',
  length: 2 * Math.PI * 94,
  width: 10,
};

/** The ring tells how long to hold still, so it also runs under reduced motion. */
const PROGRESS_TIMING = {
  duration: CALIBRATION_DURATION_MS,
  easing: Easing.linear,
  reduceMotion: ReduceMotion.Never,
};

function MotorcycleFront() {
  const { colors } = useTheme();

  return (
    <>
      <Path d="M58 74l20 -3l10 7h24l10 -7l20 3M76 70l-5 -13M124 70l5 -13" />
      <Path d="M63 53h10M127 53h10" strokeWidth={8} />
      <Path d="M88 82q-15 10 -9 30l8 10M112 82q15 10 9 30l-8 10M87 104v32M113 104v32" />
      <Circle cx={100} cy={92} r={10} fill={colors.orange.solid} stroke="none" />
      <Rect x={93} y={112} width={14} height={44} rx={7} fill={colors.text} stroke="none" />
    </>
  );
}

function CarFront() {
  const { colors } = useTheme();

  return (
    <>
      <Path d="M60 106l9 -26q2 -6 9 -6h44q7 0 9 6l9 26M46 98h10M144 98h10M88 126h24" />
      <Rect x={50} y={106} width={100} height={36} rx={11} />
      <G stroke="none">
        <Circle cx={68} cy={123} r={7} fill={colors.orange.solid} />
        <Circle cx={132} cy={123} r={7} fill={colors.orange.solid} />
        <Rect x={57} y={140} width={18} height={16} rx={5} fill={colors.text} />
        <Rect x={125} y={140} width={18} height={16} rx={5} fill={colors.text} />
      </G>
    </>
  );
}

type Props = { mount: Mount; isMeasuring: boolean; isCalibrated: boolean };

/** The upright vehicle inside a ring that fills while the sensors are averaged. */
export function MountIllustration({ mount, isMeasuring, isCalibrated }: Props) {
  const { t } = useTranslator();
  const { colors } = useTheme();
  const progress = useSharedValue(0);
  const ringProps = useAnimatedProps(() => ({
    strokeDashoffset: RING.length * (1 - progress.get()),
  }));

  useEffect(() => {
    progress.set(isMeasuring ? withTiming(1, PROGRESS_TIMING) : 0);
  }, [isMeasuring, progress]);

  return (
    <View
      accessible
      role={isMeasuring ? 'progressbar' : 'img'}
      aria-label={t(isMeasuring ? 'calibration.measuring' : `calibration.${mount}`)}
      style={styles.illustration}
    >
      <Svg viewBox="0 0 200 200" width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Path
            d={RING.path}
            stroke={isCalibrated ? colors.green.solid : colors.border}
            strokeWidth={RING.width}
          />
          {isMeasuring && (
            <AnimatedPath
              d={RING.path}
              stroke={colors.orange.solid}
              strokeWidth={RING.width}
              strokeDasharray={[RING.length, RING.length]}
              animatedProps={ringProps}
            />
          )}
          <Path
            d="M100 26v38"
            stroke={colors.orange.solid}
            strokeWidth={3}
            strokeDasharray={[2, 7]}
          />
          <Path d="M52 158h96" stroke={colors.secondaryText} strokeWidth={3} />
          <G stroke={colors.text} strokeWidth={5}>
            {mount === 'car' ? <CarFront /> : <MotorcycleFront />}
          </G>
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ illustration: { flex: 1 } });
