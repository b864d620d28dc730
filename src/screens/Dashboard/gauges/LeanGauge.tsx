import { AppText } from '@/components/AppText';
import { QuantityText } from '@/components/ride/QuantityText';
import { getLeanSide, LEAN_ACCENTS } from '@/components/ride/leanSide';
import { useRideFormat } from '@/components/ride/useRideFormat';
import { useRideReading } from '@/components/ride/useRideReading';
import { useTranslator } from '@/i18n/TranslatorContext';
import { useTheme } from '@/theme/ThemeProvider';

import { Dial, type DialScale } from './Dial';
import { useLiveMotion } from './useLiveMotion';

const LEAN_SCALE: DialScale = {
  minimum: -60,
  maximum: 60,
  labelStep: 15,
  ticksPerLabel: 3,
  halfSweepDeg: 72,
  depthRatio: 1.12,
  readoutRatio: 0.7,
};

function LeanReadout({ fontSize }: { fontSize: number }) {
  const { t } = useTranslator();
  const { colors } = useTheme();
  const { formatLean } = useRideFormat();
  const leanDeg = useRideReading((readings) => readings.leanDeg);
  const side = getLeanSide(leanDeg);

  return (
    <>
      <QuantityText testID="live-lean" quantity={formatLean(leanDeg)} size={fontSize} />
      <AppText
        variant="strong"
        size={18}
        color={side === 'upright' ? colors.secondaryText : colors[LEAN_ACCENTS[side]].text}
      >
        {t(`dashboard.${side}`)}
      </AppText>
    </>
  );
}

type Props = { maxLeftDeg: number; maxRightDeg: number };

export function LeanGauge({ maxLeftDeg, maxRightDeg }: Props) {
  const liveLeanDeg = useLiveMotion('leanDeg');

  return (
    <Dial
      dialScale={LEAN_SCALE}
      liveValue={liveLeanDeg}
      accent={LEAN_ACCENTS.right}
      negativeAccent={LEAN_ACCENTS.left}
      markers={[
        { value: -maxLeftDeg, accent: LEAN_ACCENTS.left },
        { value: maxRightDeg, accent: LEAN_ACCENTS.right },
      ]}
      renderReadout={(fontSize) => <LeanReadout fontSize={fontSize} />}
    />
  );
}
