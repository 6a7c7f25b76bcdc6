import { z } from 'zod';

import { moneyFieldSchema } from '@/domain/money/fields';

import { createPersistedScanStore } from './persistedStore';

const schema = z.object({
  /** The text of each edited field, valid or not. The other fields follow the defaults. */
  editsByIdea: z.record(z.string(), z.partialRecord(moneyFieldSchema, z.string())),
  /** The state chosen for loan schemes; null for the scan's own. */
  stateCode: z.string().nullable(),
});

export type MoneyState = z.infer<typeof schema>;

export const getMoneyStore = createPersistedScanStore<MoneyState>({
  name: 'money',
  version: 1,
  schema,
  defaults: { editsByIdea: {}, stateCode: null },
});
