import { createProjection } from '@/domain/geo/distance';
import type { IdeaId } from '@/domain/ideas/catalogue';
import { getDemandScore } from '@/domain/ideas/demand';
import { rankIdeas } from '@/domain/ideas/rankIdeas';
import type { Idea } from '@/domain/ideas/types';
import { getDefaultInputs } from '@/domain/money/defaults';
import { getSiteEstimates, projectMoney } from '@/domain/money/projection';
import type { AreaTier, ScanResult } from '@/domain/scan/types';

import { scanSite } from './api';
import type { Site } from './sites';

export const PIN_SHIFT_M = 50;

const SCAN_RADIUS_M = 1000;
const TOP_IDEA_COUNT = 3;

export interface IdeaOutcome {
  demand: number;
  /** The demand factor without spending and neighbours. */
  peopleDemand: number;
  walkIns: number;
  walkInsMax: number;
  revenue: number;
  profit: number;
  rentShare: number;
  /** Infinity where the shop never pays back. */
  paybackMonth: number;
}

/** What the product says at a real shop's site. */
export interface SiteOutcome extends Site {
  areaTier: AreaTier;
  topIds: IdeaId[];
  ideas: Record<string, IdeaOutcome>;
}

function getTopIds(ideas: Idea[]): IdeaId[] {
  return ideas.slice(0, TOP_IDEA_COUNT).map(({ id }) => id);
}

function summariseIdea(idea: Idea, scan: ScanResult): IdeaOutcome {
  const { demand, walkIns } = idea.working;
  const inputs = getDefaultInputs(idea, scan);
  const { revenue, profit, paybackMonth } = projectMoney(getSiteEstimates(idea), inputs).middle;
  return {
    demand: idea.factors.demand,
    peopleDemand: getDemandScore({ ...demand, lift: demand.populationLift }),
    walkIns: walkIns.expected,
    walkInsMax: idea.walkInsMax,
    revenue,
    profit,
    rentShare: inputs.rent / Math.max(1, revenue),
    paybackMonth: paybackMonth ?? Infinity,
  };
}

export async function evaluateSite(apiUrl: string, site: Site): Promise<SiteOutcome> {
  const scan = await scanSite(apiUrl, site, SCAN_RADIUS_M);
  const ideas = rankIdeas(scan);
  return {
    ...site,
    areaTier: scan.areaTier,
    topIds: getTopIds(ideas),
    ideas: Object.fromEntries(ideas.map((idea) => [idea.id, summariseIdea(idea, scan)])),
  };
}

/** Returns how many top ideas remain after the pin moves `PIN_SHIFT_M`. */
export async function countKeptIdeas(apiUrl: string, outcome: SiteOutcome): Promise<number> {
  // The digits of the id give each site a repeatable, arbitrary direction.
  const angle = Number(outcome.id.replace(/\D/g, ''));
  const offset = { x: PIN_SHIFT_M * Math.cos(angle), y: PIN_SHIFT_M * Math.sin(angle) };
  const movedSite = { ...outcome, ...createProjection(outcome).toLatLng(offset) };
  const movedIds = getTopIds(rankIdeas(await scanSite(apiUrl, movedSite, SCAN_RADIUS_M)));
  return movedIds.filter((id) => outcome.topIds.includes(id)).length;
}
