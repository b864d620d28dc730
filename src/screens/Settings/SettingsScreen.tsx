import { ScrollView, View } from 'react-native';

import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SpeedLockBanner } from '@/components/SpeedLockBanner';
import { useIsSpeedLocked } from '@/hooks/useIsSpeedLocked';
import { useTranslator } from '@/i18n/TranslatorContext';
import type { RootScreenProps } from '@/navigation/types';
import { createStylesHook } from '@/theme/createStylesHook';

import { SectionTabs } from './SectionTabs';
import { SECTIONS } from './sectionDefinitions';

export function SettingsScreen({ navigation, route }: RootScreenProps<'Settings'>) {
  const { t } = useTranslator();
  const styles = useStyles();
  const isLocked = useIsSpeedLocked();
  const sectionName = route.params?.section ?? 'display';
  const { Content } = SECTIONS[sectionName];

  return (
    <Screen style={styles.screen}>
      <View style={styles.navigationPane}>
        <ScreenHeader title={t('common.settings')} onBack={navigation.goBack} />
        <SectionTabs
          selectedName={sectionName}
          onSelect={(section) => navigation.setParams({ section })}
        />
      </View>
      <View style={styles.contentPane}>
        {isLocked && <SpeedLockBanner />}
        {/* A dialog's taps pass through this view, so it must not spend one on the keyboard. */}
        <ScrollView
          key={sectionName}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          <Content />
        </ScrollView>
      </View>
    </Screen>
  );
}

const useStyles = createStylesHook(({ scale, isPortrait, isCompact }) => ({
  screen: { flexDirection: isPortrait ? 'column' : 'row', gap: scale(isCompact ? 12 : 16) },
  // The pane grows with a long title, so that the title never breaks inside a word.
  navigationPane: {
    gap: scale(8),
    ...(!isPortrait && { minWidth: scale(isCompact ? 204 : 250), maxWidth: '48%' }),
  },
  contentPane: { flex: 1, gap: scale(12) },
  content: { gap: scale(12) },
}));
