import { use, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView } from 'react-native';

import { useTranslator } from '@/i18n/TranslatorContext';
import { createStylesHook } from '@/theme/createStylesHook';
import { CARD_RADIUS } from '@/theme/metrics';

import { AppText } from './AppText';
import { ButtonRow } from './ButtonRow';
import type { PillButtonProps } from './PillButton';
import { TouchLockContext } from './TouchLockContext';

type Props = {
  title: string;
  message?: string;
  actions: PillButtonProps[];
  /** Called for the Back key. A touch outside does nothing, because rain would dismiss it. */
  onDismiss(): void;
  children?: ReactNode;
};

/** A modal dialog that is open while it is mounted. */
export function Dialog({ title, message, actions, onDismiss, children }: Props) {
  const { isRtl } = useTranslator();
  const styles = useStyles();
  const isTouchLocked = use(TouchLockContext);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onDismiss}
    >
      <KeyboardAvoidingView
        behavior="height"
        style={[
          styles.scrim,
          { direction: isRtl ? 'rtl' : 'ltr', pointerEvents: isTouchLocked ? 'none' : 'auto' },
        ]}
      >
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={styles.dialog}
          contentContainerStyle={styles.content}
        >
          <AppText role="heading" variant="title" size={22}>
            {title}
          </AppText>
          {message && <AppText isSecondary>{message}</AppText>}
          {children}
          <ButtonRow actions={actions} />
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createStylesHook(({ colors, scale }) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: scale(16),
    backgroundColor: colors.scrim,
  },
  dialog: {
    flexGrow: 0,
    width: '100%',
    maxWidth: scale(560),
    borderRadius: scale(CARD_RADIUS + 8),
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  content: { padding: scale(22), gap: scale(14) },
}));
