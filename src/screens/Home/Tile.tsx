import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Entrance } from '@/components/Entrance';
import { Icon, type IconName } from '@/components/Icon';
import { IconBadge } from '@/components/IconBadge';
import { Touchable } from '@/components/Touchable';
import { useTheme } from '@/theme/ThemeProvider';
import type { Accent } from '@/theme/colors';
import { createStylesHook } from '@/theme/createStylesHook';
import { TILE_RADIUS } from '@/theme/metrics';

type Props = {
  index: number;
  icon: IconName;
  accent: Accent;
  title: string;
  subtitle: string;
  onPress(): void;
};

export function Tile({ index, icon, accent, title, subtitle, onPress }: Props) {
  const { colors, isCompact } = useTheme();
  const styles = useStyles();

  return (
    <Entrance index={index} style={styles.cell}>
      <Touchable onPress={onPress} style={[styles.tile, { backgroundColor: colors[accent].tint }]}>
        <View style={styles.header}>
          <IconBadge icon={icon} accent={accent} size={isCompact ? 42 : 52} />
          <Icon name="chevron-right" size={24} color={colors.secondaryText} />
        </View>
        <View>
          <AppText
            variant="heading"
            size={isCompact ? 17 : 20}
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {title}
          </AppText>
          <AppText variant="caption" size={isCompact ? 13 : 14} isSecondary>
            {subtitle}
          </AppText>
        </View>
      </Touchable>
    </Entrance>
  );
}

const useStyles = createStylesHook(({ scale, isCompact }) => ({
  cell: { flex: 1 },
  tile: {
    flex: 1,
    justifyContent: 'space-between',
    padding: scale(isCompact ? 12 : 15),
    borderRadius: scale(TILE_RADIUS),
  },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
}));
