import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { IDEA_IDS } from '@/domain/ideas/catalogue';
import { buildBusyScan, buildScan } from '@/testing/scanBuilders';

const directory = mkdtempSync(path.join(tmpdir(), 'mauka-'));
afterAll(() => rmSync(directory, { recursive: true }));

function runRankIdeas(...contents) {
  const scanPaths = contents.map((content, index) => {
    const scanPath = path.join(directory, `${index}.json`);
    writeFileSync(scanPath, content);
    return scanPath;
  });
  const scriptPath = path.join(__dirname, 'rankIdeas.ts');
  return spawnSync(process.execPath, ['--import=tsx', scriptPath, ...scanPaths], {
    encoding: 'utf8',
  });
}

describe('npm run rank-ideas', () => {
  it('prints one line of ideas per file, with or without a byte order mark', () => {
    const { stdout } = runRankIdeas(
      JSON.stringify(buildBusyScan()),
      `\uFEFF${JSON.stringify(buildScan())}`,
    );
    const [busy, unmapped] = stdout
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line));
    expect([busy.length, unmapped.length]).toEqual([IDEA_IDS.length, IDEA_IDS.length]);
    expect(unmapped[0]).toMatchObject({
      reason: expect.stringContaining('Too few shops are mapped'),
      hours: expect.stringMatching(/^\d+ [ap]m – \d+ [ap]m$/),
      confidence: 'low',
      factors: { gap: 50, weakness: 50, budgetFit: 100 },
    });
  });

  it.each([
    ['HTML', '<html>\n</html>', /^\S+0\.json: .*not valid JSON\n$/],
    ['another record', '{"lat": 1}', /^\S+0\.json: not a ScanResult \(id: .*\)\n$/],
  ])('reports %s in one line', (_name, content, expected) => {
    expect(runRankIdeas(content)).toMatchObject({
      status: 1,
      stdout: '',
      stderr: expect.stringMatching(expected),
    });
  });
});
