/** `npm run check:prebuild`: generates both native projects in a temporary folder and checks them. */
import { execFileSync } from 'node:child_process';
import { copyFileSync, mkdtempSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { EXPO_CLI, EXPO_ENV } from './expo';
import { checkAndroid } from './prebuild/android';
import { checkIos } from './prebuild/ios';

// Not the default, which shows that the setting reaches every file.
const APP_ID = 'com.example.countdown';
const HOST = 'majung.example';

async function check(project: string): Promise<void> {
  // Prebuild may rewrite these, so it gets copies.
  for (const file of ['package.json', 'app.config.ts', 'tsconfig.json']) {
    copyFileSync(file, path.join(project, file));
  }
  for (const folder of ['node_modules', 'assets', 'plugins', 'src']) {
    symlinkSync(path.resolve(folder), path.join(project, folder), 'junction');
  }
  execFileSync(process.execPath, [EXPO_CLI, 'prebuild', '--no-install'], {
    cwd: project,
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { ...process.env, ...EXPO_ENV, APP_ID, EXPO_PUBLIC_API_URL: `https://${HOST}` },
  });
  checkIos(path.join(project, 'ios'), APP_ID, HOST);
  await checkAndroid(path.join(project, 'android/app/src/main'), APP_ID, HOST);
  console.log(
    'Both native projects have their widgets, permissions, texts, links and backup rules.'
  );
}

const project = mkdtempSync(path.join(tmpdir(), 'majung-prebuild-'));
void check(project).finally(() => rmSync(project, { recursive: true }));
