import { type LoanTables, loanTablesSchema } from '@/domain/loans/tables';

import { apiClient } from './client';

/** Rejects for a response that is not a loan table, such as a Wi-Fi sign-in page. */
export async function getLoanTables(): Promise<LoanTables> {
  const response = await apiClient.get<unknown>('/loan-tables');
  return loanTablesSchema.parse(response.data);
}
