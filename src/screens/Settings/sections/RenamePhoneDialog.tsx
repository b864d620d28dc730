import { useState } from 'react';

import { Dialog } from '@/components/Dialog';
import { TextField } from '@/components/TextField';
import { useIsSpeedLocked } from '@/hooks/useIsSpeedLocked';
import { useServices } from '@/hooks/useServices';
import { useTranslator } from '@/i18n/TranslatorContext';
import { MAX_PHONE_NAME_LENGTH } from '@/store/phoneStore';
import type { PairedPhone } from '@/types/connection';

type Props = { phone: PairedPhone; onClose(): void };

export function RenamePhoneDialog({ phone, onClose }: Props) {
  const { phoneStore } = useServices();
  const { t } = useTranslator();
  const isLocked = useIsSpeedLocked();
  const [name, setName] = useState(phone.name);
  const [isRejected, setIsRejected] = useState(false);

  function changeName(text: string) {
    setName(text);
    setIsRejected(false);
  }

  function saveName() {
    if (phoneStore.renamePhone(phone.id, name)) onClose();
    else setIsRejected(true);
  }

  // The component stays mounted, so the typed name is still there at the next stop.
  if (isLocked) return null;

  return (
    <Dialog
      title={t('settings.phones.nameLabel')}
      onDismiss={onClose}
      actions={[
        { label: t('common.cancel'), variant: 'outlined', onPress: onClose },
        { label: t('settings.phones.save'), icon: 'check', onPress: saveName },
      ]}
    >
      <TextField
        label={t('settings.phones.nameLabel')}
        isLabelHidden
        value={name}
        errorMessage={isRejected ? t('settings.phones.nameRequired') : undefined}
        maxLength={MAX_PHONE_NAME_LENGTH}
        autoFocus
        autoCorrect={false}
        selectTextOnFocus
        returnKeyType="done"
        onChangeText={changeName}
        onSubmitEditing={saveName}
        testID="phone-name"
      />
    </Dialog>
  );
}
