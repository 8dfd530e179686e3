import { expect, it } from 'vitest';

import { plusDays } from '../dates/day';
import { LANGUAGES, VERSIONS } from '../words/define';
import { quoteOn } from '.';
import { AFTER, BEFORE } from './lines';
import { BY_SITUATION, LAST_WEEKS } from './stage-lines';

const span = { enlistmentDate: '2024-03-04', dischargeDate: '2025-09-03' };

it.each(VERSIONS)('gives the %s sixty days without a repeat, in each language', (version) => {
  for (const language of LANGUAGES) {
    const lines = Array.from({ length: 60 }, (_, days) =>
      quoteOn(span, plusDays('2024-05-01', days), version, language)
    );
    expect(new Set(lines).size).toBe(60);
    expect(lines.every((line) => /[가-힣]/.test(line) === (language === 'ko'))).toBe(true);
  }
});

it('speaks of waiting only during the service', () => {
  expect(BEFORE.flat()).toContain(quoteOn(span, '2024-03-03', 'partner', 'ko'));
  expect(AFTER.flat()).toContain(quoteOn(span, '2025-09-03', 'parent', 'en'));
});

it('has lines of their own for basic training, an exercise, a meeting and the last weeks', () => {
  for (const [situation, lines] of Object.entries(BY_SITUATION))
    expect(lines.flat()).toContain(quoteOn(span, '2024-03-20', 'partner', 'ko', situation));
  expect(LAST_WEEKS.flat()).toContain(quoteOn(span, '2025-08-20', 'soldier', 'ko'));
});
