import { useState } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { useTheme } from '@/theme/ThemeProvider';
import { createStylesHook } from '@/theme/createStylesHook';
import { CARD_RADIUS, MAX_FONT_SCALE, TEXT_FONT_FAMILY, TOUCH_TARGET_SIZE } from '@/theme/metrics';

import { AppText } from './AppText';

type Props = TextInputProps & {
  label: string;
  /** Keeps `label` for screen readers only, where the placeholder says the same. */
  isLabelHidden?: boolean;
  errorMessage?: string;
};

export function TextField({ label, isLabelHidden, errorMessage, style, ...props }: Props) {
  const { colors } = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <AppText variant="label" isSecondary>
          {label}
        </AppText>
      )}
      <TextInput
        aria-label={label}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.secondaryText}
        {...props}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, isFocused && styles.focused, !!errorMessage && styles.invalid, style]}
      />
      {errorMessage && (
        <AppText role="alert" variant="captionStrong" color={colors.red.text}>
          {errorMessage}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, scale }) => ({
  field: { gap: scale(6) },
  input: {
    minHeight: scale(TOUCH_TARGET_SIZE),
    paddingHorizontal: scale(20),
    borderRadius: scale(CARD_RADIUS),
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    color: colors.text,
    fontFamily: TEXT_FONT_FAMILY,
    fontSize: scale(19),
    fontWeight: '500',
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  focused: { borderColor: colors.blue.solid },
  invalid: { borderColor: colors.red.text },
}));
