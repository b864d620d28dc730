import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Entrance } from '@/components/Entrance';
import type { IconName } from '@/components/Icon';
import { IconBadge } from '@/components/IconBadge';
import { PillButton } from '@/components/PillButton';
import { Screen } from '@/components/Screen';
import { Touchable } from '@/components/Touchable';
import { useServices } from '@/hooks/useServices';
import { useTranslator } from '@/i18n/TranslatorContext';
import { openMainScreen } from '@/navigation/navigationRef';
import { useTheme } from '@/theme/ThemeProvider';
import type { Accent } from '@/theme/colors';
import { createStylesHook } from '@/theme/createStylesHook';
import { CARD_RADIUS, TILE_RADIUS } from '@/theme/metrics';

/** A menu opened by accident must not hide the map for the rest of the ride. */
export const MENU_TIMEOUT_MS = 15_000;

type MenuItem = { label: string; icon: IconName; accent: Accent; onPress(): void };

type Props = { onClose(): void };

export function ProjectionMenu({ onClose }: Props) {
  const navigation = useNavigation();
  const { connection, device, touchLock } = useServices();
  const { t } = useTranslator();
  const { colors } = useTheme();
  const styles = useStyles();

  useEffect(() => device.clock.startTimeout(MENU_TIMEOUT_MS, onClose), [device, onClose]);

  useEffect(
    () =>
      navigation.addListener('beforeRemove', (event) => {
        if (event.data.action.type !== 'GO_BACK') return;
        event.preventDefault();
        onClose();
      }),
    [navigation, onClose],
  );

  function lockTouches() {
    touchLock.lock();
    onClose();
  }

  function exitProjection() {
    connection.exit();
    openMainScreen('Home');
  }

  const items: MenuItem[] = [
    {
      label: t('projection.pause'),
      icon: 'pause',
      accent: 'green',
      onPress: () => openMainScreen('Home'),
    },
    {
      label: t('common.dashboard'),
      icon: 'speedometer',
      accent: 'orange',
      onPress: () => openMainScreen('Dashboard'),
    },
    { label: t('shell.touchLock'), icon: 'water-off', accent: 'blue', onPress: lockTouches },
    { label: t('projection.exit'), icon: 'power', accent: 'red', onPress: exitProjection },
  ];

  return (
    <Screen style={styles.scrim}>
      <Entrance index={0} style={styles.panel}>
        <View style={styles.items}>
          {items.map(({ label, icon, accent, onPress }) => (
            <Touchable
              key={icon}
              aria-label={label}
              onPress={onPress}
              style={[styles.item, { backgroundColor: colors[accent].tint }]}
            >
              <IconBadge icon={icon} accent={accent} />
              <AppText variant="strong" numberOfLines={1} adjustsFontSizeToFit>
                {label}
              </AppText>
            </Touchable>
          ))}
        </View>
        <PillButton label={t('common.close')} icon="close" variant="outlined" onPress={onClose} />
      </Entrance>
    </Screen>
  );
}

const useStyles = createStylesHook(({ colors, scale }) => ({
  scrim: {
    ...StyleSheet.absoluteFillObject,
    alignItems: 'flex-end',
    justifyContent: 'center',
    backgroundColor: '#00000066',
  },
  panel: {
    width: scale(400),
    maxWidth: '100%',
    padding: scale(12),
    gap: scale(10),
    borderRadius: scale(CARD_RADIUS + 8),
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  items: { flexDirection: 'row', flexWrap: 'wrap', gap: scale(10) },
  item: {
    flexBasis: '40%',
    flexGrow: 1,
    padding: scale(12),
    gap: scale(6),
    borderRadius: scale(TILE_RADIUS),
  },
}));
