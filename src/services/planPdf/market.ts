import { getIdeaCompetitors } from '@/domain/ideas/evidence';
import { CATCHMENT_RADIUS_M } from '@/domain/ideas/people';
import type { GroupEstimate } from '@/domain/ideas/types';
import { getPlanConfidence, getPlanWarning } from '@/domain/money/confidence';
import { t } from '@/services/i18n';
import { describeSourcePlaces, formatWalkIns } from '@/utils/describeIdea';
import { describeCount, describeReason } from '@/utils/describeReason';
import { formatDistance } from '@/utils/format';
import { formatEstimate } from '@/utils/numbers';

import { type Html, html } from './html';
import type { PlanPage } from './types';

const NAMED_COMPETITOR_COUNT = 3;

function renderGroup({ scan }: PlanPage, estimate: GroupEstimate): Html {
  const { example, remainder } = describeSourcePlaces(scan, estimate);
  return html`<tr>
    <td>${t(`ideaDetail.groups.${estimate.group}`)}</td>
    <td class="number">${formatEstimate(estimate.people)}</td>
    <td class="number">${formatWalkIns(estimate.walkIns)}</td>
    <td>${example} ${remainder}</td>
  </tr>`;
}

function describeCompetitors({ scan, idea, unitSystem }: PlanPage): string {
  const competitors = getIdeaCompetitors(scan, idea);
  const radius = formatDistance(scan.radiusM, unitSystem);
  const count = describeCount({ kind: idea.category, count: competitors.length });
  const names = competitors
    .filter(({ name }) => name)
    .slice(0, NAMED_COMPETITOR_COUNT)
    .map(({ name, distanceM }) => `${name} (${formatDistance(distanceM, unitSystem)})`);
  return [
    competitors.length > 0
      ? t('pdf.market.competitorCount', { competitors: count, radius })
      : t('pdf.market.noCompetitors', { radius }),
    t('pdf.market.unmapped'),
    names.length > 0 ? t('pdf.market.nearest', { names: names.join(', ') }) : '',
  ].join(' ');
}

export function renderMarket(page: PlanPage): Html {
  const { idea, unitSystem } = page;
  const hasScore = getPlanWarning(idea) !== 'noDemand';
  const distance = formatDistance(CATCHMENT_RADIUS_M, unitSystem);
  const walkIns = t('ideaDetail.walkIns.range', { min: idea.walkInsMin, max: idea.walkInsMax });
  return html`<section class="wide">
    <h2 class="section-heading">${t('pdf.market.heading')}</h2>
    <p class="reason three-lines">
      <b>${hasScore && t('pdf.market.score', { score: idea.score })}</b> ${describeReason(idea)}
    </p>
    <table class="customers ruled">
      <tr>
        <th style="width: 92px">${t('pdf.market.group')}</th>
        <th style="width: 108px" class="number">${t('pdf.market.people', { distance })}</th>
        <th style="width: 68px" class="number">${t('pdf.market.walkIns')}</th>
        <th>${t('pdf.market.places')}</th>
      </tr>
      ${idea.customerGroups.map((estimate) => renderGroup(page, estimate))}
      <tr>
        <td colspan="2"><b>${t('pdf.market.total')}</b></td>
        <td class="number"><b>${walkIns}</b></td>
        <td><b>${t(`ideas.confidence.${getPlanConfidence(idea)}`)}</b></td>
      </tr>
    </table>
    <p class="two-lines"><b>${t('pdf.market.competitors')}:</b> ${describeCompetitors(page)}</p>
  </section>`;
}
