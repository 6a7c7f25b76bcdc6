import { mkdtempSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { readEnvFile } from './environment';

test('a .env file with a byte order mark and CRLF line ends reads like a clean one', () => {
  const envPath = path.join(mkdtempSync(path.join(tmpdir(), 'mauka-')), '.env');
  writeFileSync(envPath, '\uFEFFDATABASE_URL=postgresql:///shop\r\n# Port\r\nAPI_PORT=9000\r\n');

  expect({ ...readEnvFile(envPath) }).toEqual({
    DATABASE_URL: 'postgresql:///shop',
    API_PORT: '9000',
  });
});
