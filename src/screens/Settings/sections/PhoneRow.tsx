import { useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { ConfirmDialog } from '@/components/ConfirmDialog';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { useIsSpeedLocked } from '@/hooks/useIsSpeedLocked';
import { useServices } from '@/hooks/useServices';
import { useTranslator } from '@/i18n/TranslatorContext';
import { selectHasSession } from '@/store/connectionStore';
import { createStylesHook } from '@/theme/createStylesHook';
import type { PairedPhone } from '@/types/connection';
import { isolateText } from '@/utils/isolateText';
import { showErrorToast } from '@/utils/showToast';

import { useRowIcon } from '../controls/useRowIcon';

import { RenamePhoneDialog } from './RenamePhoneDialog';

type Props = { phone: PairedPhone };

export function PhoneRow({ phone }: Props) {
  const { connection } = useServices();
  const { t, formatDateTime } = useTranslator();
  const icon = useRowIcon('cellphone');
  const styles = useStyles();
  const isLocked = useIsSpeedLocked();
  const [openDialog, setOpenDialog] = useState<'rename' | 'forget' | null>(null);
  const isConnected = useStore(
    connection.store,
    (state) => selectHasSession(state) && state.phoneId === phone.id,
  );
  const { lastConnectedAt } = phone;
  const name = isolateText(phone.name);
  const closeDialog = () => setOpenDialog(null);

  function getStatusText() {
    if (isConnected) return t('connection.status.connected');
    if (lastConnectedAt === null) return t('settings.phones.neverConnected');
    return t('settings.phones.lastConnected', {
      time: formatDateTime(Date.parse(lastConnectedAt)),
    });
  }

  function forgetPhone() {
    closeDialog();
    connection.forgetPhone(phone.id).catch(() => showErrorToast(t('settings.phones.forgetFailed')));
  }

  return (
    <View style={styles.row}>
      <ListRow
        icon={icon}
        accent={isConnected ? 'green' : undefined}
        title={name}
        subtitle={getStatusText()}
        style={styles.summary}
      />
      <IconButton
        icon="pencil"
        label={t('settings.phones.rename', { name })}
        disabled={isLocked}
        onPress={() => setOpenDialog('rename')}
        testID="rename-phone"
      />
      <IconButton
        icon="trash-can-outline"
        accent="red"
        label={t('settings.phones.forget', { name })}
        disabled={isLocked}
        onPress={() => setOpenDialog('forget')}
        testID="forget-phone"
      />
      {openDialog === 'rename' && <RenamePhoneDialog phone={phone} onClose={closeDialog} />}
      {openDialog === 'forget' && !isLocked && (
        <ConfirmDialog
          title={t('settings.phones.forgetTitle', { name })}
          message={t('settings.phones.forgetMessage')}
          confirmLabel={t('settings.phones.forgetConfirm')}
          onConfirm={forgetPhone}
          onCancel={closeDialog}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ scale }) => ({
  row: { flexDirection: 'row', gap: scale(8) },
  summary: { flex: 1 },
}));
