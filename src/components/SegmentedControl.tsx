import { View } from 'react-native';

import { useTheme } from '@/theme/ThemeProvider';
import { createStylesHook } from '@/theme/createStylesHook';
import { CARD_RADIUS } from '@/theme/metrics';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

type Props<Value> = {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
  disabled?: boolean;
};

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
  disabled,
}: Props<Value>) {
  const { colors } = useTheme();
  const styles = useStyles();

  return (
    <View style={styles.group}>
      <AppText variant="label" isSecondary>
        {label}
      </AppText>
      <View role="radiogroup" aria-label={label} style={styles.track}>
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.label}
              role="radio"
              aria-label={option.label}
              aria-checked={isSelected}
              disabled={disabled}
              onPress={() => onChange(option.value)}
              style={[styles.segment, isSelected && styles.selectedSegment]}
            >
              <AppText
                variant="strong"
                isCentered
                color={isSelected ? colors.invertedText : colors.text}
              >
                {option.label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors, scale }) => ({
  group: { gap: scale(6) },
  track: {
    flexDirection: 'row',
    borderRadius: scale(CARD_RADIUS),
    backgroundColor: colors.surface,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    padding: scale(8),
    borderRadius: scale(CARD_RADIUS),
  },
  selectedSegment: { backgroundColor: colors.invertedBackground },
}));
