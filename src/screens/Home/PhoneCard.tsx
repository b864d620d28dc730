import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconBadge } from '@/components/IconBadge';
import { Touchable } from '@/components/Touchable';
import type { ConnectionSummary } from '@/hooks/useConnectionSummary';
import { useTranslator } from '@/i18n/TranslatorContext';
import { useTheme } from '@/theme/ThemeProvider';
import { createStylesHook } from '@/theme/createStylesHook';
import { CARD_RADIUS } from '@/theme/metrics';

import { ConnectionStatusLine } from './ConnectionStatusLine';

type Props = { summary: ConnectionSummary };

export function PhoneCard({ summary: { phone, status, stage, errorCode } }: Props) {
  const navigation = useNavigation();
  const { t } = useTranslator();
  const { isCompact, isPortrait } = useTheme();
  const styles = useStyles();

  // While searching, the last failure says more than a stage that changes with every retry.
  const showsStage = stage && (status === 'connecting' || !errorCode);
  const detail = showsStage
    ? t(`connection.stages.${stage}`)
    : errorCode && t(`connection.errors.${errorCode}.title`);

  return (
    <Touchable
      accessibilityHint={t('check.title')}
      onPress={() => navigation.navigate('ConnectionCheck')}
      style={styles.card}
    >
      {(!isCompact || isPortrait) && (
        <IconBadge icon={phone ? 'cellphone-wireless' : 'cellphone-off'} size={52} />
      )}
      <View style={styles.text}>
        <AppText variant="heading" numberOfLines={phone ? 1 : undefined}>
          {phone?.name ?? t('home.noPhone')}
        </AppText>
        <ConnectionStatusLine status={status} />
        {detail && (
          <AppText variant="caption" isSecondary>
            {detail}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors, scale }) => ({
  card: {
    minHeight: scale(84),
    flexDirection: 'row',
    alignItems: 'center',
    gap: scale(12),
    paddingHorizontal: scale(16),
    paddingVertical: scale(8),
    borderRadius: scale(CARD_RADIUS),
    backgroundColor: colors.surface,
  },
  text: { flex: 1, alignItems: 'stretch', gap: scale(1) },
}));
