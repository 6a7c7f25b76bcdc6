import { mkdtempSync, readFileSync, rmSync, statSync, utimesSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { writeSampleMap } from '.';
import { SHOP_KINDS } from './shopKinds';

let outputPath;

beforeEach(() => {
  outputPath = path.join(mkdtempSync(path.join(tmpdir(), 'mauka-')), 'sample.osm');
});

afterEach(() => rmSync(path.dirname(outputPath), { recursive: true }));

test('the map holds a shop of every category', () => {
  writeSampleMap(outputPath);
  const xml = readFileSync(outputPath, 'utf8');
  for (const { tag } of Object.values(SHOP_KINDS)) {
    const [key, value] = tag.split('=');
    expect(xml).toContain(`<tag k="${key}" v="${value}"/>`);
  }
});

test('a second run leaves the modification time unchanged', () => {
  writeSampleMap(outputPath);
  utimesSync(outputPath, 1, 1);
  writeSampleMap(outputPath);
  expect(statSync(outputPath).mtimeMs).toBe(1000);
});

test('an outdated file is rewritten', () => {
  writeFileSync(outputPath, '<osm/>');
  writeSampleMap(outputPath);
  expect(readFileSync(outputPath, 'utf8')).toContain('Sample Nagar');
});
