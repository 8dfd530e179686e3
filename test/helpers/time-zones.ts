/** Runs a group of tests where days go wrong: far east and west, odd offsets, no midnight, a lost day. */
import fc from 'fast-check';
import { afterAll, beforeAll, describe, vi } from 'vitest';

const ZONES = [
  'Asia/Seoul',
  'America/New_York',
  'America/Sao_Paulo',
  'Australia/Lord_Howe',
  'Pacific/Apia',
  'Pacific/Kiritimati',
];

export function inEveryZone(tests) {
  describe.each(ZONES)('in %s', (zone) => {
    beforeAll(() => void vi.stubEnv('TZ', zone));
    afterAll(() => void vi.unstubAllEnvs());
    tests(zone);
  });
}

export const anyDay = fc
  .integer({ min: Date.UTC(1990, 0, 1) / 864e5, max: Date.UTC(2035, 0, 1) / 864e5 })
  .map((days) => new Date(days * 864e5).toISOString().slice(0, 10));
