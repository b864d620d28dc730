import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { useTranslator } from '@/i18n/TranslatorContext';
import { darkColors } from '@/theme/colors';
import { createStylesHook } from '@/theme/createStylesHook';

const DRAG_DISTANCE = 16;
const HANDLE_HEIGHT = 76;

type Props = { onOpen(): void };

export function EdgeHandle({ onOpen }: Props) {
  const { t } = useTranslator();
  const styles = useStyles();
  const dragGesture = Gesture.Pan()
    .withTestId('edge-drag')
    .minDistance(DRAG_DISTANCE)
    .runOnJS(true)
    .onStart(onOpen);

  return (
    <GestureDetector gesture={dragGesture}>
      <View collapsable={false} style={styles.edge}>
        <Touchable
          aria-label={t('projection.openMenu')}
          testID="edge-handle"
          onPress={onOpen}
          style={styles.target}
        >
          <View style={styles.handle}>
            <Icon name="dots-vertical" size={24} color={darkColors.text} />
          </View>
        </Touchable>
      </View>
    </GestureDetector>
  );
}

// The handle lies on the phone's video, so its colours do not follow the theme.
const useStyles = createStylesHook(({ scale }) => ({
  edge: { position: 'absolute', end: 0, top: '50%', marginTop: -scale(HANDLE_HEIGHT / 2) },
  target: { alignItems: 'flex-end', paddingHorizontal: scale(4) },
  handle: {
    width: scale(26),
    height: scale(HANDLE_HEIGHT),
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: scale(13),
    borderWidth: 1,
    borderColor: '#FFFFFF55',
    backgroundColor: darkColors.scrim,
  },
}));
