import { MotionStatusNotice } from '../MotionStatusNotice';
import { TabLayout } from '../TabLayout';
import { LeanGauge } from '../gauges/LeanGauge';
import { useMaximaGroup } from '../useMaximaGroup';

export function LeanTab() {
  const { maxima, stats, resetAction } = useMaximaGroup('lean');

  return (
    <TabLayout stats={stats} action={resetAction}>
      <LeanGauge maxLeftDeg={maxima.maxLeanLeftDeg} maxRightDeg={maxima.maxLeanRightDeg} />
      <MotionStatusNotice />
    </TabLayout>
  );
}
