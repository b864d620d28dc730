import { createStore, type StoreApi } from 'zustand/vanilla';

import type { SettingsStore } from '@/store/settingsStore';
import type { LifecycleService, LocaleService } from '@/types/system';

import { createTranslator, type Translator } from './translator';

export type TranslatorStore = StoreApi<Translator>;

type Dependencies = {
  settingsStore: SettingsStore;
  locale: LocaleService;
  lifecycle: LifecycleService;
};

/** Holds the translator for the language setting and the system locale. */
export function createTranslatorStore(dependencies: Dependencies): TranslatorStore {
  const { settingsStore, locale, lifecycle } = dependencies;
  const createCurrentTranslator = () =>
    createTranslator(settingsStore.getState().language, locale.getSystemLocale());
  const store = createStore(createCurrentTranslator);

  settingsStore.subscribe((settings, previousSettings) => {
    if (settings.language !== previousSettings.language) store.setState(createCurrentTranslator());
  });
  // The system's language, clock format and time zone can change while the app is in the background.
  lifecycle.onForegroundChange((isForeground) => {
    if (isForeground) store.setState(createCurrentTranslator());
  });
  return store;
}
