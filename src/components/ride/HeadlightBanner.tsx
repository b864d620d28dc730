import { useStore } from 'zustand';

import { AppText } from '@/components/AppText';
import { Entrance } from '@/components/Entrance';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { useServices } from '@/hooks/useServices';
import { useTranslator } from '@/i18n/TranslatorContext';
import { useTheme } from '@/theme/ThemeProvider';
import { createStylesHook } from '@/theme/createStylesHook';
import { CARD_RADIUS } from '@/theme/metrics';
import { useScreenPadding } from '@/theme/useScreenPadding';

export const HEADLIGHT_BANNER_HEIGHT = 84;

/** A tap dismisses it; otherwise the ride service does after a timeout. */
export function HeadlightBanner() {
  const { ride } = useServices();
  const { t } = useTranslator();
  const { colors } = useTheme();
  const styles = useStyles();
  const padding = useScreenPadding();
  const isVisible = useStore(ride.headlightReminder, (reminder) => reminder.isVisible);

  if (!isVisible) return null;

  const position = { top: padding.top, left: padding.horizontal, right: padding.horizontal };
  return (
    <Entrance index={0} aria-live="assertive" style={[styles.container, position]}>
      <Touchable
        testID="headlight-banner"
        aria-label={t('dashboard.sun.headlightsOn')}
        onPress={ride.dismissHeadlightReminder}
        style={styles.banner}
      >
        <Icon name="car-light-dimmed" size={38} color={colors.amber.onSolid} />
        <AppText variant="title" size={28} color={colors.amber.onSolid} style={styles.title}>
          {t('dashboard.sun.headlightsOn')}
        </AppText>
      </Touchable>
    </Entrance>
  );
}

const useStyles = createStylesHook(({ colors, scale }) => ({
  container: { position: 'absolute' },
  banner: {
    minHeight: scale(HEADLIGHT_BANNER_HEIGHT),
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: scale(14),
    paddingHorizontal: scale(20),
    borderRadius: scale(CARD_RADIUS),
    backgroundColor: colors.amber.solid,
  },
  title: { flexShrink: 1 },
}));
