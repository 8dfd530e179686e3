import { expect, test } from 'vitest';

import { testServer } from '../../test/server/harness';
import { testEnvironment } from '../../test/server/process';
import { readSettings, settingsSchema } from '../settings';

const APPLE = '/.well-known/apple-app-site-association';
const ANDROID = '/.well-known/assetlinks.json';
const [UPLOAD_KEY, STORE_KEY] = ['1F', 'A0'].map((byte) => Array(32).fill(byte).join(':'));

const settingsWith = (own = {}) =>
  readSettings(settingsSchema, {
    ...testEnvironment('postgresql:///unused', 'smtp://127.0.0.1:1'),
    ...own,
  });

const settings = settingsWith({ APPLE_TEAM_ID: '', ANDROID_CERT_SHA256: '' });
const server = testServer({ settings });

test('with no build named, the server vouches for no app', async () => {
  for (const file of [APPLE, ANDROID]) expect((await server.guest.get(file)).status).toBe(404);
});

test('both association files name the builds of the settings', async () => {
  const builds = {
    APP_ID: 'kr.example.majung',
    APPLE_TEAM_ID: 'ABCDE12345',
    ANDROID_CERT_SHA256: `${UPLOAD_KEY.toLowerCase()}, ${STORE_KEY}`,
  };
  Object.assign(settings, settingsWith(builds));
  const [apple, android] = [await server.guest.get(APPLE), await server.guest.get(ANDROID)];

  expect(apple.headers.get('Content-Type')).toContain('application/json');
  expect(apple.body.applinks.details).toEqual([
    {
      appIDs: ['ABCDE12345.kr.example.majung'],
      components: [{ '/': '/join' }, { '/': '/follow' }, { '/': '/f/??????????????????????' }],
    },
  ]);
  expect(android.body).toEqual([
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: 'kr.example.majung',
        sha256_cert_fingerprints: [UPLOAD_KEY, STORE_KEY],
      },
    },
  ]);
});

test.each([
  ['APP_ID', 'majung'],
  ['APPLE_TEAM_ID', 'ABCDE12345.app.majung'],
  ['ANDROID_CERT_SHA256', UPLOAD_KEY.slice(0, 59)],
])('a wrong %s is named at the start', (name, value) => {
  expect(() => settingsWith({ [name]: value })).toThrow(name);
});
