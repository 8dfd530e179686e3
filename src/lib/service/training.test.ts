import { expect, it } from 'vitest';

import { payStepOn, planService, trainingEnd } from '.';
import { stickerKey } from './salute';

const terms = (category, enlistmentDate, more = {}) => ({
  category,
  enlistmentDate,
  ruleSet: 'current',
  ...more,
});

it.each([
  [terms('army', '2026-03-09'), '2026-04-14'],
  [terms('army', '2026-03-10'), '2026-04-15'],
  [terms('katusa', '2026-03-09'), '2026-04-14'],
  [terms('navy', '2026-03-09'), '2026-04-10'],
  [terms('air_force', '2026-03-03'), '2026-04-03'],
  [terms('marines', '2026-03-09'), '2026-04-16'],
  [terms('military_police', '2026-03-09', { branch: 'navy' }), '2026-04-10'],
  [terms('social', '2026-03-12'), '2026-04-02'],
  [terms('army', '2026-03-09', { graduationOverride: '2026-04-21' }), '2026-04-21'],
  [terms('army', '2026-03-09', { dischargeOverride: '2026-03-20' }), undefined],
  [terms('marines', '2023-03-06'), undefined],
  [terms('rotc', '2026-03-01'), undefined],
  [terms('researcher', '2026-03-09'), undefined],
])('%j graduates on %s', (service, day) => {
  expect(trainingEnd(service)).toBe(day);
});

it('gives a social service worker who works first the three weeks before his graduation', () => {
  const { training } = planService(
    terms('social', '2026-03-09', { graduationOverride: '2026-09-17' })
  );
  expect(training).toEqual({ start: '2026-08-27', end: '2026-09-17', adjusted: true });
});

it('keeps an officer’s pay steps yearly when counting from enlistment', () => {
  const plan = planService(terms('graduate_officer', '2026-03-09', { countFromEnlistment: true }));
  expect(payStepOn(plan, '2027-01-08')).toMatchObject({ step: 1, next: '2027-03-09' });
});

it('salutes with 필승 outside the army', () => {
  const salute = (category) => stickerKey('salute', terms(category, '2026-03-09'));
  expect(['navy', 'air_force', 'marines'].map(salute)).toEqual(Array(3).fill('victory'));
  expect(['army', 'katusa', 'social'].map(salute)).toEqual(Array(3).fill('salute'));
});
