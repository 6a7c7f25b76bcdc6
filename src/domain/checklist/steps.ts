import type { Licence, Premises, Trade } from '@/domain/ideas/catalogue';

export type Phase = 'research' | 'premises' | 'registration' | 'fitOut' | 'opening';

/** Steps whose text differs for each idea. */
const TRADE_STEPS = ['equipment', 'supplies', 'launch'] as const;

export type TradeStep = (typeof TRADE_STEPS)[number];

type CommonStep =
  | 'countCrowd'
  | 'visitCompetitors'
  | 'checkBudget'
  | 'choosePitch'
  | 'arrangeStorage'
  | 'askLandlord'
  | 'prepareWorkspace'
  | 'compareRents'
  | 'checkUtilities'
  | 'signAgreement'
  | 'shopAct'
  | 'udyam'
  | 'gst'
  | 'bankAccount'
  | 'hireStaff'
  | 'signboard'
  | 'payments'
  | 'keepAccounts';

/** Step ids are stored with the user's ticks, so they must not be renamed. */
export type Step = CommonStep | Licence | TradeStep;

export interface PhaseSteps {
  phase: Phase;
  steps: Step[];
}

const RENTED_PREMISES_STEPS: Step[] = ['compareRents', 'checkUtilities', 'signAgreement'];

const PREMISES_STEPS: Record<Premises, Step[]> = {
  cart: ['choosePitch', 'arrangeStorage'],
  home: ['askLandlord', 'prepareWorkspace'],
  shop: RENTED_PREMISES_STEPS,
  upperFloor: RENTED_PREMISES_STEPS,
};

export function isTradeStep(step: Step): step is TradeStep {
  return TRADE_STEPS.some((tradeStep) => tradeStep === step);
}

/** Returns the setup steps of `trade`, in the order in which they are done. */
export function buildChecklist({
  premises,
  licences,
  staffCount,
}: Pick<Trade, 'premises' | 'licences' | 'staffCount'>): PhaseSteps[] {
  const isRented = premises === 'shop' || premises === 'upperFloor';
  const shopSteps: Step[] = isRented ? ['shopAct', 'gst'] : [];
  const staffSteps: Step[] = staffCount > 0 ? ['hireStaff'] : [];
  return [
    { phase: 'research', steps: ['countCrowd', 'visitCompetitors', 'checkBudget'] },
    { phase: 'premises', steps: PREMISES_STEPS[premises] },
    { phase: 'registration', steps: [...licences, ...shopSteps, 'udyam', 'bankAccount'] },
    { phase: 'fitOut', steps: ['equipment', 'supplies', ...staffSteps, 'signboard'] },
    { phase: 'opening', steps: ['payments', 'launch', 'keepAccounts'] },
  ];
}
