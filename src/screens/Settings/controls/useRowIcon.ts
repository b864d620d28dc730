import type { IconName } from '@/components/Icon';
import { useTheme } from '@/theme/ThemeProvider';

/** Returns `icon`, or nothing in a pane so narrow that a row needs its whole width for text. */
export function useRowIcon(icon: IconName | undefined): IconName | undefined {
  const { isCompact, isPortrait } = useTheme();
  return isCompact && !isPortrait ? undefined : icon;
}
