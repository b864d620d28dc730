import { useEffect, useMemo, useState } from 'react';
import { Keyboard, View } from 'react-native';
import { useStore } from 'zustand';

import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { StatusMessage } from '@/components/StatusMessage';
import { TextField } from '@/components/TextField';
import { useServices } from '@/hooks/useServices';
import { useTranslator } from '@/i18n/TranslatorContext';
import type { RootScreenProps } from '@/navigation/types';
import { createAppIndex, searchApps } from '@/services/launcher/appSearch';
import { useTheme } from '@/theme/ThemeProvider';
import { createStylesHook } from '@/theme/createStylesHook';
import type { InstalledApp } from '@/types/system';
import { isolateText } from '@/utils/isolateText';
import { showErrorToast } from '@/utils/showToast';

import { AppGrid } from './AppGrid';

const MAX_QUERY_LENGTH = 40;

export function AppsScreen({ navigation }: RootScreenProps<'Apps'>) {
  const { appCatalog } = useServices();
  const { t, language } = useTranslator();
  const { isPortrait } = useTheme();
  const styles = useStyles();
  const { status, apps } = useStore(appCatalog.store);
  const [query, setQuery] = useState('');
  const clearQuery = () => setQuery('');

  // Explicit, or React Compiler may merge it with the search and sort on every keystroke.
  const appIndex = useMemo(() => createAppIndex(apps, language), [apps, language]);
  const matches = searchApps(appIndex, query);

  useEffect(() => void appCatalog.refresh(), [appCatalog]);

  async function launchApp({ id, label }: InstalledApp) {
    Keyboard.dismiss();
    if (await appCatalog.launchApp(id)) clearQuery();
    else showErrorToast(t('apps.launchFailed', { name: isolateText(label) }));
  }

  function renderContent() {
    if (status === 'loading') {
      return <StatusMessage isInline isBusy icon="apps" accent="blue" title={t('apps.loading')} />;
    }
    if (status === 'failed') {
      return (
        <StatusMessage
          isInline
          icon="alert-circle"
          accent="red"
          title={t('apps.failedTitle')}
          message={t('apps.failedMessage')}
          actions={[
            { label: t('common.retry'), icon: 'refresh', onPress: () => void appCatalog.refresh() },
          ]}
        />
      );
    }
    if (apps.length === 0) {
      return (
        <StatusMessage
          isInline
          icon="apps"
          accent="blue"
          title={t('apps.emptyTitle')}
          message={t('apps.emptyMessage')}
        />
      );
    }
    if (matches.length === 0) {
      return (
        <StatusMessage
          isInline
          icon="magnify"
          accent="blue"
          title={t('apps.noMatchTitle', { query: isolateText(query.trim()) })}
          actions={[{ label: t('apps.clearSearch'), variant: 'outlined', onPress: clearQuery }]}
        />
      );
    }
    return <AppGrid apps={matches} onLaunch={launchApp} />;
  }

  const searchBar = apps.length > 0 && (
    <View style={styles.searchBar}>
      <View style={styles.searchField}>
        <TextField
          label={t('apps.search')}
          isLabelHidden
          placeholder={t('apps.search')}
          value={query}
          maxLength={MAX_QUERY_LENGTH}
          autoCapitalize="none"
          autoCorrect={false}
          // In landscape, Android's full-screen editor would hide the results.
          disableFullscreenUI
          returnKeyType="search"
          onChangeText={setQuery}
          testID="app-search"
        />
      </View>
      {query !== '' && matches.length > 0 && (
        <IconButton icon="close" label={t('apps.clearSearch')} onPress={clearQuery} />
      )}
    </View>
  );

  return (
    <Screen style={styles.screen}>
      <ScreenHeader title={t('common.apps')} onBack={navigation.goBack}>
        {!isPortrait && searchBar}
      </ScreenHeader>
      {isPortrait && searchBar}
      {renderContent()}
    </Screen>
  );
}

const useStyles = createStylesHook(({ scale, isPortrait }) => ({
  screen: { gap: scale(12) },
  searchBar: { flexDirection: 'row', gap: scale(8), width: isPortrait ? '100%' : '50%' },
  searchField: { flex: 1 },
}));
