import { ScrollView, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import type { IconName } from '@/components/Icon';
import { IconBadge } from '@/components/IconBadge';
import { PillButton, type PillButtonProps } from '@/components/PillButton';
import { StatusMessage } from '@/components/StatusMessage';
import type { Accent } from '@/theme/colors';
import { createStylesHook } from '@/theme/createStylesHook';

import { useLayoutSize } from './useLayoutSize';

/** From this height, the text area has room for a large icon above the title. */
const MIN_CENTERED_HEIGHT = 220;

type Props = {
  icon: IconName;
  accent: Accent;
  title: string;
  message: string;
  action?: PillButtonProps;
  testID?: string;
};

/** A state for half a screen. It fills its parent, and its button stays in view if the text scrolls. */
export function NoticeCard({ icon, accent, title, message, action, testID }: Props) {
  const styles = useStyles();
  const { size, onLayout } = useLayoutSize({ width: 280, height: 120 });

  return (
    <Card testID={testID} style={styles.card}>
      <View onLayout={onLayout} style={styles.textArea}>
        {size.height >= MIN_CENTERED_HEIGHT ? (
          <StatusMessage icon={icon} accent={accent} title={title} message={message} />
        ) : (
          <ScrollView aria-live="polite" contentContainerStyle={styles.content}>
            <View style={styles.header}>
              <IconBadge icon={icon} accent={accent} size={44} />
              <AppText role="heading" variant="heading" style={styles.title}>
                {title}
              </AppText>
            </View>
            <AppText size={15} isSecondary>
              {message}
            </AppText>
          </ScrollView>
        )}
      </View>
      {action && <PillButton {...action} />}
    </Card>
  );
}

const useStyles = createStylesHook(({ scale }) => ({
  card: { flex: 1, gap: scale(8), paddingVertical: scale(12) },
  textArea: { flex: 1 },
  content: { flexGrow: 1, justifyContent: 'center', gap: scale(6) },
  header: { flexDirection: 'row', alignItems: 'center', gap: scale(12) },
  title: { flex: 1 },
}));
