import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ComponentProps } from 'react';

import { useTranslator } from '@/i18n/TranslatorContext';
import { useTheme } from '@/theme/ThemeProvider';

export type IconName = ComponentProps<typeof MaterialCommunityIcons>['name'];

/** Icons that point along the reading direction. Turn arrows are not among them. */
const RTL_ICON_NAMES: Partial<Record<IconName, IconName>> = {
  'arrow-left': 'arrow-right',
  'chevron-right': 'chevron-left',
};

type Props = { name: IconName; size?: number; color?: string };

export function Icon({ name, size = 26, color }: Props) {
  const { colors, scale } = useTheme();
  const { isRtl } = useTranslator();

  return (
    <MaterialCommunityIcons
      aria-hidden
      name={(isRtl && RTL_ICON_NAMES[name]) || name}
      size={scale(size)}
      color={color ?? colors.text}
    />
  );
}
