import { useState } from 'react';
import { useStore } from 'zustand';

import { AppText } from '@/components/AppText';
import { ButtonRow } from '@/components/ButtonRow';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { Dialog } from '@/components/Dialog';
import { PillButton, type PillButtonProps } from '@/components/PillButton';
import { useIsSpeedLocked } from '@/hooks/useIsSpeedLocked';
import { useServices } from '@/hooks/useServices';
import { useTranslator } from '@/i18n/TranslatorContext';
import type { ImportResult } from '@/services/credential/createCredentialService';
import { showErrorToast, showToast } from '@/utils/showToast';

import { SummaryCard } from '../controls/SummaryCard';

import { CertificateCard } from './CertificateCard';

type ImportFailure = Extract<ImportResult, { errorCode: string }>;

export function CertificateSection() {
  const { credentials } = useServices();
  const { t } = useTranslator();
  const { summary, hasLoadFailure } = useStore(credentials.store);
  const isLocked = useIsSpeedLocked();
  const [isImporting, setIsImporting] = useState(false);
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const [failure, setFailure] = useState<ImportFailure | null>(null);
  const dismissFailure = () => setFailure(null);

  async function importFiles() {
    dismissFailure();
    setIsImporting(true);
    const result = await credentials.importFiles(
      failure?.status === 'incomplete' ? failure.blocks : [],
    );
    setIsImporting(false);

    if (result.status === 'imported') {
      showToast({ icon: 'check-circle', accent: 'green', message: t('certificate.imported') });
    } else if (result.status !== 'cancelled') {
      setFailure(result);
    }
  }

  function removeCertificate() {
    setIsConfirmingRemoval(false);
    credentials.removeImported().catch(() => showErrorToast(t('certificate.removeFailed')));
  }

  const importAction: PillButtonProps = {
    label: t(summary ? 'certificate.replace' : 'certificate.import'),
    icon: 'file-import',
    disabled: isLocked || isImporting,
    onPress: () => void importFiles(),
    testID: 'import-certificate',
  };
  const removeAction: PillButtonProps = {
    label: t('certificate.remove'),
    variant: 'outlined',
    disabled: isLocked || isImporting,
    onPress: () => setIsConfirmingRemoval(true),
    testID: 'remove-certificate',
  };

  return (
    <>
      {summary ? (
        <CertificateCard summary={summary} />
      ) : (
        <SummaryCard
          icon="shield-key"
          accent={hasLoadFailure ? 'red' : 'amber'}
          title={t(hasLoadFailure ? 'certificate.unreadableTitle' : 'certificate.emptyTitle')}
        >
          <AppText isSecondary>{t('certificate.emptyMessage')}</AppText>
        </SummaryCard>
      )}
      {summary?.source === 'imported' ? (
        <ButtonRow actions={[removeAction, importAction]} />
      ) : (
        <PillButton {...importAction} />
      )}

      {failure && !isLocked && (
        <Dialog
          title={t(`certificate.${failure.status}Title`)}
          message={t(`certificate.errors.${failure.errorCode}`)}
          onDismiss={dismissFailure}
          actions={[
            { label: t('common.cancel'), variant: 'outlined', onPress: dismissFailure },
            { label: t('certificate.chooseFile'), onPress: () => void importFiles() },
          ]}
        />
      )}
      {isConfirmingRemoval && !isLocked && (
        <ConfirmDialog
          title={t('certificate.removeTitle')}
          message={t('certificate.removeMessage')}
          confirmLabel={t('certificate.remove')}
          onConfirm={removeCertificate}
          onCancel={() => setIsConfirmingRemoval(false)}
        />
      )}
    </>
  );
}
