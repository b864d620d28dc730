import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { MS_PER_MINUTE } from '@/components/ride/units';
import { useEpochMs } from '@/hooks/useEpochMs';
import { useSystemActions } from '@/hooks/useSystemActions';
import { useTranslator } from '@/i18n/TranslatorContext';
import type { CertificateSummary } from '@/services/credential/createCredentialService';
import { getValidity } from '@/services/credential/validity';
import { createStylesHook } from '@/theme/createStylesHook';

import { LinkRow } from '../controls/LinkRow';
import { SummaryCard } from '../controls/SummaryCard';

type Props = { summary: CertificateSummary };

export function CertificateCard({ summary }: Props) {
  const { t, formatDateTime } = useTranslator();
  const { openSystemSettings } = useSystemActions();
  const styles = useStyles();
  const nowEpochMs = useEpochMs(MS_PER_MINUTE);
  const validity = getValidity(summary, nowEpochMs);
  const isValid = validity === 'valid';

  const details = [
    validity === 'notYetValid'
      ? { label: t('certificate.validFrom'), value: formatDateTime(summary.validFromEpochMs) }
      : { label: t('certificate.expiry'), value: formatDateTime(summary.expiresAtEpochMs) },
    { label: t('certificate.issuer'), value: summary.issuer },
  ];

  return (
    <>
      <SummaryCard
        icon={isValid ? 'shield-check' : 'shield-alert'}
        accent={isValid ? 'green' : 'amber'}
        title={summary.subject || t('settings.sections.certificate')}
        status={t(`certificate.${validity}`)}
      >
        <View style={styles.details}>
          {details.map(({ label, value }) => (
            <View key={label} style={styles.detail}>
              <AppText variant="label" isSecondary>
                {label}
              </AppText>
              <AppText variant="strong" numberOfLines={3}>
                {value}
              </AppText>
            </View>
          ))}
        </View>
        {summary.source === 'build' && (
          <AppText variant="caption" isSecondary>
            {t('certificate.builtIn')}
          </AppText>
        )}
      </SummaryCard>
      {!isValid && (
        <LinkRow
          icon="calendar-clock"
          title={t('certificate.setDate')}
          subtitle={t('certificate.clockHint', { time: formatDateTime(nowEpochMs) })}
          onPress={() => openSystemSettings('date')}
        />
      )}
    </>
  );
}

const useStyles = createStylesHook(({ scale }) => ({
  details: { flexDirection: 'row', flexWrap: 'wrap', gap: scale(12) },
  detail: { flexGrow: 1, flexShrink: 1, gap: scale(2) },
}));
