import { useRef } from 'react';
import { View, type LayoutChangeEvent, type ScrollView } from 'react-native';

import { AppText } from '@/components/AppText';
import { FadingScrollView } from '@/components/FadingScrollView';
import { IconBadge } from '@/components/IconBadge';
import { Touchable } from '@/components/Touchable';
import { useIsSpeedLocked } from '@/hooks/useIsSpeedLocked';
import { useTranslator } from '@/i18n/TranslatorContext';
import type { SettingsSection } from '@/navigation/types';
import { useTheme } from '@/theme/ThemeProvider';
import { createStylesHook } from '@/theme/createStylesHook';
import { TILE_RADIUS } from '@/theme/metrics';

import { SECTION_NAMES, SECTIONS } from './sectionDefinitions';

/** How many tabs stay visible above the selected one when the list opens scrolled. */
const LEADING_TAB_COUNT = 1.5;

type Props = { selectedName: SettingsSection; onSelect(name: SettingsSection): void };

/** A scrolling list in landscape, and a grid in portrait. */
export function SectionTabs({ selectedName, onSelect }: Props) {
  const { t } = useTranslator();
  const { colors, isPortrait } = useTheme();
  const styles = useStyles();
  const isLocked = useIsSpeedLocked();
  const scrollRef = useRef<ScrollView>(null);

  function revealTab({ nativeEvent: { layout } }: LayoutChangeEvent) {
    const y = Math.max(0, layout.y - layout.height * LEADING_TAB_COUNT);
    scrollRef.current?.scrollTo({ y, animated: false });
  }

  return (
    <FadingScrollView ref={scrollRef} style={styles.scroll}>
      <View role="tablist" style={styles.list}>
        {SECTION_NAMES.map((name) => {
          const { icon, accent } = SECTIONS[name];
          const isSelected = name === selectedName;
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={isSelected}
              disabled={isLocked}
              onPress={() => onSelect(name)}
              onLayout={isSelected ? revealTab : undefined}
              testID={`section-${name}`}
              style={[styles.tab, isSelected && { backgroundColor: colors[accent].tint }]}
            >
              <IconBadge icon={icon} accent={accent} size={isPortrait ? 36 : 44} />
              <AppText
                variant={isPortrait ? 'captionStrong' : 'strong'}
                isCentered={isPortrait}
                numberOfLines={1}
                adjustsFontSizeToFit
                style={styles.label}
              >
                {t(`settings.sections.${name}`)}
              </AppText>
              {isSelected && (
                <View style={[styles.indicator, { backgroundColor: colors[accent].solid }]} />
              )}
            </Touchable>
          );
        })}
      </View>
    </FadingScrollView>
  );
}

const useStyles = createStylesHook(({ scale, isPortrait }) => ({
  scroll: isPortrait ? { flexGrow: 0, flexShrink: 0 } : {},
  list: isPortrait ? { flexDirection: 'row', flexWrap: 'wrap', gap: scale(4) } : { gap: scale(2) },
  tab: {
    alignItems: 'center',
    borderRadius: scale(TILE_RADIUS),
    ...(isPortrait
      ? { flexBasis: '30%', flexGrow: 1, gap: scale(4), paddingVertical: scale(10) }
      : { flexDirection: 'row', gap: scale(12), paddingHorizontal: scale(14) }),
  },
  label: { flexShrink: 1 },
  // A bar rather than an outline, which would look like the focus ring.
  indicator: {
    position: 'absolute',
    borderRadius: scale(2),
    ...(isPortrait
      ? { bottom: 0, width: scale(32), height: scale(4) }
      : { start: 0, width: scale(4), height: scale(32) }),
  },
}));
