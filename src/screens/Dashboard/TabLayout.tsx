import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Entrance } from '@/components/Entrance';
import { IconButton } from '@/components/IconButton';
import type { Stat } from '@/components/ride/useMaximaStats';
import { useServices } from '@/hooks/useServices';
import { useTranslator } from '@/i18n/TranslatorContext';
import { createStylesHook } from '@/theme/createStylesHook';

import { MoreMenu } from './MoreMenu';
import { NextTurnCard } from './NextTurnCard';
import { StatCard } from './StatCard';
import { TabActionButton, type TabAction } from './TabActionButton';
import { DASHBOARD_GAP } from './dashboardMetrics';

type Props = {
  stats: Stat[];
  /** The tab's own button, beside the two that every tab has. */
  action: TabAction;
  /** The instrument. */
  children: ReactNode;
};

export function TabLayout({ stats, action, children }: Props) {
  const { touchLock } = useServices();
  const { t, isRtl } = useTranslator();
  const styles = useStyles();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  return (
    <View style={styles.tab}>
      <Entrance index={0} style={styles.instrument}>
        {children}
      </Entrance>
      <View style={styles.panel}>
        <NextTurnCard />
        <Entrance index={1} style={[styles.stats, isRtl && styles.unmirroredStats]}>
          {stats.map((stat) => (
            <StatCard key={stat.label} {...stat} />
          ))}
        </Entrance>
        <View style={styles.actions}>
          <TabActionButton {...action} />
          <IconButton
            icon="water-off"
            label={t('shell.touchLock')}
            onPress={touchLock.lock}
            testID="touch-lock"
          />
          <IconButton
            icon="dots-horizontal"
            label={t('dashboard.more')}
            onPress={() => setIsMenuOpen(true)}
            testID="more"
          />
        </View>
      </View>
      {isMenuOpen && <MoreMenu onClose={() => setIsMenuOpen(false)} />}
    </View>
  );
}

const useStyles = createStylesHook(({ scale, isCompact, isPortrait }) => ({
  tab: { flex: 1, flexDirection: isPortrait ? 'column' : 'row', gap: scale(isCompact ? 12 : 20) },
  instrument: { flex: 1, gap: scale(4) },
  panel: { width: isPortrait ? '100%' : scale(isCompact ? 274 : 296), gap: scale(DASHBOARD_GAP) },
  stats: {
    gap: scale(DASHBOARD_GAP),
    ...(isPortrait ? { flexDirection: 'row', height: scale(112) } : { flex: 1 }),
  },
  // Side by side, the maximum of the left lean must stay on the left.
  unmirroredStats: isPortrait ? { flexDirection: 'row-reverse' } : {},
  actions: { flexDirection: 'row', gap: scale(DASHBOARD_GAP) },
}));
