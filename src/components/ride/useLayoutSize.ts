import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import { useTheme } from '@/theme/ThemeProvider';
import type { Size } from '@/types/projection';

/** The gauge area of a 640x360 screen, assumed until the first layout event. */
const INITIAL_SIZE: Size = { width: 316, height: 256 };

/** Measures a view in reference dp, so that content sized from it scales with the text on a tablet. */
export function useLayoutSize(initialSize = INITIAL_SIZE) {
  const { scale } = useTheme();
  const [size, setSize] = useState(initialSize);

  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    // A hidden view reports an empty layout.
    if (layout.width === 0 || layout.height === 0) return;
    const scaleFactor = scale(100) / 100;
    setSize({ width: layout.width / scaleFactor, height: layout.height / scaleFactor });
  }

  return { size, onLayout };
}
