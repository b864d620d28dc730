import { MotionStatusNotice } from '../MotionStatusNotice';
import { TabLayout } from '../TabLayout';
import { GForceGauge } from '../gauges/GForceGauge';
import { useMaximaGroup } from '../useMaximaGroup';

export function GForceTab() {
  const { maxima, stats, resetAction } = useMaximaGroup('gForce');

  return (
    <TabLayout stats={stats} action={resetAction}>
      <GForceGauge maxAccelG={maxima.maxAccelG} maxBrakeG={maxima.maxBrakeG} />
      <MotionStatusNotice />
    </TabLayout>
  );
}
