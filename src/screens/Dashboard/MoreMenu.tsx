import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { Dialog } from '@/components/Dialog';
import type { IconName } from '@/components/Icon';
import { IconBadge } from '@/components/IconBadge';
import { Touchable, type TouchableProps } from '@/components/Touchable';
import { useIsMoving } from '@/components/ride/useIsMoving';
import { useServices } from '@/hooks/useServices';
import { useTranslator } from '@/i18n/TranslatorContext';
import { useTheme } from '@/theme/ThemeProvider';
import type { Accent } from '@/theme/colors';
import { createStylesHook } from '@/theme/createStylesHook';
import { TILE_RADIUS } from '@/theme/metrics';

type TileProps = Omit<TouchableProps, 'children'> & {
  label: string;
  icon: IconName;
  accent: Accent;
};

function MenuTile({ label, icon, accent, ...props }: TileProps) {
  const { colors } = useTheme();
  const styles = useStyles();

  return (
    <Touchable
      aria-label={label}
      {...props}
      style={[styles.tile, { backgroundColor: colors[accent].tint }]}
    >
      <IconBadge icon={icon} accent={accent} />
      <AppText variant="strong" size={15} isCentered>
        {label}
      </AppText>
    </Touchable>
  );
}

type Props = { onClose(): void };

/** The actions that belong to no single tab. */
export function MoreMenu({ onClose }: Props) {
  const { ride } = useServices();
  const { t } = useTranslator();
  const navigation = useNavigation();
  const styles = useStyles();
  const isMoving = useIsMoving();
  const [isConfirmingReset, setIsConfirmingReset] = useState(false);

  function openScreen(name: 'Trips' | 'Calibration') {
    onClose();
    navigation.navigate(name);
  }

  function resetAll() {
    onClose();
    ride.resetAll();
  }

  if (isConfirmingReset) {
    return (
      <ConfirmDialog
        title={t('dashboard.resetAllTitle')}
        message={t('dashboard.resetAllMessage')}
        confirmLabel={t('dashboard.resetAll')}
        onConfirm={resetAll}
        onCancel={onClose}
      />
    );
  }

  return (
    <Dialog
      title={t('common.dashboard')}
      onDismiss={onClose}
      actions={[{ label: t('common.close'), variant: 'outlined', onPress: onClose }]}
    >
      <View style={styles.tiles}>
        <MenuTile
          label={t('trips.title')}
          icon="map-marker-path"
          accent="blue"
          onPress={() => openScreen('Trips')}
        />
        <MenuTile
          label={t(isMoving ? 'calibration.stopFirst' : 'calibration.title')}
          icon="angle-acute"
          accent="orange"
          disabled={isMoving}
          onPress={() => openScreen('Calibration')}
        />
        <MenuTile
          testID="reset-all"
          label={t('dashboard.resetAll')}
          icon="restore"
          accent="red"
          onPress={() => setIsConfirmingReset(true)}
        />
      </View>
    </Dialog>
  );
}

const useStyles = createStylesHook(({ scale }) => ({
  tiles: { flexDirection: 'row', gap: scale(10) },
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: scale(8),
    paddingHorizontal: scale(6),
    paddingVertical: scale(14),
    borderRadius: scale(TILE_RADIUS),
  },
}));
