import { FlatList, useWindowDimensions, View } from 'react-native';

import { useTheme } from '@/theme/ThemeProvider';
import { createStylesHook } from '@/theme/createStylesHook';
import type { InstalledApp } from '@/types/system';

import { AppTile } from './AppTile';

const MIN_COLUMN_WIDTH = 120;
const CELL_PADDING = 4;

type Props = { apps: InstalledApp[]; onLaunch(app: InstalledApp): void };

export function AppGrid({ apps, onLaunch }: Props) {
  const { scale } = useTheme();
  const styles = useStyles();
  const columnCount = Math.max(
    1,
    Math.floor(useWindowDimensions().width / scale(MIN_COLUMN_WIDTH)),
  );

  return (
    <FlatList
      // A FlatList cannot change `numColumns` while mounted.
      key={columnCount}
      data={apps}
      numColumns={columnCount}
      keyExtractor={({ id }) => id}
      initialNumToRender={6}
      windowSize={5}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      style={styles.grid}
      renderItem={({ item }) => (
        <View style={[styles.cell, { width: `${100 / columnCount}%` }]}>
          <AppTile app={item} onLaunch={onLaunch} />
        </View>
      )}
    />
  );
}

const useStyles = createStylesHook(({ scale }) => ({
  grid: { margin: -scale(CELL_PADDING) },
  cell: { padding: scale(CELL_PADDING) },
}));
