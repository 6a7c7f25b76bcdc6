import { t } from '@/services/i18n';
import { formatDate } from '@/utils/format';

import type { PdfDocument } from '../pdf';
import { renderAssumptions } from './assumptions';
import { renderCashFlow } from './cashFlow';
import { renderFigures } from './figures';
import { renderHeader } from './header';
import { type Html, html } from './html';
import { renderLoans } from './loans';
import { renderMap } from './map';
import { renderMarket } from './market';
import { STYLE_ELEMENT } from './styles';
import type { PlanPage } from './types';

function renderFooter({ scan }: PlanPage): Html {
  const { mapDataDate, populationSource } = scan.dataSources;
  const date = mapDataDate ? t('pdf.creditDate', { date: formatDate(mapDataDate) }) : '';
  return html`<footer class="note">
    <p><b>${t('common.estimatesNote')}</b></p>
    <p>${t('pdf.mapCredit', { date })}</p>
    <p class="one-line">${t('pdf.populationCredit', { populationSource })}</p>
  </footer>`;
}

/** Builds the one-page business plan: a self-contained HTML document with no script or link. */
export function buildPlanDocument(page: PlanPage): PdfDocument {
  const idea = t(`ideaNames.${page.idea.id}`);
  const title = t('pdf.documentTitle', { idea });
  const { markup } = html`<!doctype html>
    <html lang="en-IN">
      <head>
        <meta charset="utf-8" />
        <title>${title}</title>
        ${STYLE_ELEMENT}
      </head>
      <body>
        <main>
          ${renderHeader(page)} ${renderFigures(page.plan)}
          <div class="columns">${renderMarket(page)} ${renderMap(page)}</div>
          ${renderCashFlow(page.plan.projection)}
          <div class="columns">${renderLoans(page)} ${renderAssumptions(page)}</div>
          ${renderFooter(page)}
        </main>
      </body>
    </html>`;
  return { html: markup, title, fileName: t('pdf.fileName', { idea }) };
}
