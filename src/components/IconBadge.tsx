import { View } from 'react-native';

import { useTheme } from '@/theme/ThemeProvider';
import type { Accent } from '@/theme/colors';

import { Icon, type IconName } from './Icon';

type Props = {
  icon: IconName;
  /** Without an accent the badge has the screen's background, for use on a card. */
  accent?: Accent;
  isTinted?: boolean;
  size?: number;
};

export function IconBadge({ icon, accent, isTinted, size = 48 }: Props) {
  const { colors, scale } = useTheme();

  function getColors() {
    if (!accent) return { background: colors.background, icon: colors.text };
    const { solid, onSolid, tint, text } = colors[accent];
    return isTinted ? { background: tint, icon: text } : { background: solid, icon: onSolid };
  }
  const badgeColors = getColors();

  return (
    <View
      style={{
        width: scale(size),
        height: scale(size),
        borderRadius: scale(size * 0.32),
        backgroundColor: badgeColors.background,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Icon name={icon} size={size * 0.58} color={badgeColors.icon} />
    </View>
  );
}
