import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { useRemedyAction } from '@/hooks/useRemedyAction';
import { useTranslator } from '@/i18n/TranslatorContext';
import { useTheme } from '@/theme/ThemeProvider';
import { createStylesHook } from '@/theme/createStylesHook';
import { TILE_RADIUS } from '@/theme/metrics';

import type { CheckResult } from './useCheckResults';

type Props = { result: CheckResult };

export function CheckRow({ result: { name, errorCode, detail } }: Props) {
  const { t } = useTranslator();
  const { colors } = useTheme();
  const styles = useStyles();
  const remedyAction = useRemedyAction(errorCode);
  const title = t(`check.${name}`);

  if (errorCode && remedyAction) {
    return (
      <Touchable
        testID={`check-${name}`}
        onPress={remedyAction.onPress}
        style={[styles.row, styles.failedRow]}
      >
        <Icon name="alert-circle" color={colors.amber.text} />
        <View style={styles.text}>
          <AppText variant="strong">{t(`connection.errors.${errorCode}.title`)}</AppText>
          <AppText variant="caption" isSecondary>
            {t(`connection.errors.${errorCode}.remedy`)}
          </AppText>
          {name === 'lastAttempt' && detail && (
            <AppText variant="caption" isSecondary>
              {t('check.lastStage', { stage: detail })}
            </AppText>
          )}
          <AppText variant="label" color={colors.amber.text}>
            {remedyAction.label}
          </AppText>
        </View>
        <Icon name="chevron-right" color={colors.secondaryText} />
      </Touchable>
    );
  }

  return (
    <View accessible testID={`check-${name}`} style={styles.row}>
      <Icon
        name={detail ? 'check-circle' : 'circle-outline'}
        color={detail ? colors.green.text : colors.secondaryText}
      />
      <View style={styles.text}>
        <AppText variant="strong">{title}</AppText>
        <AppText variant="caption" isSecondary>
          {detail ?? t('check.pending')}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors, scale }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: scale(12),
    paddingHorizontal: scale(14),
    paddingVertical: scale(10),
    borderRadius: scale(TILE_RADIUS),
    backgroundColor: colors.surface,
  },
  failedRow: { backgroundColor: colors.amber.tint },
  text: { flex: 1, gap: scale(2) },
}));
