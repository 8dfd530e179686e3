/** The nginx example of docs/server.md, run by a real nginx where one is installed. */
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { chmodSync, existsSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { get } from 'node:http';
import { tmpdir } from 'node:os';

import { expect, onTestFinished, test } from 'vitest';

import { eventually } from '../../test/server/harness';

const NGINX = '/usr/sbin/nginx';
const TEMPORARY = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi'];

test.runIf(existsSync(NGINX))('fault: with the server stopped, nginx logs no address', async () => {
  const folder = mkdtempSync(`${tmpdir()}/majung-nginx-`);
  chmodSync(folder, 0o755);
  const [, example] = readFileSync('docs/server.md', 'utf8').match(/```nginx\n(.+?)```/s);
  writeFileSync(
    `${folder}/nginx.conf`,
    `daemon off; pid nginx.pid; error_log all.log; events {}
     http {
       access_log all.log;
       ${TEMPORARY.map((kind) => `${kind}_temp_path ${kind};`).join(' ')}
       server {
         listen unix:${folder}/nginx;
         ${example.replace('127.0.0.1:3000', `unix:${folder}/stopped`)}
       }
     }`
  );
  const nginx = spawn(NGINX, ['-p', folder, '-c', 'nginx.conf', '-e', 'all.log']);
  const exited = once(nginx, 'close');
  onTestFinished(async () => {
    nginx.kill();
    await exited;
    rmSync(folder, { recursive: true });
  });

  for (const path of ['/f/a-secret', '/join?code=a-secret', '/weather?lat=38.1&lng=127.3']) {
    await eventually(async () => {
      const [response] = await once(get({ socketPath: `${folder}/nginx`, path }), 'response');
      return response.resume().statusCode;
    }).toBe(502);
  }
  expect(readFileSync(`${folder}/all.log`, 'utf8')).not.toMatch(/a-secret|38\.1/);
});
