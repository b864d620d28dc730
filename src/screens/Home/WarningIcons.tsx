import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { useWarnings } from '@/components/shell/useWarnings';
import { useTheme } from '@/theme/ThemeProvider';

/** Keeps each warning in view after its toast has gone. */
export function WarningIcons() {
  const { colors } = useTheme();

  return useWarnings().map(({ icon, accent, message }) => (
    <View key={icon} accessible role="img" aria-label={message}>
      <Icon name={icon} size={20} color={colors[accent].text} />
    </View>
  ));
}
