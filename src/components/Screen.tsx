import { View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '@/theme/ThemeProvider';
import { SCREEN_PADDING } from '@/theme/metrics';

type Props = ViewProps & { verticalPadding?: number };

/** A full-screen view that keeps its content clear of the system bars and the display cutout. */
export function Screen({ verticalPadding = 12, style, ...props }: Props) {
  const { colors, scale } = useTheme();
  const insets = useSafeAreaInsets();

  // Equal on both sides, so that the result holds in a right-to-left layout and either landscape.
  const horizontalInset = Math.max(insets.left, insets.right, scale(SCREEN_PADDING));
  return (
    <View
      {...props}
      style={[
        {
          flex: 1,
          backgroundColor: colors.background,
          paddingHorizontal: horizontalInset,
          paddingTop: Math.max(insets.top, scale(verticalPadding)),
          paddingBottom: Math.max(insets.bottom, scale(verticalPadding)),
        },
        style,
      ]}
    />
  );
}
