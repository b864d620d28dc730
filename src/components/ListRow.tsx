import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Accent } from '@/theme/colors';
import { createStylesHook } from '@/theme/createStylesHook';
import { CARD_RADIUS, TOUCH_TARGET_SIZE } from '@/theme/metrics';

import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { Touchable, type TouchableProps } from './Touchable';

type Props = Omit<TouchableProps, 'children'> & {
  title: string;
  subtitle?: string;
  icon?: IconName;
  accent?: Accent;
  /** Shown at the end of the row. It must not be a control if the row has `onPress`. */
  children?: ReactNode;
};

/** A card with an icon and one or two lines of text. It is a button if it has `onPress`. */
export function ListRow({ title, subtitle, icon, accent, children, style, ...props }: Props) {
  const styles = useStyles();
  const content = (
    <>
      {icon && <IconBadge icon={icon} accent={accent} size={44} />}
      <View style={styles.text}>
        <AppText variant="strong">{title}</AppText>
        {subtitle && (
          <AppText variant="caption" isSecondary>
            {subtitle}
          </AppText>
        )}
      </View>
      {children}
    </>
  );

  return props.onPress ? (
    <Touchable {...props} style={[styles.row, style]}>
      {content}
    </Touchable>
  ) : (
    <View testID={props.testID} style={[styles.row, style]}>
      {content}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, scale }) => ({
  row: {
    minHeight: scale(TOUCH_TARGET_SIZE),
    flexDirection: 'row',
    alignItems: 'center',
    gap: scale(12),
    paddingHorizontal: scale(14),
    paddingVertical: scale(10),
    borderRadius: scale(CARD_RADIUS),
    backgroundColor: colors.surface,
  },
  text: { flex: 1, gap: scale(2) },
}));
