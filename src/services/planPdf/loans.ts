import type { LoanMatch } from '@/domain/loans/matchLoans';
import { t } from '@/services/i18n';
import { describeStatus, formatSite, getStateName } from '@/utils/describeLoan';
import { formatRupees } from '@/utils/format';

import { type Html, html } from './html';
import type { PlanPage } from './types';

const MAX_SCHEME_COUNT = 5;
/** The room on the page: a scheme takes one slot, and its eligibility rules another. */
const SLOT_COUNT = 6;
const MAX_RULE_COUNT = 3;

function renderMatch({ scheme, fit, caveats }: LoanMatch, index: number, shown: LoanMatch[]): Html {
  const isDetailed = index < SLOT_COUNT - shown.length && fit !== 'unlikely';
  const eligibility = t('pdf.loans.eligibility', {
    rules: scheme.eligibility.slice(0, MAX_RULE_COUNT).join('. '),
  });
  const caveat = caveats.length > 0 && t(`loans.caveats.${caveats[0]}`);
  return html`<div class="loan">
    <div class="row">
      <b class="one-line">${scheme.name}</b>
      <span class="note one-line">${describeStatus(scheme)} · ${formatSite(scheme)}</span>
    </div>
    <p class="two-lines">
      ${
        fit === 'unlikely'
          ? html`<b>${t('loans.fits.unlikely')}.</b> ${caveat}`
          : html`<b>${caveat}</b> ${scheme.support}`
      }
    </p>
    ${isDetailed && html`<p class="note two-lines">${eligibility}</p>`}
  </div>`;
}

function renderMatches(matches: LoanMatch[] | null): Html {
  if (!matches) return html`<p>${t('pdf.loans.unavailable')}</p>`;
  if (matches.length === 0) return html`<p>${t('pdf.loans.noMatch')}</p>`;
  const omittedCount = matches.length - MAX_SCHEME_COUNT;
  return html`${matches.slice(0, MAX_SCHEME_COUNT).map(renderMatch)}
    <p class="note">
      ${omittedCount > 0 && t('pdf.loans.more', { count: omittedCount })} ${t('loans.confirm')}
    </p>`;
}

export function renderLoans({ idea, loanMatches, stateCode }: PlanPage): Html {
  const heading = t('pdf.loans.heading', {
    amount: formatRupees(idea.setupMax),
    state: getStateName(stateCode),
  });
  return html`<section class="wide">
    <h2 class="section-heading one-line">${heading}</h2>
    ${renderMatches(loanMatches)}
  </section>`;
}
