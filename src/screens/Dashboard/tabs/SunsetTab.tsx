import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { StatusMessage } from '@/components/StatusMessage';
import { HEADLIGHT_BANNER_HEIGHT } from '@/components/ride/HeadlightBanner';
import { MISSING_VALUE, type Quantity } from '@/components/ride/rideFormat';
import { useRideFormat } from '@/components/ride/useRideFormat';
import { useServices } from '@/hooks/useServices';
import { useSetting } from '@/hooks/useSetting';
import { useTranslator } from '@/i18n/TranslatorContext';
import { useTheme } from '@/theme/ThemeProvider';
import type { SunState } from '@/types/ride';

import { LocationGate } from '../LocationGate';
import type { TabAction } from '../TabActionButton';
import { TabLayout } from '../TabLayout';
import { DASHBOARD_GAP } from '../dashboardMetrics';
import { SunsetCountdown } from '../gauges/SunsetCountdown';

function SunInstrument({ sun }: { sun: SunState }) {
  const { t } = useTranslator();

  if (sun.status === 'normal') return <SunsetCountdown sun={sun} />;
  if (sun.status === 'waiting') {
    return (
      <LocationGate isSignalStatusHidden>
        <StatusMessage
          icon="satellite-variant"
          accent="amber"
          title={t('dashboard.location.noFix')}
          message={t('dashboard.location.noFixMessage')}
        />
      </LocationGate>
    );
  }
  return (
    <StatusMessage
      icon={sun.isNight ? 'weather-night' : 'white-balance-sunny'}
      accent={sun.isNight ? 'violet' : 'amber'}
      title={t('dashboard.sun.noSunset')}
      message={t(`dashboard.sun.${sun.status}`)}
    />
  );
}

export function SunsetTab() {
  const { t, formatNumber, formatTimeParts } = useTranslator();
  const { formatText } = useRideFormat();
  const navigation = useNavigation();
  const { ride } = useServices();
  const { scale, isPortrait } = useTheme();
  const sun = useStore(ride.sun);
  const reminderMin = useSetting('sunsetReminderMin');
  const isBannerVisible = useStore(ride.headlightReminder, (reminder) => reminder.isVisible);

  if (isBannerVisible && sun.status === 'normal') {
    return (
      <View style={{ flex: 1, paddingTop: scale(HEADLIGHT_BANNER_HEIGHT + DASHBOARD_GAP) }}>
        <SunsetCountdown sun={sun} isRow={!isPortrait} />
      </View>
    );
  }

  function formatEventTime(event: 'sunrise' | 'sunset'): Quantity {
    if (sun.status !== 'normal') return { value: MISSING_VALUE };
    const { digits, dayPeriod } = formatTimeParts(sun[`${event}EpochMs`]);
    return { value: digits, unit: dayPeriod ?? undefined };
  }

  const stats = (['sunrise', 'sunset'] as const).map((event) => ({
    label: t(`dashboard.sun.${event}`),
    quantity: formatEventTime(event),
  }));

  // This tab has no maxima to reset, so its button leads to the reminder's setting.
  const duration = formatText({ value: formatNumber(reminderMin), unit: t('units.minute') });
  const reminderAction: TabAction = {
    label: duration,
    'aria-label': t('dashboard.sun.reminder', { duration }),
    icon: 'car-light-dimmed',
    onPress: () => navigation.navigate('Settings', { section: 'ride' }),
  };

  return (
    <TabLayout stats={stats} action={reminderAction}>
      <SunInstrument sun={sun} />
    </TabLayout>
  );
}
