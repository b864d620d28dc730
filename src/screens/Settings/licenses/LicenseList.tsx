import { FlatList, ScrollView, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { useServices } from '@/hooks/useServices';
import { useTranslator } from '@/i18n/TranslatorContext';
import { useTheme } from '@/theme/ThemeProvider';
import { createStylesHook } from '@/theme/createStylesHook';
import { showErrorToast } from '@/utils/showToast';

import { LinkRow } from '../controls/LinkRow';
import { SummaryCard } from '../controls/SummaryCard';

import licenses from './licenses.json';

type Props = { onSelect(name: string): void };

export function LicenseList({ onSelect }: Props) {
  const { buildInfo, system } = useServices().device;
  const { t } = useTranslator();
  const { isPortrait } = useTheme();
  const styles = useStyles();
  const { version, sourceUrl } = buildInfo;

  function openSource(url: string) {
    system.openUrl(url).catch(() => showErrorToast(t('settings.licenses.sourceFailed')));
  }

  const notice = (
    <SummaryCard
      icon="scale-balance"
      accent="blue"
      title={licenses.app.name}
      status={t('settings.licenses.version', { version })}
    >
      <AppText isSecondary>{t('settings.licenses.notice')}</AppText>
    </SummaryCard>
  );

  const header = (
    <View style={styles.list}>
      {isPortrait && notice}
      <LinkRow
        title={t('settings.licenses.read')}
        subtitle={licenses.app.license}
        onPress={() => onSelect(licenses.app.name)}
        testID="read-license"
      />
      {sourceUrl && (
        <LinkRow
          title={t('settings.licenses.source')}
          subtitle={sourceUrl}
          onPress={() => openSource(sourceUrl)}
        />
      )}
      <AppText role="heading" variant="label" isSecondary style={styles.heading}>
        {t('settings.licenses.thirdParty')}
      </AppText>
    </View>
  );

  return (
    <View style={styles.panes}>
      {!isPortrait && (
        <ScrollView role="document" tabIndex={0} style={styles.noticePane}>
          {notice}
        </ScrollView>
      )}
      <FlatList
        data={licenses.thirdParty}
        keyExtractor={({ name }) => name}
        style={styles.listPane}
        contentContainerStyle={styles.list}
        ListHeaderComponent={header}
        renderItem={({ item }) => (
          <LinkRow title={item.name} subtitle={item.license} onPress={() => onSelect(item.name)} />
        )}
      />
    </View>
  );
}

const useStyles = createStylesHook(({ scale }) => ({
  panes: { flex: 1, flexDirection: 'row', gap: scale(12) },
  noticePane: { flex: 1 },
  listPane: { flex: 1.2 },
  list: { gap: scale(8) },
  heading: { marginTop: scale(8) },
}));
