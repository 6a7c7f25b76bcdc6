import { buildDenseScan } from '@/testing/denseScan';
import { buildBusyScan, buildCompetitor, buildScan } from '@/testing/scanBuilders';

import { compressJson, decompressJson } from './compression';
import { decodeScan, encodeScan } from './scanCodec';

test.each([
  ['no places', buildScan],
  ['a busy area', buildBusyScan],
  ['2 MB of JSON', buildDenseScan],
])('a scan with %s reads back equal', async (_, build) => {
  const scan = build();

  expect(await decodeScan(await encodeScan(scan))).toEqual(scan);
});

test('names in any script, and coordinates of any precision, read back unchanged', async () => {
  const names = ['शर्मा स्टोर', 'ಸಾಗರ್\u200c', '☕ "Café" \\ <b>', '\ud83d', ''];
  const competitors = names.map((name) => buildCompetitor({ name, lat: 12 + 1 / 3, rating: 4.1 }));

  const decodedScan = await decodeScan(await encodeScan(buildScan({ competitors })));

  expect(decodedScan.competitors).toEqual(competitors);
});

test('a block whose rows fail validation is rejected', async () => {
  const encodedScan = await encodeScan(buildScan());
  const columns = compressJson({ lat: [12.9], lng: ['77.6'], weight: [1] });

  await expect(
    decodeScan({ ...encodedScan, blocks: [{ table: 'heatCells', columns }] }),
  ).rejects.toThrow();
});

test('an altered character never yields different data', () => {
  const values = Array.from({ length: 200 }, (_, index) => index * 7919);
  const text = compressJson(values);

  const results = [...text].flatMap((character, index) => {
    const alteredText =
      text.slice(0, index) + (character === 'A' ? 'B' : 'A') + text.slice(index + 1);
    try {
      return [decompressJson(alteredText)];
    } catch {
      return [];
    }
  });

  expect(results).toEqual(results.map(() => values));
});
