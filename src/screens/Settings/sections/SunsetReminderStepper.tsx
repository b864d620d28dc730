import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { useIsSpeedLocked } from '@/hooks/useIsSpeedLocked';
import { useServices } from '@/hooks/useServices';
import { useSetting } from '@/hooks/useSetting';
import { useTranslator } from '@/i18n/TranslatorContext';
import { SUNSET_REMINDER_RANGE_MIN } from '@/store/settingsStore';
import { createStylesHook } from '@/theme/createStylesHook';
import { CARD_RADIUS } from '@/theme/metrics';
import { clamp } from '@/utils/clamp';

const STEP_MINUTES = 5;

export function SunsetReminderStepper() {
  const { settingsStore } = useServices();
  const { t } = useTranslator();
  const styles = useStyles();
  const reminderMin = useSetting('sunsetReminderMin');
  const isLocked = useIsSpeedLocked();
  const { minimum, maximum } = SUNSET_REMINDER_RANGE_MIN;

  function changeReminder(deltaMin: number) {
    settingsStore.setState({ sunsetReminderMin: clamp(reminderMin + deltaMin, minimum, maximum) });
  }

  return (
    <View style={styles.group}>
      <AppText variant="label" isSecondary>
        {t('settings.reminder.label')}
      </AppText>
      <View style={styles.track}>
        <IconButton
          icon="minus"
          accent="orange"
          label={t('settings.reminder.decrease')}
          disabled={isLocked || reminderMin <= minimum}
          onPress={() => changeReminder(-STEP_MINUTES)}
          style={styles.button}
        />
        <AppText aria-live="polite" variant="value" isCentered style={styles.value}>
          {t('units.quantity', { value: reminderMin, unit: t('units.minute') })}
        </AppText>
        <IconButton
          icon="plus"
          accent="orange"
          label={t('settings.reminder.increase')}
          disabled={isLocked || reminderMin >= maximum}
          onPress={() => changeReminder(STEP_MINUTES)}
          style={styles.button}
        />
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors, scale }) => ({
  group: { gap: scale(6) },
  track: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: scale(CARD_RADIUS),
    backgroundColor: colors.surface,
  },
  button: { flexBasis: '24%' },
  value: { flex: 1 },
}));
