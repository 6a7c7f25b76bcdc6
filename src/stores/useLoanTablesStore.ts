import { z } from 'zod';

import { loanTablesSchema } from '@/domain/loans/tables';

import { createPersistedStore } from './persistedStore';

const schema = z.object({ tables: loanTablesSchema.nullable() });

/** The last loan table that the server sent. */
export const useLoanTablesStore = createPersistedStore<z.infer<typeof schema>>({
  name: 'loan-tables',
  version: 1,
  schema,
  defaults: { tables: null },
});
