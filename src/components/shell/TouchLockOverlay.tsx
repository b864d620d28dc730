import { useEffect, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { useServices } from '@/hooks/useServices';
import { useTranslator } from '@/i18n/TranslatorContext';
import { useTheme } from '@/theme/ThemeProvider';
import { createStylesHook } from '@/theme/createStylesHook';
import { CARD_RADIUS, TOUCH_TARGET_SIZE } from '@/theme/metrics';

export const UNLOCK_HOLD_MS = 1500;
const HINT_DURATION_MS = 4000;

/** The small indicator of the touch lock. Holding it unlocks. */
export function TouchLockOverlay() {
  const { device, touchLock } = useServices();
  const { t } = useTranslator();
  const { colors } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [isHeld, setIsHeld] = useState(false);
  const [isHintVisible, setIsHintVisible] = useState(true);
  const progress = useSharedValue(0);
  const progressStyle = useAnimatedStyle(() => ({ width: `${progress.get() * 100}%` }));

  useEffect(() => {
    if (!isHeld) {
      progress.set(0);
      return device.clock.startTimeout(HINT_DURATION_MS, () => setIsHintVisible(false));
    }
    // The progress bar is information, so it also runs under reduced motion.
    const timing = {
      duration: UNLOCK_HOLD_MS,
      easing: Easing.linear,
      reduceMotion: ReduceMotion.Never,
    };
    progress.set(withTiming(1, timing));
    return device.clock.startTimeout(UNLOCK_HOLD_MS, touchLock.unlock);
  }, [isHeld, device, progress, touchLock]);

  function startHold() {
    setIsHeld(true);
    setIsHintVisible(true);
  }

  return (
    <View
      style={[
        styles.overlay,
        { bottom: insets.bottom, paddingHorizontal: Math.max(insets.left, insets.right) },
      ]}
    >
      <Pressable
        role="button"
        aria-label={t('shell.unlockHint')}
        testID="touch-lock-indicator"
        focusable={false}
        onPressIn={startHold}
        onPressOut={() => setIsHeld(false)}
        accessibilityActions={[{ name: 'activate' }]}
        onAccessibilityAction={touchLock.unlock}
        style={styles.target}
      >
        <View style={styles.indicator}>
          <Animated.View style={[styles.progress, progressStyle]} />
          <Icon name="water-off" size={30} color={colors.blue.text} />
          {isHintVisible && (
            <AppText variant="strong" style={styles.hint}>
              {t('shell.unlockHint')}
            </AppText>
          )}
        </View>
      </Pressable>
    </View>
  );
}

const useStyles = createStylesHook(({ colors, scale }) => ({
  // The corner holds no gauge, and on Projection no part of the map that is ahead.
  overlay: {
    ...StyleSheet.absoluteFillObject,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  target: { maxWidth: '100%', paddingHorizontal: scale(12), paddingVertical: scale(8) },
  indicator: {
    minWidth: scale(TOUCH_TARGET_SIZE + 8),
    minHeight: scale(TOUCH_TARGET_SIZE + 8),
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: scale(10),
    paddingHorizontal: scale(20),
    borderRadius: scale(CARD_RADIUS + 4),
    borderWidth: 2,
    borderColor: colors.blue.solid,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  progress: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    opacity: 0.5,
    backgroundColor: colors.blue.solid,
    start: 0,
  },
  hint: { flexShrink: 1 },
}));
