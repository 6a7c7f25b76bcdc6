/** Runs the server's Python with the given arguments, in `server/` and with `.env` loaded. */
import { loadEnvironment, runPython } from './lib/environment';

loadEnvironment();
runPython(...process.argv.slice(2));
