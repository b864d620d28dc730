import type { StoreApi } from 'zustand/vanilla';

import type { TranslatorStore } from '@/i18n/translatorStore';
import { selectHasSession } from '@/store/connectionStore';
import type { PhoneStore } from '@/store/phoneStore';
import type { ConnectionState } from '@/types/connection';
import type { NotificationService, SessionNotification } from '@/types/system';

type Dependencies = {
  store: StoreApi<ConnectionState>;
  phones: PhoneStore;
  translator: TranslatorStore;
  notifications: NotificationService;
};

/** With the screen off the CPU would suspend between the steps of an attempt or before its retry. */
function isSearchActive({ status, nextRetryAtEpochMs }: ConnectionState) {
  return status === 'searching' || status === 'connecting' || nextRetryAtEpochMs !== null;
}

function createNotification({
  store,
  phones,
  translator,
}: Dependencies): SessionNotification | null {
  const { t } = translator.getState();
  const state = store.getState();
  const phone = phones.getPhone(state.phoneId) ?? phones.getState().phones[0];
  if (!phone) return null;

  const channelName = t('connection.notification.channel');
  if (!selectHasSession(state)) {
    const title = t('connection.notification.waiting', { name: phone.name });
    return { channelName, title, actions: [], holdsLocks: isSearchActive(state) };
  }
  return {
    channelName,
    title: t('connection.notification.connected', { name: phone.name }),
    actions: [
      { id: 'resume', label: t('connection.notification.resume') },
      { id: 'disconnect', label: t('connection.notification.disconnect') },
    ],
    holdsLocks: true,
  };
}

/** Runs the foreground service while any phone is paired: without it no unlock is observed. */
export function syncSessionNotification(dependencies: Dependencies) {
  const { store, phones, translator, notifications } = dependencies;
  let shownJson = JSON.stringify(null);

  function updateNotification() {
    const notification = createNotification(dependencies);
    const json = JSON.stringify(notification);
    if (json === shownJson) return;
    shownJson = json;
    if (notification) notifications.showSessionNotification(notification);
    else notifications.hideSessionNotification();
  }

  store.subscribe(updateNotification);
  phones.subscribe(updateNotification);
  translator.subscribe(updateNotification);
  updateNotification();
}
