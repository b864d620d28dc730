import { useTheme } from '@/theme/ThemeProvider';
import { createStylesHook } from '@/theme/createStylesHook';
import { TOUCH_TARGET_SIZE } from '@/theme/metrics';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

export type PillButtonProps = Omit<TouchableProps, 'children'> & {
  label: string;
  icon?: IconName;
  variant?: 'primary' | 'outlined' | 'destructive';
};

export function PillButton({ label, icon, variant = 'primary', style, ...props }: PillButtonProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const contentColor = {
    primary: colors.invertedText,
    outlined: colors.text,
    destructive: colors.red.text,
  }[variant];

  return (
    <Touchable aria-label={label} {...props} style={[styles.pill, styles[variant], style]}>
      {icon && <Icon name={icon} size={24} color={contentColor} />}
      <AppText variant="button" color={contentColor} isCentered style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors, scale }) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: scale(8),
    paddingHorizontal: scale(18),
    paddingVertical: scale(4),
    borderRadius: scale(TOUCH_TARGET_SIZE / 2),
    borderWidth: 2,
  },
  primary: { backgroundColor: colors.invertedBackground, borderColor: colors.invertedBackground },
  outlined: { borderColor: colors.text },
  destructive: { borderColor: colors.red.text },
  label: { flexShrink: 1 },
}));
