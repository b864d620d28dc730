import { ActivityIndicator, ScrollView, View } from 'react-native';

import { useTheme } from '@/theme/ThemeProvider';
import type { Accent } from '@/theme/colors';
import { createStylesHook } from '@/theme/createStylesHook';

import { AppText } from './AppText';
import { ButtonRow } from './ButtonRow';
import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';
import type { PillButtonProps } from './PillButton';

type Props = {
  icon: IconName;
  accent: Accent;
  title: string;
  message?: string;
  isBusy?: boolean;
  /** Puts the icon beside the text, for an area that is only part of the screen's height. */
  isInline?: boolean;
  actions?: PillButtonProps[];
};

/** An empty, loading, denied or error state that fills its parent. */
export function StatusMessage({ icon, accent, title, message, isBusy, isInline, actions }: Props) {
  const { colors } = useTheme();
  const styles = useStyles();

  return (
    <ScrollView contentContainerStyle={styles.container}>
      <View style={styles.content}>
        <View style={isInline ? styles.inlineSummary : styles.summary}>
          <IconBadge icon={icon} accent={accent} isTinted size={isInline ? 64 : 80} />
          <View aria-live="polite" style={styles.text}>
            <AppText
              role="heading"
              variant="title"
              size={isInline ? 21 : 26}
              isCentered={!isInline}
            >
              {title}
            </AppText>
            {message && (
              <AppText isSecondary isCentered={!isInline}>
                {message}
              </AppText>
            )}
          </View>
          {isBusy && <ActivityIndicator aria-label={title} color={colors[accent].text} />}
        </View>
        {actions && <ButtonRow actions={actions} />}
      </View>
    </ScrollView>
  );
}

const useStyles = createStylesHook(({ scale }) => ({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  content: { width: '100%', maxWidth: scale(580), gap: scale(20) },
  summary: { alignItems: 'center', gap: scale(10) },
  inlineSummary: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: scale(16),
  },
  text: { flexShrink: 1, maxWidth: '100%', gap: scale(4) },
}));
