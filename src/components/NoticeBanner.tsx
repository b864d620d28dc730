import { View } from 'react-native';

import { useTheme } from '@/theme/ThemeProvider';
import type { Accent } from '@/theme/colors';
import { createStylesHook } from '@/theme/createStylesHook';
import { TILE_RADIUS } from '@/theme/metrics';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export type Notice = { icon: IconName; accent: Accent; message: string };

/** A one-line status or warning that takes no touches. */
export function NoticeBanner({ icon, accent, message }: Notice) {
  const { colors } = useTheme();
  const styles = useStyles();

  return (
    <View accessible role="alert" style={[styles.banner, { borderColor: colors[accent].solid }]}>
      <Icon name={icon} color={colors[accent].text} />
      <AppText variant="strong" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook(({ colors, scale }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: scale(10),
    paddingHorizontal: scale(18),
    paddingVertical: scale(10),
    borderRadius: scale(TILE_RADIUS),
    borderWidth: 2,
    backgroundColor: colors.surface,
  },
  message: { flexShrink: 1 },
}));
