import { useState } from 'react';
import { Image } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconBadge } from '@/components/IconBadge';
import { Touchable } from '@/components/Touchable';
import { createStylesHook } from '@/theme/createStylesHook';
import { TILE_RADIUS } from '@/theme/metrics';
import type { InstalledApp } from '@/types/system';

const ICON_SIZE = 56;

type Props = { app: InstalledApp; onLaunch(app: InstalledApp): void };

export function AppTile({ app, onLaunch }: Props) {
  const styles = useStyles();
  // Android can clear the icon cache at any time.
  const [failedIconUri, setFailedIconUri] = useState<string | null>(null);
  const { label, iconUri } = app;

  return (
    <Touchable aria-label={label} onPress={() => onLaunch(app)} style={styles.tile} testID="app">
      {iconUri && iconUri !== failedIconUri ? (
        <Image
          aria-hidden
          source={{ uri: iconUri }}
          fadeDuration={0}
          onError={() => setFailedIconUri(iconUri)}
          style={styles.icon}
        />
      ) : (
        <IconBadge icon="application-outline" accent="blue" isTinted size={ICON_SIZE} />
      )}
      <AppText variant="captionStrong" isCentered numberOfLines={2} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors, scale }) => ({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: scale(6),
    minHeight: scale(108),
    paddingTop: scale(14),
    paddingBottom: scale(8),
    paddingHorizontal: scale(6),
    borderRadius: scale(TILE_RADIUS),
    backgroundColor: colors.surface,
  },
  icon: { width: scale(ICON_SIZE), height: scale(ICON_SIZE) },
  label: { alignSelf: 'stretch' },
}));
