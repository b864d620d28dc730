import { View } from 'react-native';

import { AppText } from './AppText';

type Props = { code: string; size: number; isInactive?: boolean };

/** Six digits in two groups, which keep their order in a right-to-left layout. */
export function PairingCode({ code, size, isInactive }: Props) {
  return (
    <View style={{ direction: 'ltr' }}>
      <AppText
        testID="pairing-code"
        aria-label={[...code].join(' ')}
        variant="liveValue"
        size={size}
        isSecondary={isInactive}
        isCentered
        style={{ writingDirection: 'ltr' }}
      >
        {[code.slice(0, 3), code.slice(3)].join(' ')}
      </AppText>
    </View>
  );
}
