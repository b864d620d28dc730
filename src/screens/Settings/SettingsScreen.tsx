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
        {/* A dialog's taps pass through this view, so it must not consume one to dismiss the keyboard. */}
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
  navigationPane: { gap: scale(8), ...(!isPortrait && { width: scale(isCompact ? 224 : 260) }) },
  contentPane: { flex: 1, gap: scale(12) },
  content: { gap: scale(12) },
}));
