import { ScrollView, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Icon, type IconName } from '@/components/Icon';
import { IconBadge } from '@/components/IconBadge';
import { useTranslator } from '@/i18n/TranslatorContext';
import { getCanonicalKeyCode, KeyCode } from '@/services/input/keyCodes';
import { useTheme } from '@/theme/ThemeProvider';
import { createStylesHook } from '@/theme/createStylesHook';
import { TILE_RADIUS } from '@/theme/metrics';
import type { HardwareKeyEvent } from '@/types/system';

import { SettingsSubscreen } from './SettingsSubscreen';
import { useKeyTest } from './useKeyTest';

const KEY_ICONS = {
  up: 'arrow-up-bold',
  down: 'arrow-down-bold',
  left: 'arrow-left-bold',
  right: 'arrow-right-bold',
  center: 'record-circle',
  back: 'undo-variant',
  search: 'microphone',
  call: 'phone',
  endCall: 'phone-hangup',
  previous: 'skip-previous',
  playPause: 'play-pause',
  next: 'skip-next',
  play: 'play',
  pause: 'pause',
  stop: 'stop',
  rewind: 'rewind',
  fastForward: 'fast-forward',
} satisfies Partial<Record<keyof typeof KeyCode, IconName>>;

type KeyName = keyof typeof KEY_ICONS;

const KEY_NAMES = Object.keys(KEY_ICONS) as KeyName[];

/** The common keys, arranged as on a remote. The others appear only as the last key. */
const KEYPAD_ROWS: KeyName[][] = [
  ['back', 'up', 'search', 'previous'],
  ['left', 'center', 'right', 'playPause'],
  ['call', 'down', 'endCall', 'next'],
];

function findKeyName({ keyCode }: HardwareKeyEvent): KeyName | undefined {
  return KEY_NAMES.find((name) => KeyCode[name] === getCanonicalKeyCode(keyCode));
}

function LastKey({ event }: { event: HardwareKeyEvent | null }) {
  const { t } = useTranslator();
  const keyName = event && findKeyName(event);

  function getContent() {
    if (!event) {
      const hint = t('settings.keyTest.promptHint');
      return {
        icon: 'gamepad-round',
        accent: 'blue',
        title: t('settings.keyTest.prompt'),
        hint,
      } as const;
    }
    const hint = t('settings.keyTest.code', { code: event.keyCode });
    return keyName
      ? ({
          icon: KEY_ICONS[keyName],
          accent: 'green',
          title: t(`settings.keyTest.keys.${keyName}`),
          hint,
        } as const)
      : ({ icon: 'help', accent: 'amber', title: t('settings.keyTest.unused'), hint } as const);
  }
  const { icon, accent, title, hint } = getContent();

  return (
    <>
      <IconBadge icon={icon} accent={accent} isTinted={!event?.isPressed} size={64} />
      <AppText aria-live="polite" variant="title" size={22} isCentered>
        {title}
      </AppText>
      <AppText variant="caption" isSecondary isCentered>
        {hint}
      </AppText>
    </>
  );
}

export function KeyTestScreen() {
  const { t } = useTranslator();
  const { colors } = useTheme();
  const styles = useStyles();
  const { lastEvent, receivedKeyCodes } = useKeyTest();
  const heldKeyName = lastEvent?.isPressed ? findKeyName(lastEvent) : undefined;

  function renderKey(keyName: KeyName) {
    const name = t(`settings.keyTest.keys.${keyName}`);
    const isReceived = receivedKeyCodes.has(KeyCode[keyName]);
    const isHeld = keyName === heldKeyName;
    const releasedColor = isReceived ? colors.green.text : colors.secondaryText;
    const color = isHeld ? colors.green.onSolid : releasedColor;

    return (
      <View
        key={keyName}
        accessible
        role="img"
        aria-label={isReceived ? t('settings.keyTest.received', { name }) : name}
        style={[styles.key, isReceived && styles.receivedKey, isHeld && styles.heldKey]}
      >
        <Icon name={KEY_ICONS[keyName]} size={32} color={color} />
        {isReceived && (
          <View style={styles.checkMark}>
            <Icon name="check-circle" size={16} color={color} />
          </View>
        )}
      </View>
    );
  }

  return (
    <SettingsSubscreen title={t('settings.keyTest.title')}>
      <ScrollView contentContainerStyle={styles.panes}>
        <Card style={styles.lastKey}>
          <LastKey event={lastEvent} />
          <AppText variant="captionStrong" isCentered>
            {t('settings.keyTest.leaveHint')}
          </AppText>
        </Card>
        {/* Left and right are physical directions, so the keypad is never mirrored. */}
        <View style={[styles.keypad, { direction: 'ltr' }]}>
          {KEYPAD_ROWS.map((row) => (
            <View key={row[0]} style={styles.keyRow}>
              {row.map(renderKey)}
            </View>
          ))}
        </View>
      </ScrollView>
    </SettingsSubscreen>
  );
}

const useStyles = createStylesHook(({ colors, scale, isPortrait }) => ({
  panes: { flexGrow: 1, flexDirection: isPortrait ? 'column' : 'row', gap: scale(12) },
  lastKey: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: scale(6) },
  keypad: { flex: isPortrait ? 1 : 1.2, gap: scale(8) },
  keyRow: { flex: 1, minHeight: scale(56), flexDirection: 'row', gap: scale(8) },
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: scale(TILE_RADIUS),
    backgroundColor: colors.surface,
  },
  receivedKey: { backgroundColor: colors.green.tint },
  heldKey: { backgroundColor: colors.green.solid },
  checkMark: { position: 'absolute', top: scale(7), right: scale(7) },
}));
