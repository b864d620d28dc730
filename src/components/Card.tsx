import { View, type ViewProps } from 'react-native';

import { createStylesHook } from '@/theme/createStylesHook';
import { CARD_RADIUS } from '@/theme/metrics';

export function Card({ style, ...props }: ViewProps) {
  const styles = useStyles();
  return <View {...props} style={[styles.card, style]} />;
}

const useStyles = createStylesHook(({ colors, scale }) => ({
  card: { backgroundColor: colors.surface, borderRadius: scale(CARD_RADIUS), padding: scale(16) },
}));
