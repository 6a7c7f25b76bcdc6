import { CATALOGUE, type IdeaId } from '@/domain/ideas/catalogue';
import { rankIdeas } from '@/domain/ideas/rankIdeas';
import type { Idea } from '@/domain/ideas/types';
import { matchLoans } from '@/domain/loans/matchLoans';
import { loanTablesSchema } from '@/domain/loans/tables';
import { getDefaultInputs } from '@/domain/money/defaults';
import { getSiteEstimates, projectMoney } from '@/domain/money/projection';
import type { MoneyInputs } from '@/domain/money/types';
import type { ScanResult } from '@/domain/scan/types';
import type { PlanPage } from '@/services/planPdf/types';

import serverLoanTables from '../../server/mauka/data/loan_tables.json';

/** The table that the server ships. */
export const LOAN_TABLES = loanTablesSchema.parse(serverLoanTables);

function getIdea(scan: ScanResult, ideaId: IdeaId): Idea {
  return rankIdeas(scan).filter(({ id }) => id === ideaId)[0];
}

/** Builds what the PDF is printed from, with `edits` laid over the idea's default inputs. */
export function buildPlanPage(
  scan: ScanResult,
  ideaId: IdeaId,
  edits: Partial<MoneyInputs> = {},
): PlanPage {
  const idea = getIdea(scan, ideaId);
  const site = getSiteEstimates(idea);
  const inputs = { ...getDefaultInputs(idea, scan), ...edits };
  const { stateCode, areaTier } = scan;
  const applicant = { setupMax: idea.setupMax, trade: CATALOGUE[ideaId], stateCode, areaTier };
  return {
    scan,
    idea,
    plan: { site, inputs, projection: projectMoney(site, inputs) },
    loanMatches: matchLoans(LOAN_TABLES.schemes, applicant),
    stateCode,
    savedLabel: null,
    unitSystem: 'metres',
    preparedAt: '2027-01-11T09:30:00Z',
  };
}
