import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Text, type TextProps } from 'react-native-svg';

import { useTheme } from '@/theme/ThemeProvider';
import { VALUE_FONT_FAMILY } from '@/theme/metrics';
import type { Size } from '@/types/projection';

type Props = { size: Size; children: ReactNode };

/** An SVG that covers its parent, whose `size` comes from `useLayoutSize`. It is never mirrored. */
export function Drawing({ size, children }: Props) {
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, { direction: 'ltr' }]}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${size.width} ${size.height}`}>
        {children}
      </Svg>
    </View>
  );
}

/** A figure on the scale of a gauge or chart. */
export function ScaleLabel(props: TextProps) {
  const { colors } = useTheme();

  return (
    <Text
      fill={colors.secondaryText}
      fontFamily={VALUE_FONT_FAMILY}
      fontWeight="700"
      fontSize={15}
      textAnchor="middle"
      {...props}
    />
  );
}
