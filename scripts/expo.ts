import { execFileSync } from 'node:child_process';

/** Expo's command line, told to call no hosted service. */
export const EXPO_CLI = require.resolve('expo/bin/cli');
export const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

export function expoExport(flags: string[]): void {
  execFileSync(process.execPath, [EXPO_CLI, 'export', '--source-maps', ...flags], {
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { ...process.env, ...EXPO_ENV, NODE_ENV: 'production' },
  });
}
