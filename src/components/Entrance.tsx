import { useEffect } from 'react';
import type { ViewProps } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

const STAGGER_MS = 45;
const DURATION_MS = 220;
const OFFSET_Y = 12;

type Props = ViewProps & { index: number };

/** Fades its children in, later for a higher `index`. Reanimated skips it under reduced motion. */
export function Entrance({ index, style, ...props }: Props) {
  const progress = useSharedValue(0);
  const entranceStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * OFFSET_Y }],
  }));

  useEffect(() => {
    progress.set(withDelay(index * STAGGER_MS, withTiming(1, { duration: DURATION_MS })));
  }, [index, progress]);

  return <Animated.View {...props} style={[style, entranceStyle]} />;
}
