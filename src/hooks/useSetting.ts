import { useStore } from 'zustand';

import type { Settings } from '@/store/settingsStore';

import { useServices } from './useServices';

export function useSetting<Name extends keyof Settings>(name: Name): Settings[Name] {
  return useStore(useServices().settingsStore, (settings) => settings[name]);
}
