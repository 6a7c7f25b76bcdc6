import type { Page } from '@playwright/test';

import { IDEA_IDS } from '../../src/domain/ideas/catalogue';
import { FIELD_RULES } from '../../src/domain/money/fields';
import { buildPlanDocument } from '../../src/services/planPdf/buildPlanDocument';
import type { PlanPage } from '../../src/services/planPdf/types';
import { buildPlanPage, LOAN_TABLES } from '../../src/testing/planBuilders';
import { buildBusyScan, buildPopulation, buildScan } from '../../src/testing/scanBuilders';
import { ONE_A4_PAGE, printPage } from '../support/money';
import { expect, test } from '../support/test';

const LONG_NAMES = {
  Hindi: 'श्री गणेश किराना एवं जनरल स्टोर्स, रेलवे स्टेशन के पास '.repeat(4).slice(0, 200),
  Kannada: 'ಶ್ರೀ ಮಂಜುನಾಥ ಪ್ರಾವಿಷನ್\u200c ಸ್ಟೋರ್ಸ್ '.repeat(7).slice(0, 200),
  unbroken: 'W'.repeat(200),
};

function showPlan(page: Page, planPage: PlanPage) {
  return page.setContent(buildPlanDocument(planPage).html);
}

/** Every optional line, every text at its longest, the largest amounts and every scheme. */
function buildWorstCase(name: string): PlanPage {
  const busyScan = buildBusyScan();
  const scan = {
    ...busyScan,
    address: name,
    competitors: busyScan.competitors.slice(0, 5).map((competitor) => ({ ...competitor, name })),
    pois: busyScan.pois.map((poi) => ({ ...poi, name })),
    dataSources: { ...busyScan.dataSources, populationSource: name, isSample: true },
  };
  const edits = {
    rent: FIELD_RULES.rent.max,
    staff: FIELD_RULES.staff.max,
    salary: FIELD_RULES.salary.max,
    avgTicket: 99_999.99,
  };
  return {
    ...buildPlanPage(scan, 'restaurant', edits),
    savedLabel: `Shop 2, ${name}`,
    stateCode: 'IN-DH',
    loanMatches: LOAN_TABLES.schemes.map((scheme) => ({
      scheme: { ...scheme, name, support: name + name },
      fit: 'restricted',
      caveats: ['listed_communities_only'],
    })),
  };
}

for (const [script, name] of Object.entries(LONG_NAMES)) {
  test(`the PDF stays one page with 200-character ${script} names`, async ({ page }) => {
    await showPlan(page, buildWorstCase(name));

    expect(await printPage(page)).toEqual(ONE_A4_PAGE);
  });
}

test('the PDF is one page for a scan with no people and no loan table', async ({ page }) => {
  const planPage = buildPlanPage(buildScan(buildPopulation(0)), 'tea_stall');
  await showPlan(page, { ...planPage, loanMatches: null });

  expect(await printPage(page)).toEqual(ONE_A4_PAGE);
});

test('no figure of any idea is cut short in the PDF', async ({ page }) => {
  const scan = buildBusyScan();
  for (const planPage of [...IDEA_IDS.map((id) => buildPlanPage(scan, id)), buildWorstCase('A')]) {
    await showPlan(page, planPage);

    const cutTexts = await page
      .locator('.number, .figure p')
      .evaluateAll((elements) =>
        elements.filter((e) => e.scrollWidth > e.clientWidth).map((e) => e.textContent),
      );
    expect(cutTexts, planPage.idea.id).toEqual([]);
  }
});

test('markup in a name is printed as text', async ({ page }) => {
  await showPlan(page, { ...buildPlanPage(buildBusyScan(), 'cafe'), savedLabel: '<b>A & B</b>' });

  await expect(page.getByText('<b>A & B</b>', { exact: true })).toBeVisible();
});
