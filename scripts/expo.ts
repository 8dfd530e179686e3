import { execFileSync } from 'node:child_process';

/** Expo's command line, told to call no hosted service. */
export const EXPO_CLI = require.resolve('expo/bin/cli');
export const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

export function expoExport(flags: string[], env: object = {}, cwd = '.'): void {
  execFileSync(process.execPath, [EXPO_CLI, 'export', '--source-maps', ...flags], {
    cwd,
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { ...process.env, ...EXPO_ENV, ...env, NODE_ENV: 'production' },
  });
}

export function exportWeb(dist: string, project?: string): void {
  // Live bindings serve import circles, at the price of a getter for every export.
  expoExport(
    ['--platform', 'web', '--output-dir', dist],
    { EXPO_UNSTABLE_LIVE_BINDINGS: '0' },
    project
  );
}
