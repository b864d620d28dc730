import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { useTheme } from '@/theme/ThemeProvider';
import { createStylesHook } from '@/theme/createStylesHook';

type Props = { icon: IconName; message: string };

export function Hint({ icon, message }: Props) {
  const { colors } = useTheme();
  const styles = useStyles();

  return (
    <View style={styles.hint}>
      <Icon name={icon} size={20} color={colors.secondaryText} />
      <AppText variant="caption" isSecondary style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook(({ scale }) => ({
  hint: { flexDirection: 'row', alignItems: 'center', gap: scale(10), paddingHorizontal: scale(8) },
  message: { flexShrink: 1 },
}));
