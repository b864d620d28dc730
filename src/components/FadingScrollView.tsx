import { LinearGradient } from 'expo-linear-gradient';
import { useState, type Ref } from 'react';
import { ScrollView, View, type ScrollViewProps } from 'react-native';

import { useTheme } from '@/theme/ThemeProvider';
import { createStylesHook } from '@/theme/createStylesHook';

type Props = ScrollViewProps & { ref?: Ref<ScrollView> };

/** A scroll view below a header. Content that scrolls under the header fades out. */
export function FadingScrollView({ style, ...props }: Props) {
  const { colors } = useTheme();
  const styles = useStyles();
  const [isScrolled, setIsScrolled] = useState(false);

  return (
    <View style={[styles.container, style]}>
      <ScrollView
        {...props}
        scrollEventThrottle={16}
        onScroll={(event) => setIsScrolled(event.nativeEvent.contentOffset.y > 0)}
      />
      {isScrolled && (
        <LinearGradient
          colors={[colors.background, `${colors.background}00`]}
          locations={[0.25, 1]}
          style={styles.fade}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ scale }) => ({
  container: { flexGrow: 1, flexShrink: 1 },
  fade: { position: 'absolute', top: 0, width: '100%', height: scale(32), pointerEvents: 'none' },
}));
