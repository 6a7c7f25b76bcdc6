/** Runs the server's Python with the given arguments, in `server/` and with `.env` loaded. */
import { spawnSync } from 'node:child_process';

import { getPythonPath, loadEnvironment, SERVER_DIRECTORY } from './lib/environment';

loadEnvironment();
const { status } = spawnSync(getPythonPath(), process.argv.slice(2), {
  cwd: SERVER_DIRECTORY,
  stdio: 'inherit',
});
process.exit(status ?? 1);
