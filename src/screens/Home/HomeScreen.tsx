import { ScrollView } from 'react-native';

import { Screen } from '@/components/Screen';
import { useConnectionSummary } from '@/hooks/useConnectionSummary';
import { useProjectionState } from '@/hooks/useProjectionState';
import { createStylesHook } from '@/theme/createStylesHook';

import { ConnectionButton } from './ConnectionButton';
import { ConnectionStatusLine } from './ConnectionStatusLine';
import { HomeClock } from './HomeClock';
import { NowPlayingCard } from './NowPlayingCard';
import { PhoneCard } from './PhoneCard';
import { TileGrid } from './TileGrid';

export function HomeScreen() {
  const styles = useStyles();
  const summary = useConnectionSummary();
  const playback = useProjectionState((state) => state.playback);

  return (
    <Screen testID="home-screen" style={styles.screen}>
      <ScrollView style={styles.panel} contentContainerStyle={styles.panelContent}>
        <HomeClock />
        {playback?.title ? (
          <>
            <ConnectionStatusLine status={summary.status} phoneName={summary.phone?.name} />
            <NowPlayingCard playback={playback} />
          </>
        ) : (
          <PhoneCard summary={summary} />
        )}
        <ConnectionButton summary={summary} />
      </ScrollView>
      <TileGrid />
    </Screen>
  );
}

const useStyles = createStylesHook(({ scale, isPortrait, isCompact }) => ({
  screen: { flexDirection: isPortrait ? 'column' : 'row', gap: scale(16) },
  panel: isPortrait ? { flexGrow: 0 } : { flexGrow: 0, width: isCompact ? '45%' : '41%' },
  panelContent: { flexGrow: 1, gap: scale(10) },
}));
