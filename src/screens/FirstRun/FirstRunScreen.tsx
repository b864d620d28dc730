import { useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/AppText';
import { IconBadge } from '@/components/IconBadge';
import { PillButton } from '@/components/PillButton';
import { Screen } from '@/components/Screen';
import { useHomeApp } from '@/hooks/useHomeApp';
import { useServices } from '@/hooks/useServices';
import { useSystemActions } from '@/hooks/useSystemActions';
import { useTranslator } from '@/i18n/TranslatorContext';
import { openMainScreen } from '@/navigation/navigationRef';
import { useTheme } from '@/theme/ThemeProvider';
import { createStylesHook } from '@/theme/createStylesHook';

import { GrantRow } from './GrantRow';
import { listPermissionItems, type PermissionItem } from './permissionItems';

export function FirstRunScreen() {
  const { device, permissionStore, settingsStore } = useServices();
  const { requestPermission } = useSystemActions();
  const { isDefaultHome, openHomeChooser } = useHomeApp();
  const { t } = useTranslator();
  const { isPortrait, isCompact } = useTheme();
  // On the smallest screen the icon would push the end of the warning out of view.
  const isIconVisible = isPortrait || !isCompact;
  const styles = useStyles();
  const statuses = useStore(permissionStore);
  const requestedIds = useRef(new Set<PermissionItem['id']>());
  const [isAccepted, setIsAccepted] = useState(false);
  const items = listPermissionItems(device.buildInfo.apiLevel);

  async function requestItem({ id, names }: PermissionItem) {
    requestedIds.current.add(id);
    for (const name of names) {
      if (permissionStore.getState()[name] !== 'granted') await requestPermission(name);
      // A refusal applies to the whole group, and a second one would block the prompt.
      if (permissionStore.getState()[name] !== 'granted') return;
    }
  }

  const isBlocked = ({ names }: PermissionItem) =>
    names.some((name) => statuses[name] === 'blocked');

  async function acceptNotice() {
    setIsAccepted(true);
    settingsStore.setState({ safetyAccepted: true });
    for (const item of items) {
      if (!requestedIds.current.has(item.id) && !isBlocked(item)) await requestItem(item);
    }
    openMainScreen('Pairing');
  }

  const notice = (
    <View style={styles.notice}>
      {isIconVisible && <IconBadge icon="alert" accent="amber" size={56} />}
      <AppText role="heading" variant="title">
        {t('firstRun.title')}
      </AppText>
      <AppText isSecondary>{t('firstRun.warning')}</AppText>
    </View>
  );

  const grants = (
    <View style={styles.grants}>
      {items.map((item) => (
        <GrantRow
          key={item.id}
          testID={`grant-${item.id}`}
          title={t(`firstRun.${item.id}.title`)}
          subtitle={t(isBlocked(item) ? 'firstRun.blocked' : item.purposeKey)}
          icon={item.icon}
          accent={item.accent}
          isGranted={item.names.every((name) => statuses[name] === 'granted')}
          onRequest={() => requestItem(item)}
        />
      ))}
      <GrantRow
        testID="grant-home"
        title={t('firstRun.homeApp.title')}
        subtitle={t('firstRun.homeApp.purpose')}
        icon="home"
        accent="violet"
        isGranted={isDefaultHome}
        onRequest={openHomeChooser}
      />
    </View>
  );

  return (
    <Screen style={styles.screen}>
      <View style={styles.noticeColumn}>
        <ScrollView contentContainerStyle={styles.scrollContent}>
          {notice}
          {isPortrait && grants}
        </ScrollView>
        <PillButton
          testID="accept-notice"
          label={t('firstRun.accept')}
          icon="check"
          disabled={isAccepted}
          onPress={acceptNotice}
        />
      </View>
      {!isPortrait && (
        <ScrollView
          style={styles.grantColumn}
          contentContainerStyle={styles.scrollContent}
          persistentScrollbar
        >
          {grants}
        </ScrollView>
      )}
    </Screen>
  );
}

const useStyles = createStylesHook(({ scale }) => ({
  screen: { flexDirection: 'row', gap: scale(20) },
  noticeColumn: { flex: 4, gap: scale(12) },
  grantColumn: { flexGrow: 5, flexBasis: 0 },
  scrollContent: { flexGrow: 1, justifyContent: 'center', gap: scale(24) },
  notice: { gap: scale(10) },
  grants: { gap: scale(8) },
}));
