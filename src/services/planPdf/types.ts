import type { UnitSystem } from '@/domain/geo/units';
import type { Idea } from '@/domain/ideas/types';
import type { LoanMatch } from '@/domain/loans/matchLoans';
import type { MoneyPlan } from '@/domain/money/types';
import type { ScanResult } from '@/domain/scan/types';

/** What the Money Plan screen shows. */
export interface PlanContent {
  scan: ScanResult;
  idea: Idea;
  plan: MoneyPlan;
  /** Null when no loan table has been downloaded. */
  loanMatches: LoanMatch[] | null;
  /** The state that `loanMatches` are for. */
  stateCode: string;
}

export interface PlanPage extends PlanContent {
  /** The user's name for the location, if it is saved. */
  savedLabel: string | null;
  unitSystem: UnitSystem;
  /** An ISO timestamp. */
  preparedAt: string;
}
