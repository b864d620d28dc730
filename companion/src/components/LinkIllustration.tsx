import { ActivityIndicator, View } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { IconBadge } from '@/components/IconBadge';
import { useTheme } from '@/theme/ThemeProvider';
import type { Accent } from '@/theme/colors';
import { createStylesHook } from '@/theme/createStylesHook';
import { CARD_RADIUS } from '@/theme/metrics';

const TILE_ACCENTS: Accent[] = ['green', 'orange', 'blue', 'violet'];

export type Illustration = { icon: IconName; accent: Accent; isBusy?: boolean };

/** A phone and a mounted head unit, with the state of their link between them. */
export function LinkIllustration({ icon, accent, isBusy }: Illustration) {
  const { colors } = useTheme();
  const styles = useStyles();
  const { solid, tint, text } = colors[accent];
  const dots = [0, 1].map((index) => (
    <View key={index} style={[styles.dot, { backgroundColor: solid }]} />
  ));

  return (
    <View aria-hidden style={[styles.stage, { backgroundColor: tint }]}>
      <View style={[styles.device, styles.phone]}>
        <View style={styles.speaker} />
        <Icon name="navigation-variant" size={22} />
      </View>
      {dots}
      <View>
        <IconBadge icon={icon} accent={accent} size={52} />
        {isBusy && <ActivityIndicator color={text} style={styles.indicator} />}
      </View>
      {dots}
      <View style={styles.mount}>
        <View style={[styles.device, styles.headUnit]}>
          <Icon name="speedometer" size={30} />
          <View style={styles.tiles}>
            {TILE_ACCENTS.map((name) => (
              <View key={name} style={[styles.tile, { backgroundColor: colors[name].solid }]} />
            ))}
          </View>
        </View>
        <View style={styles.stem} />
        <View style={styles.base} />
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors, scale }) => ({
  stage: {
    flexGrow: 1,
    minHeight: scale(132),
    maxHeight: scale(280),
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: scale(6),
    borderRadius: scale(CARD_RADIUS),
  },
  device: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: scale(3),
    borderRadius: scale(12),
    borderColor: colors.text,
    backgroundColor: colors.background,
  },
  phone: { width: scale(48), height: scale(88) },
  speaker: {
    position: 'absolute',
    top: scale(5),
    width: scale(14),
    height: scale(3),
    borderRadius: scale(2),
    backgroundColor: colors.text,
  },
  dot: { width: scale(5), height: scale(5), borderRadius: scale(3) },
  indicator: { position: 'absolute', top: scale(62), alignSelf: 'center' },
  mount: { alignItems: 'center', marginTop: scale(14) },
  headUnit: { width: scale(92), height: scale(56), flexDirection: 'row', gap: scale(8) },
  tiles: { width: scale(32), flexDirection: 'row', flexWrap: 'wrap', gap: scale(3) },
  tile: { width: scale(14), height: scale(14), borderRadius: scale(4) },
  stem: { width: scale(8), height: scale(10), backgroundColor: colors.text },
  base: {
    width: scale(40),
    height: scale(4),
    borderRadius: scale(2),
    backgroundColor: colors.text,
  },
}));
