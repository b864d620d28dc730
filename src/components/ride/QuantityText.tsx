import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { useTheme } from '@/theme/ThemeProvider';

import { MISSING_VALUE, type Quantity } from './rideFormat';

const MIN_UNIT_SIZE = 15;
const UNIT_SIZE_RATIO = 0.36;

type Props = { quantity: Quantity | Quantity[]; size: number; color?: string; testID?: string };

/** Large digits, each group followed by its smaller unit on the same baseline. */
export function QuantityText({ quantity, size, color, testID }: Props) {
  const { scale } = useTheme();
  const unitSize = Math.max(MIN_UNIT_SIZE, size * UNIT_SIZE_RATIO);

  return (
    <View testID={testID} style={{ flexDirection: 'row', gap: scale(unitSize * 0.4) }}>
      {[quantity].flat().map(({ value, unit }, index) => (
        <View
          key={index}
          style={{ flexDirection: 'row', alignItems: 'baseline', gap: scale(unitSize * 0.2) }}
        >
          <AppText
            variant="value"
            size={size}
            color={color}
            style={[
              // A right-to-left layout mirrors the order of value and unit, but not "35°" itself.
              { direction: 'ltr' },
              // Without spacing, the two hyphens merge into one dash.
              value === MISSING_VALUE && { letterSpacing: scale(size / 12) },
            ]}
          >
            {value}
          </AppText>
          {unit && (
            <AppText variant="unit" size={unitSize} isSecondary>
              {unit}
            </AppText>
          )}
        </View>
      ))}
    </View>
  );
}
