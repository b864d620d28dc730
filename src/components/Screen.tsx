import { View, type ViewProps } from 'react-native';

import { useTheme } from '@/theme/ThemeProvider';
import { useScreenPadding } from '@/theme/useScreenPadding';

type Props = ViewProps & { verticalPadding?: number };

/** A full-screen view that keeps its content clear of the system bars and the display cutout. */
export function Screen({ verticalPadding, style, ...props }: Props) {
  const { colors } = useTheme();
  const padding = useScreenPadding(verticalPadding);

  return (
    <View
      {...props}
      style={[
        {
          flex: 1,
          backgroundColor: colors.background,
          paddingHorizontal: padding.horizontal,
          paddingTop: padding.top,
          paddingBottom: padding.bottom,
        },
        style,
      ]}
    />
  );
}
