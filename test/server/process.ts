/** Runs the production entry point as a process of its own, on loopback. */
import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';

import { scripts } from '../../package.json';

export function testEnvironment(databaseUrl: string, smtpUrl: string) {
  return {
    DATABASE_URL: databaseUrl,
    SMTP_URL: smtpUrl,
    MAIL_FROM: 'Majung <no-reply@majung.example>',
    AUTH_SECRET: 'a secret that only the tests ever use',
    PUBLIC_URL: 'https://majung.example',
    PORT: '0',
    APP_ID: 'app.majung',
    APPLE_TEAM_ID: 'ABCDE12345',
    ANDROID_CERT_SHA256: Array(32).fill('1F').join(':'),
  };
}

/** Runs a TypeScript file as `npm start` runs the server, with no settings but the given ones. */
export function spawnScript(script: string, environment: object, args: string[] = []) {
  const command = scripts.start.replace('server/main.ts', '"$@"');
  const child = spawn('sh', ['-c', command, 'sh', script, ...args], {
    cwd: path.join(__dirname, '../..'),
    env: { PATH: process.env.PATH, ...environment },
  });
  let errors = '';
  child.stderr.on('data', (chunk) => (errors += chunk));
  const exited = once(child, 'close').then(([status]) => ({ status, errors }));
  return { child, exited };
}

/** Resolves once the server listens, and rejects with what it printed if it exits first. */
export async function spawnServer(environment: object, script = 'server/main.ts') {
  const { child, exited } = spawnScript(script, environment);
  const lines = createInterface(child.stdout);
  const port = await new Promise((resolve, reject) => {
    lines.on('line', (line) => line.includes('"listening"') && resolve(JSON.parse(line).port));
    void exited.then(({ errors }) => reject(new Error(errors)));
  });
  lines.close();
  child.stdout.resume();
  return {
    url: `http://127.0.0.1:${port}`,
    child,
    exited,
    /** Resident memory, in megabytes. */
    async memory() {
      const { stdout } = await promisify(execFile)('ps', ['-o', 'rss=', '-p', String(child.pid)]);
      return (Number(stdout) * 1024) / 1e6;
    },
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return exited;
    },
  };
}
