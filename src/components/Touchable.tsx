import { useState, type ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { createStylesHook } from '@/theme/createStylesHook';
import { TOUCH_TARGET_SIZE } from '@/theme/metrics';

const PRESSED_SCALE = 0.97;
const PRESS_TIMING = { duration: 110 };

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export type TouchableProps = Omit<PressableProps, 'style' | 'children'> & {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** The base of every control: glove size, press feedback and a focus ring for remotes. */
export function Touchable({ style, disabled, onPressIn, onPressOut, ...props }: TouchableProps) {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const pressScale = useSharedValue(1);
  const pressStyle = useAnimatedStyle(() => ({ transform: [{ scale: pressScale.get() }] }));

  return (
    <AnimatedPressable
      role="button"
      {...props}
      disabled={disabled}
      focusable={!disabled}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
      onPressIn={(event) => {
        pressScale.set(withTiming(PRESSED_SCALE, PRESS_TIMING));
        onPressIn?.(event);
      }}
      onPressOut={(event) => {
        pressScale.set(withTiming(1, PRESS_TIMING));
        onPressOut?.(event);
      }}
      style={[
        styles.target,
        style,
        disabled && styles.disabled,
        isFocused && styles.focused,
        pressStyle,
      ]}
    />
  );
}

const useStyles = createStylesHook(({ colors, scale }) => ({
  target: { minWidth: scale(TOUCH_TARGET_SIZE), minHeight: scale(TOUCH_TARGET_SIZE) },
  disabled: { opacity: 0.4 },
  // Drawn inside the bounds, where a scroll view cannot clip it.
  focused: {
    outlineColor: colors.blue.solid,
    outlineStyle: 'solid',
    outlineWidth: scale(4),
    outlineOffset: -scale(4),
  },
}));
