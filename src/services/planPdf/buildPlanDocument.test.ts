import { buildPlanPage } from '@/testing/planBuilders';
import { buildBusyScan, buildPopulation, buildScan } from '@/testing/scanBuilders';

import { buildPlanDocument } from './buildPlanDocument';
import type { PlanPage } from './types';

const SCAN = buildBusyScan();

function getText(page: PlanPage): string {
  return buildPlanDocument(page)
    .html.replace(/<style>.*<\/style>|<[^>]+>/gs, ' ')
    .replace(/\s+/g, ' ');
}

test.each([
  'Indiranagar, Bengaluru',
  '12.9740° N, 77.6400° E',
  'Photocopy and print',
  'National College',
  '2 print shops mapped within 1 km',
  'Walk-ins a day',
  'Setup cost',
  'Break-even',
  'Mudra Kishor',
  'confirm with the lender',
  'Rent a month * ₹12,345',
  'not guarantees',
  '© OpenStreetMap contributors',
])('the page has %j', (expected) => {
  expect(getText(buildPlanPage(SCAN, 'print_shop', { rent: 12_345 }))).toContain(expected);
});

test('escapes text from the user, the map and the loan table', () => {
  const name = '<script>"A" & B</script>';
  const page = buildPlanPage(
    {
      ...SCAN,
      address: name,
      competitors: SCAN.competitors.map((competitor) => ({ ...competitor, name })),
      pois: SCAN.pois.map((poi) => ({ ...poi, name })),
      dataSources: { ...SCAN.dataSources, populationSource: name },
    },
    'print_shop',
  );
  const loanMatches = page.loanMatches!.map((match) => ({
    ...match,
    scheme: { ...match.scheme, name, support: name, eligibility: [name], officialSite: name },
  }));

  const { html } = buildPlanDocument({ ...page, loanMatches, savedLabel: `1 ${name}` });

  expect(html).not.toContain('<script');
  expect(html).toContain('1 &lt;script&gt;&quot;A&quot; &amp; B&lt;/script&gt;');
});

test('keeps a Kannada name with U+200C as written', () => {
  const savedLabel = 'ಪ್ರಾವಿಷನ್\u200cಸ್ಟೋರ್';

  expect(getText({ ...buildPlanPage(SCAN, 'kirana'), savedLabel })).toContain(savedLabel);
});

test('labels sample data, and only sample data', () => {
  const sampleScan = { ...SCAN, dataSources: { ...SCAN.dataSources, isSample: true } };

  expect(getText(buildPlanPage(sampleScan, 'kirana'))).toContain('Sample data');
  expect(getText(buildPlanPage(SCAN, 'kirana'))).not.toContain('Sample data');
});

test('gives distances in the chosen units', () => {
  const text = getText({ ...buildPlanPage(SCAN, 'kirana'), unitSystem: 'feet' });

  expect(text).toContain('3,280 ft');
  expect(text).not.toMatch(/\d k?m\b/);
});

test('warns, and gives no score, where there is no demand', () => {
  const text = getText(buildPlanPage(buildScan(buildPopulation(0)), 'tailor'));

  expect(text).toContain('Do not count on any profit');
  expect(text).toContain('Low confidence');
  expect(text).not.toMatch(/score|NaN|undefined/);
});
