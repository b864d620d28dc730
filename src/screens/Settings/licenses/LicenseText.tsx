import { ScrollView } from 'react-native';

import { AppText } from '@/components/AppText';
import { createStylesHook } from '@/theme/createStylesHook';
import { CARD_RADIUS } from '@/theme/metrics';

import licenses from './licenses.json';

type Props = { paragraphIndexes: number[] };

/** Focusable, so that a remote can scroll it. Never mirrored, because the texts are English. */
export function LicenseText({ paragraphIndexes }: Props) {
  const styles = useStyles();

  return (
    <ScrollView
      role="document"
      tabIndex={0}
      style={[styles.card, { direction: 'ltr' }]}
      contentContainerStyle={styles.text}
    >
      {paragraphIndexes.map((paragraphIndex, index) => (
        <AppText key={index}>{licenses.paragraphs[paragraphIndex]}</AppText>
      ))}
    </ScrollView>
  );
}

const useStyles = createStylesHook(({ colors, scale }) => ({
  card: { borderRadius: scale(CARD_RADIUS), backgroundColor: colors.surface },
  text: { gap: scale(12), padding: scale(20) },
}));
