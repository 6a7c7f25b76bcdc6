import { z } from 'zod';

import type { IdeaId } from '@/domain/ideas/catalogue';
import { type MoneyField, moneyFieldSchema, type MoneyTexts } from '@/domain/money/fields';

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

export function setEdits(scanId: string, ideaId: IdeaId, edits: Partial<MoneyTexts>): void {
  getMoneyStore(scanId).setState(({ editsByIdea }) => ({
    editsByIdea: { ...editsByIdea, [ideaId]: edits },
  }));
}

export function editField(scanId: string, ideaId: IdeaId, field: MoneyField, text: string): void {
  const edits = getMoneyStore(scanId).getState().editsByIdea[ideaId];
  setEdits(scanId, ideaId, { ...edits, [field]: text });
}
