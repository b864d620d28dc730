import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { PillButton, type PillButtonProps } from '@/components/PillButton';
import { Screen } from '@/components/Screen';
import { useTranslator } from '@/i18n/TranslatorContext';
import { createStylesHook } from '@/theme/createStylesHook';

import { LinkIllustration, type Illustration } from './LinkIllustration';
import { StepProgress } from './StepProgress';

/** On a shorter window the text needs all the space. */
const MIN_ILLUSTRATED_HEIGHT = 600;

export type PageHeader = { stepNumber: number; onBack(): void };

type Props = {
  header?: PageHeader;
  illustration?: Illustration;
  title: string;
  message: string;
  /** Stacked at the bottom, the main action last. */
  actions?: PillButtonProps[];
  children?: ReactNode;
};

export function SetupPage({ header, illustration, title, message, actions, children }: Props) {
  const { t } = useTranslator();
  const styles = useStyles();
  const isIllustrationVisible = useWindowDimensions().height >= MIN_ILLUSTRATED_HEIGHT;

  return (
    <Screen verticalPadding={0}>
      {/* An edge-to-edge window is not resized for the keyboard. */}
      <KeyboardAvoidingView behavior="padding" style={styles.page}>
        {header && (
          <View style={styles.header}>
            <IconButton
              testID="back"
              icon="arrow-left"
              label={t('common.back')}
              onPress={header.onBack}
            />
            <StepProgress stepNumber={header.stepNumber} />
          </View>
        )}
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {illustration && isIllustrationVisible && <LinkIllustration {...illustration} />}
          <View aria-live="polite" style={styles.text}>
            <AppText role="heading" variant="title">
              {title}
            </AppText>
            <AppText isSecondary>{message}</AppText>
          </View>
          {children}
        </ScrollView>
        {actions?.map((action) => (
          <PillButton key={action.label} {...action} style={styles.action} />
        ))}
      </KeyboardAvoidingView>
    </Screen>
  );
}

const useStyles = createStylesHook(({ scale }) => ({
  page: {
    flex: 1,
    width: '100%',
    maxWidth: scale(480),
    alignSelf: 'center',
    paddingBottom: scale(12),
    paddingTop: scale(12),
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: scale(16), marginBottom: scale(16) },
  content: { flexGrow: 1, gap: scale(20), paddingBottom: scale(4) },
  text: { gap: scale(8) },
  action: { marginTop: scale(12) },
}));
