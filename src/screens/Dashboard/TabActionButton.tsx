import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { createStylesHook } from '@/theme/createStylesHook';
import { TOUCH_TARGET_SIZE } from '@/theme/metrics';

export type TabAction = { label: string; icon: IconName; 'aria-label'?: string; onPress(): void };

/** An outlined pill with its icon above the label, which leaves a narrow button room for a long word. */
export function TabActionButton({ label, icon, ...props }: TabAction) {
  const styles = useStyles();

  return (
    <Touchable aria-label={label} {...props} style={styles.button}>
      <Icon name={icon} size={24} />
      <AppText
        variant="strong"
        size={15}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors, scale }) => ({
  button: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: scale(8),
    borderRadius: scale(TOUCH_TARGET_SIZE / 2),
    borderWidth: 2,
    borderColor: colors.text,
  },
  label: { maxWidth: '100%' },
}));
