import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { useTheme } from '@/theme/ThemeProvider';
import { createStylesHook } from '@/theme/createStylesHook';

type Props = { icon: IconName; message: string };

/** Says why the instrument above it shows no value, or an approximate one. */
export function StatusLine({ icon, message }: Props) {
  const { colors } = useTheme();
  const styles = useStyles();

  return (
    <View aria-live="polite" style={styles.line}>
      <Icon name={icon} size={18} color={colors.amber.text} />
      <AppText variant="captionStrong" color={colors.amber.text} style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook(({ colors, scale }) => ({
  line: {
    alignSelf: 'center',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: scale(6),
    paddingHorizontal: scale(12),
    paddingVertical: scale(4),
    borderRadius: scale(14),
    backgroundColor: colors.amber.tint,
  },
  message: { flexShrink: 1 },
}));
