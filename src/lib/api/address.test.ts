import { expect, test } from 'vitest';

import { apiAddress } from './address';

test.each([
  [' HTTPS://Majung.example/ ', false, 'https://majung.example'],
  ['http://majung.example:3000', true, 'http://majung.example:3000'],
  ['http://majung.example', false, null],
  ['https://name@majung.example', false, null],
  ['majung.example', true, null],
  [undefined, true, null],
])('the setting %j, with http allowed: %s, gives the address %j', (setting, http, address) => {
  expect(apiAddress(setting, http)).toBe(address);
});
