import { StyleSheet, View } from 'react-native';
import { Circle, Defs, Line, LinearGradient, Path, Stop } from 'react-native-svg';

import { Drawing } from '@/components/ride/Drawing';
import { useLayoutSize } from '@/components/ride/useLayoutSize';
import { RAD_PER_DEG } from '@/services/ride/rideConstants';
import { useTheme } from '@/theme/ThemeProvider';
import { clamp } from '@/utils/clamp';

import { getArcPath, getDialPoint } from './dialGeometry';

const HALO_RADIUS = 22;
const DISC_RADIUS = 13;
const SIDE_MARGIN = HALO_RADIUS + 8;
/** A crescent of `DISC_RADIUS`, relative to its centre. */
const CRESCENT_PATH = 'm-2 -13a13 13 0 1 0 15 15a11 11 0 0 1 -15 -15z';

type Props = {
  /** The elapsed fraction of the day, or of the night. */
  progress: number;
  isNight: boolean;
};

/** The sun's path from sunrise to sunset. At night, a moon travels it from sunset to sunrise. */
export function SunArc({ progress, isNight }: Props) {
  const { colors } = useTheme();
  const { size, onLayout } = useLayoutSize();
  const color = isNight ? colors.violet.text : colors.amber.solid;

  const halfChord = size.width / 2 - SIDE_MARGIN;
  const rise = clamp(size.height - 2 * HALO_RADIUS, 1, halfChord);
  const horizonY = size.height - HALO_RADIUS;
  const radius = (halfChord ** 2 + rise ** 2) / (2 * rise);
  const circle = { centerX: size.width / 2, centerY: horizonY - rise + radius, radius };
  const halfSweepDeg = Math.atan2(halfChord, radius - rise) / RAD_PER_DEG;

  const angleDeg = (2 * clamp(progress, 0, 1) - 1) * halfSweepDeg;
  const body = getDialPoint(circle, angleDeg);
  const elapsedPath = getArcPath(circle, -halfSweepDeg, angleDeg);

  return (
    <View onLayout={onLayout} style={styles.arc}>
      <Drawing size={size}>
        <Defs>
          <LinearGradient
            id="skyFill"
            gradientUnits="userSpaceOnUse"
            x1={0}
            y1={horizonY - rise}
            x2={0}
            y2={horizonY}
          >
            <Stop offset={0} stopColor={color} stopOpacity={0.32} />
            <Stop offset={1} stopColor={color} stopOpacity={0.03} />
          </LinearGradient>
        </Defs>
        <Path d={`${elapsedPath}V${horizonY}Z`} fill="url(#skyFill)" />
        <Path
          d={getArcPath(circle, angleDeg, halfSweepDeg)}
          fill="none"
          stroke={colors.border}
          strokeWidth={5}
        />
        <Path d={elapsedPath} fill="none" stroke={color} strokeWidth={5} strokeLinecap="round" />
        <Line
          x1={4}
          x2={size.width - 4}
          y1={horizonY}
          y2={horizonY}
          stroke={colors.secondaryText}
          strokeWidth={2}
          strokeLinecap="round"
        />
        <Circle cx={body.x} cy={body.y} r={HALO_RADIUS} fill={colors.background} />
        <Circle cx={body.x} cy={body.y} r={HALO_RADIUS} fill={color} fillOpacity={0.25} />
        {isNight ? (
          <Path d={`M${body.x} ${body.y}${CRESCENT_PATH}`} fill={color} />
        ) : (
          <Circle cx={body.x} cy={body.y} r={DISC_RADIUS} fill={color} />
        )}
      </Drawing>
    </View>
  );
}

const styles = StyleSheet.create({ arc: { flex: 1, alignSelf: 'stretch' } });
