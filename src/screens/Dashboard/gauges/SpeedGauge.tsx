import { useEffect } from 'react';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';

import { AppText } from '@/components/AppText';
import { QuantityText } from '@/components/ride/QuantityText';
import { convertSpeed } from '@/components/ride/units';
import { useRideFormat } from '@/components/ride/useRideFormat';
import { useRideReading } from '@/components/ride/useRideReading';
import { useIsOverheating } from '@/hooks/useDeviceHealth';
import { useSetting } from '@/hooks/useSetting';

import { Dial, type DialScale } from './Dial';

/** Bridges most of the second between two fixes. */
const ARC_TIMING = { duration: 800, easing: Easing.out(Easing.quad) };

const SPEED_RANGES = {
  kmh: {
    standard: { maximum: 200, labelStep: 40, ticksPerLabel: 4 },
    extended: { maximum: 300, labelStep: 60, ticksPerLabel: 6 },
  },
  mph: {
    standard: { maximum: 120, labelStep: 20, ticksPerLabel: 4 },
    extended: { maximum: 180, labelStep: 30, ticksPerLabel: 3 },
  },
};

const DIAL_SHAPE = { minimum: 0, halfSweepDeg: 108, depthRatio: 1.4, readoutRatio: 0.95 };

function SpeedReadout({ fontSize }: { fontSize: number }) {
  const { formatSpeed } = useRideFormat();
  const { value, unit } = formatSpeed(useRideReading((readings) => readings.speedMps));

  return (
    <>
      <QuantityText testID="live-speed" quantity={{ value }} size={fontSize} />
      <AppText variant="strong" size={18} isSecondary>
        {unit}
      </AppText>
    </>
  );
}

type Props = { maxSpeedMps: number };

export function SpeedGauge({ maxSpeedMps }: Props) {
  const speedUnit = useSetting('speedUnit');
  const isOverheating = useIsOverheating();
  const speed = convertSpeed(
    useRideReading((readings) => readings.speedMps ?? 0),
    speedUnit,
  );
  const liveSpeed = useSharedValue(0);

  useEffect(() => {
    liveSpeed.set(isOverheating ? speed : withTiming(speed, ARC_TIMING));
  }, [liveSpeed, speed, isOverheating]);

  const maxSpeed = convertSpeed(maxSpeedMps, speedUnit);
  const { standard, extended } = SPEED_RANGES[speedUnit];
  const range = maxSpeed > standard.maximum ? extended : standard;
  const dialScale: DialScale = { ...DIAL_SHAPE, ...range };

  return (
    <Dial
      dialScale={dialScale}
      liveValue={liveSpeed}
      accent="green"
      markers={[{ value: maxSpeed, accent: 'orange' }]}
      renderReadout={(fontSize) => <SpeedReadout fontSize={fontSize} />}
    />
  );
}
