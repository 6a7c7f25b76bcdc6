import { z } from 'zod';

import type { components } from '@/http/schema';

const loanSchemeSchema = z.object({
  id: z.string(),
  name: z.string(),
  minAmount: z.number(),
  maxAmount: z.number(),
  eligibility: z.array(z.string()),
  stateCode: z.string().nullable(),
  status: z.enum(['open', 'unconfirmed', 'ended']),
  statusNote: z.string().nullable(),
  support: z.string(),
  asOf: z.iso.date(),
  officialSite: z.string().startsWith('https://'),
  conditions: z.array(
    z.enum([
      'no_plain_retail',
      'manufacturing_only',
      'street_vendors_only',
      'needs_earlier_loan',
      'rural_only',
      'women_only',
      'listed_communities_only',
      'listed_projects_only',
    ]),
  ),
  retailStateCodes: z.array(z.string()),
  excludedCategories: z.array(z.string()),
});

/** Validates the response of GET /loan-tables, and its stored copy. */
export const loanTablesSchema = z.object({
  asOf: z.iso.date(),
  schemes: z.array(loanSchemeSchema),
});

export type LoanTables = z.infer<typeof loanTablesSchema>;
export type LoanScheme = z.infer<typeof loanSchemeSchema>;

/** The API's own type, so that a condition added on the server fails the type check. */
export type LoanCondition = components['schemas']['LoanCondition'];
