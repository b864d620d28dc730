import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Touchable } from '@/components/Touchable';
import { useTranslator } from '@/i18n/TranslatorContext';
import type { TranslationKey } from '@/i18n/translator';
import { openMainScreen } from '@/navigation/navigationRef';
import type { DashboardTabParamList } from '@/navigation/types';
import { useTheme } from '@/theme/ThemeProvider';
import { createStylesHook } from '@/theme/createStylesHook';
import { CARD_RADIUS } from '@/theme/metrics';

import { DASHBOARD_GAP } from './dashboardMetrics';

const TABS: { name: keyof DashboardTabParamList; icon: IconName; labelKey: TranslationKey }[] = [
  { name: 'Speed', icon: 'speedometer', labelKey: 'dashboard.tabs.speed' },
  { name: 'Lean', icon: 'motorbike', labelKey: 'dashboard.tabs.lean' },
  { name: 'GForce', icon: 'gauge', labelKey: 'dashboard.tabs.gForce' },
  { name: 'Altitude', icon: 'image-filter-hdr', labelKey: 'dashboard.tabs.altitude' },
  { name: 'Sunset', icon: 'weather-sunset-down', labelKey: 'dashboard.tabs.sunset' },
];

export function DashboardTabBar({ state, navigation }: BottomTabBarProps) {
  const { t } = useTranslator();
  const { colors, isCompact, isPortrait } = useTheme();
  const styles = useStyles();
  const selectedName = state.routes[state.index]?.name;

  const tabList = (
    <View role="tablist" style={styles.tabs}>
      {TABS.map(({ name, icon, labelKey }) => {
        const isSelected = name === selectedName;
        const color = isSelected ? colors.invertedText : colors.secondaryText;
        return (
          <Touchable
            key={name}
            role="tab"
            aria-label={t(labelKey)}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={[styles.tab, isSelected && styles.selectedTab]}
          >
            <Icon name={icon} color={color} />
            <AppText
              variant="captionStrong"
              size={isCompact ? 13 : 14}
              color={color}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {t(labelKey)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );

  // Seven glove-sized targets do not fit one row in portrait.
  return (
    <View style={styles.bar}>
      {isPortrait && tabList}
      <View style={styles.row}>
        <IconButton
          icon="home"
          label={t('common.home')}
          onPress={() => openMainScreen('Home')}
          style={styles.exit}
        />
        {!isPortrait && tabList}
        <IconButton
          icon="navigation-variant"
          accent="green"
          label={t('common.projection')}
          onPress={() => openMainScreen('Projection')}
          style={styles.exit}
        />
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors, scale, isPortrait }) => ({
  bar: { paddingTop: scale(DASHBOARD_GAP), gap: scale(DASHBOARD_GAP) },
  row: { flexDirection: 'row', gap: scale(DASHBOARD_GAP) },
  tabs: { flexDirection: 'row', ...(isPortrait ? { flexWrap: 'wrap' } : { flex: 1 }) },
  // A tab with a longer label takes more of the row.
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: scale(2),
    paddingHorizontal: scale(4),
    borderRadius: scale(CARD_RADIUS),
  },
  selectedTab: { backgroundColor: colors.invertedBackground },
  exit: { flexGrow: isPortrait ? 1 : 0 },
}));
