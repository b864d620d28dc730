import { createContext, use, useMemo, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { clamp } from '@/utils/clamp';

import { darkColors, lightColors, type ThemeColors } from './colors';

const REFERENCE_SIZE = { longSide: 800, shortSide: 360 };
const MAX_SCALE_FACTOR = 2;
const COMPACT_WIDTH = 720;

export type Theme = {
  isDark: boolean;
  colors: ThemeColors;
  /** Converts dp on the reference screen to dp on this one. Never scales down. */
  scale(size: number): number;
  isPortrait: boolean;
  /** Whether the window is clearly narrower than the reference screen. */
  isCompact: boolean;
};

const ThemeContext = createContext<Theme | null>(null);

type Props = { isDark: boolean; children: ReactNode };

export function ThemeProvider({ isDark, children }: Props) {
  const { width, height } = useWindowDimensions();
  const fitFactor = Math.min(
    Math.max(width, height) / REFERENCE_SIZE.longSide,
    Math.min(width, height) / REFERENCE_SIZE.shortSide,
  );
  const scaleFactor = clamp(fitFactor, 1, MAX_SCALE_FACTOR);
  const isPortrait = height > width;
  const isCompact = width / scaleFactor < COMPACT_WIDTH;

  // Style sheets are cached by theme identity.
  const theme = useMemo<Theme>(
    () => ({
      isDark,
      colors: isDark ? darkColors : lightColors,
      scale: (size) => Math.round(size * scaleFactor),
      isPortrait,
      isCompact,
    }),
    [isDark, scaleFactor, isPortrait, isCompact],
  );

  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  const theme = use(ThemeContext);
  if (!theme) throw new Error('useTheme requires a ThemeProvider ancestor.');
  return theme;
}
