import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from './ThemeProvider';
import { SCREEN_PADDING } from './metrics';

/** Returns the distances that keep content clear of the system bars and the display cutout. */
export function useScreenPadding(verticalPadding = 12) {
  const { scale } = useTheme();
  const insets = useSafeAreaInsets();

  return {
    // Equal on both sides, so that it holds in a right-to-left layout and either landscape.
    horizontal: Math.max(insets.left, insets.right, scale(SCREEN_PADDING)),
    top: Math.max(insets.top, scale(verticalPadding)),
    bottom: Math.max(insets.bottom, scale(verticalPadding)),
  };
}
