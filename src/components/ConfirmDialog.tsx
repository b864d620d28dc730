import { useTranslator } from '@/i18n/TranslatorContext';

import { Dialog } from './Dialog';

type Props = {
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm(): void;
  onCancel(): void;
};

/** Asks before a destructive action. */
export function ConfirmDialog({ title, message, confirmLabel, onConfirm, onCancel }: Props) {
  const { t } = useTranslator();

  return (
    <Dialog
      title={title}
      message={message}
      onDismiss={onCancel}
      actions={[
        { label: t('common.cancel'), variant: 'outlined', onPress: onCancel },
        { label: confirmLabel, variant: 'destructive', onPress: onConfirm, testID: 'confirm' },
      ]}
    />
  );
}
