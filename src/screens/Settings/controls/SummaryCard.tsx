import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import type { IconName } from '@/components/Icon';
import { IconBadge } from '@/components/IconBadge';
import { useTheme } from '@/theme/ThemeProvider';
import type { Accent } from '@/theme/colors';
import { createStylesHook } from '@/theme/createStylesHook';

type Props = {
  icon: IconName;
  accent: Accent;
  title: string;
  status?: string;
  children: ReactNode;
};

/** The card that leads a section: an icon, a title, a status in the accent colour, and details. */
export function SummaryCard({ icon, accent, title, status, children }: Props) {
  const { colors } = useTheme();
  const styles = useStyles();

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <IconBadge icon={icon} accent={accent} isTinted size={56} />
        <View style={styles.titles}>
          <AppText role="heading" variant="heading" numberOfLines={3}>
            {title}
          </AppText>
          {status && (
            <AppText variant="captionStrong" color={colors[accent].text}>
              {status}
            </AppText>
          )}
        </View>
      </View>
      {children}
    </Card>
  );
}

const useStyles = createStylesHook(({ scale }) => ({
  card: { gap: scale(14) },
  header: { flexDirection: 'row', alignItems: 'center', gap: scale(14) },
  titles: { flex: 1, gap: scale(2) },
}));
