/**
 * `npm run dev`: the API and the app together. The app opens even when the API cannot start.
 * `--lan` opens both to a phone on the same network, `--fresh` starts the dev database anew, and
 * `--scripted-cheers` hands the app a push service that plays cheers from a script.
 */
import { spawn } from 'node:child_process';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { EXPO_CLI, EXPO_ENV } from '../scripts/expo';
import { DEV_API_PORT, lanAddresses } from './addresses';

const { values: flags } = parseArgs({
  options: {
    lan: { type: 'boolean' },
    fresh: { type: 'boolean' },
    'scripted-cheers': { type: 'boolean' },
  },
});
const host = (flags.lan && lanAddresses()[0]) || 'localhost';

const api = spawn(
  process.execPath,
  ['--import', 'tsx', path.join(__dirname, 'server.ts'), ...process.argv.slice(2)],
  {
    stdio: ['ignore', 'inherit', 'inherit'],
  }
);

const app = spawn(
  process.execPath,
  [EXPO_CLI, 'start', '--web', '--dev-client', flags.lan ? '--lan' : '--localhost'],
  {
    cwd: __dirname,
    stdio: 'inherit',
    env: {
      ...process.env,
      ...EXPO_ENV,
      EXPO_NO_TYPESCRIPT_SETUP: '1',
      // Metro cannot serve a lazy chunk from outside this folder, where all of the app is.
      EXPO_NO_METRO_LAZY: '1',
      EXPO_PUBLIC_API_URL: `http://${host}:${DEV_API_PORT}`,
      EXPO_PUBLIC_SCRIPTED_CHEERS: flags['scripted-cheers'] ? '1' : '',
    },
  }
);

app.on('exit', (code) => {
  api.kill();
  process.exitCode = code ?? 0;
});
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => app.kill());
