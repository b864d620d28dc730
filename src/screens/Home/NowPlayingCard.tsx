import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { useServices } from '@/hooks/useServices';
import { useTranslator } from '@/i18n/TranslatorContext';
import { KeyCode } from '@/services/input/keyCodes';
import { createStylesHook } from '@/theme/createStylesHook';
import type { Playback } from '@/types/projection';

type Props = { playback: Playback };

export function NowPlayingCard({ playback }: Props) {
  const { remoteControl } = useServices();
  const { t } = useTranslator();
  const styles = useStyles();
  const isPlaying = playback.state === 'playing';

  return (
    <Card style={styles.card}>
      <View style={styles.track}>
        <AppText variant="strong" numberOfLines={1}>
          {playback.title}
        </AppText>
        {playback.artist && (
          <AppText variant="caption" isSecondary numberOfLines={1}>
            {playback.artist}
          </AppText>
        )}
      </View>
      <IconButton
        icon={isPlaying ? 'pause' : 'play'}
        label={t(isPlaying ? 'home.pause' : 'home.play')}
        accent="green"
        onPress={() => remoteControl.sendKeyPress(KeyCode.playPause)}
      />
      <IconButton
        icon="skip-next"
        label={t('home.nextTrack')}
        onPress={() => remoteControl.sendKeyPress(KeyCode.next)}
      />
    </Card>
  );
}

const useStyles = createStylesHook(({ scale }) => ({
  card: { flexDirection: 'row', alignItems: 'center', padding: 0 },
  track: { flex: 1, paddingHorizontal: scale(14), gap: scale(2) },
}));
