import { useTheme } from '@/theme/ThemeProvider';
import type { Accent } from '@/theme/colors';
import { createStylesHook } from '@/theme/createStylesHook';
import { CARD_RADIUS } from '@/theme/metrics';

import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

type Props = Omit<TouchableProps, 'children'> & { icon: IconName; label: string; accent?: Accent };

export function IconButton({ icon, label, accent, style, ...props }: Props) {
  const { colors } = useTheme();
  const styles = useStyles();
  const backgroundColor = accent ? colors[accent].tint : colors.surface;

  return (
    <Touchable aria-label={label} {...props} style={[styles.button, { backgroundColor }, style]}>
      <Icon name={icon} size={30} color={accent && colors[accent].text} />
    </Touchable>
  );
}

const useStyles = createStylesHook(({ scale }) => ({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: scale(CARD_RADIUS) },
}));
