import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTranslator } from '@/i18n/TranslatorContext';
import { useTheme } from '@/theme/ThemeProvider';
import { createStylesHook } from '@/theme/createStylesHook';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

type Props = {
  title: string;
  onBack(): void;
  /** Controls at the end of the row. */
  children?: ReactNode;
};

export function ScreenHeader({ title, onBack, children }: Props) {
  const { t } = useTranslator();
  const { isCompact } = useTheme();
  const styles = useStyles();

  return (
    <View style={styles.header}>
      <IconButton icon="arrow-left" label={t('common.back')} onPress={onBack} testID="back" />
      <AppText
        role="heading"
        variant="title"
        size={isCompact ? 21 : 24}
        style={styles.title}
        // Android would break a single long word across lines rather than shrink it.
        numberOfLines={title.includes(' ') ? 2 : 1}
        adjustsFontSizeToFit
      >
        {title}
      </AppText>
      {children}
    </View>
  );
}

const useStyles = createStylesHook(({ scale }) => ({
  header: { flexDirection: 'row', alignItems: 'center', gap: scale(12) },
  title: { flex: 1 },
}));
