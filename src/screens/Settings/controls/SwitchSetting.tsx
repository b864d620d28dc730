import { View } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { useIsSpeedLocked } from '@/hooks/useIsSpeedLocked';
import { useServices } from '@/hooks/useServices';
import { useSetting } from '@/hooks/useSetting';
import { useTheme } from '@/theme/ThemeProvider';
import { createStylesHook } from '@/theme/createStylesHook';

import { useRowIcon } from './useRowIcon';

type Props = {
  name: 'autoConnectOnUnlock' | 'rideOverlay';
  icon: IconName;
  title: string;
  subtitle: string;
};

/** The whole row is the switch, because the platform's is too small for a glove. */
export function SwitchSetting({ name, ...rowProps }: Props) {
  const { settingsStore } = useServices();
  const { colors } = useTheme();
  const styles = useStyles();
  const isOn = useSetting(name);
  const isLocked = useIsSpeedLocked();
  const icon = useRowIcon(rowProps.icon);

  return (
    <ListRow
      {...rowProps}
      icon={icon}
      role="switch"
      aria-checked={isOn}
      disabled={isLocked}
      onPress={() => settingsStore.setState({ [name]: !isOn })}
    >
      <View style={[styles.track, isOn && styles.trackOn]}>
        <View style={isOn ? styles.thumbOn : styles.thumbOff}>
          {isOn && <Icon name="check-bold" size={16} color={colors.text} />}
        </View>
      </View>
    </ListRow>
  );
}

const useStyles = createStylesHook(({ colors, scale }) => ({
  track: {
    width: scale(58),
    height: scale(34),
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: scale(2),
    borderRadius: scale(17),
    borderWidth: 2,
    borderColor: colors.secondaryText,
  },
  trackOn: {
    justifyContent: 'flex-end',
    borderColor: colors.invertedBackground,
    backgroundColor: colors.invertedBackground,
  },
  thumbOff: {
    width: scale(18),
    height: scale(18),
    marginHorizontal: scale(4),
    borderRadius: scale(9),
    backgroundColor: colors.secondaryText,
  },
  thumbOn: {
    width: scale(26),
    height: scale(26),
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: scale(13),
    backgroundColor: colors.background,
  },
}));
