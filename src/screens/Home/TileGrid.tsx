import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { useSunsetSummary } from '@/components/ride/useSunsetSummary';
import { useProjectionState } from '@/hooks/useProjectionState';
import { useTranslator } from '@/i18n/TranslatorContext';
import { openMainScreen } from '@/navigation/navigationRef';
import { createStylesHook } from '@/theme/createStylesHook';

import { Tile } from './Tile';

const TILE_GAP = 16;

export function TileGrid() {
  const navigation = useNavigation();
  const { t } = useTranslator();
  const styles = useStyles();
  const sunsetSummary = useSunsetSummary();
  const isMusicPlaying = useProjectionState(
    (state) => state.playback?.state === 'playing' || state.activeAudioChannels.includes('media'),
  );

  return (
    <View style={styles.grid}>
      <View style={styles.row}>
        <Tile
          index={0}
          icon="near-me"
          accent="green"
          title={t('common.projection')}
          subtitle={t(isMusicPlaying ? 'home.musicPlaying' : 'home.projectionHint')}
          onPress={() => openMainScreen('Projection')}
        />
        <Tile
          index={1}
          icon="speedometer"
          accent="orange"
          title={t('common.dashboard')}
          subtitle={sunsetSummary ?? t('home.dashboardHint')}
          onPress={() => openMainScreen('Dashboard')}
        />
      </View>
      <View style={styles.row}>
        <Tile
          index={2}
          icon="apps"
          accent="blue"
          title={t('common.apps')}
          subtitle={t('home.appsHint')}
          onPress={() => navigation.navigate('Apps')}
        />
        <Tile
          index={3}
          icon="cog"
          accent="violet"
          title={t('common.settings')}
          subtitle={t('home.settingsHint')}
          onPress={() => navigation.navigate('Settings')}
        />
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ scale }) => ({
  grid: { flex: 1, gap: scale(TILE_GAP) },
  row: { flex: 1, flexDirection: 'row', gap: scale(TILE_GAP) },
}));
