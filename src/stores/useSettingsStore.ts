import { z } from 'zod';

import { UNIT_SYSTEMS } from '@/domain/geo/units';

import { createPersistedStore } from './persistedStore';

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;

const settingsSchema = z.object({
  unitSystem: z.enum(UNIT_SYSTEMS),
  theme: z.enum(THEME_PREFERENCES),
});

export const useSettingsStore = createPersistedStore<z.infer<typeof settingsSchema>>({
  name: 'settings',
  version: 1,
  schema: settingsSchema,
  defaults: { unitSystem: 'metres', theme: 'system' },
});
