import { create } from 'zustand';

import type { UnitSystem } from '@/domain/geo/units';

export type ThemePreference = 'system' | 'light' | 'dark';

interface SettingsState {
  unitSystem: UnitSystem;
  theme: ThemePreference;
}

export const useSettingsStore = create<SettingsState>(() => ({
  unitSystem: 'metres',
  theme: 'system',
}));
