import { expect, test } from 'vitest';

import { aSoldier } from '../../../test/helpers/soldiers';
import { isSurelyHim, likeliest, pairSoldiers } from './same-soldier';

const minjun = aSoldier({ id: 'm', nickname: '민준' });
const twin = aSoldier({ id: 't', nickname: '서준' });
const younger = aSoldier({ id: 'y', nickname: '막내', enlistmentDate: '2026-01-05' });

test('he is known by his entry date, whatever he is called', () => {
  const darling = aSoldier({ id: 'd', nickname: '자기' });
  expect(likeliest(darling, [younger, minjun])).toBe(minjun);
  expect(isSurelyHim(darling, minjun)).toBe(true);
  expect(likeliest(darling, [younger])).toBeUndefined();
});

test('of two who enlisted together, the name decides or nobody is guessed', () => {
  expect(likeliest(aSoldier({ id: 'k', nickname: '김 민준' }), [twin, minjun])).toBe(minjun);
  expect(likeliest(aSoldier({ id: 'k', nickname: '아들' }), [twin, minjun])).toBeUndefined();
  const typed = { ...minjun, id: 'typed' };
  expect(pairSoldiers([twin, minjun], [typed])).toEqual([{ theirs: minjun, ours: typed }]);
});

test('a name with another entry date is a guess, and the same id is not', () => {
  const mistyped = { ...minjun, id: 'typed', enlistmentDate: '2024-03-05' };
  expect([likeliest(mistyped, [minjun]), isSurelyHim(mistyped, minjun)]).toEqual([minjun, false]);
  expect(likeliest({ ...younger, id: 'm' }, [younger, minjun])).toBe(minjun);
});

test('someone typed in only to get started is asked about, and not assumed to be him', () => {
  expect(pairSoldiers([minjun], [younger])).toEqual([{ theirs: minjun, ours: younger }]);
  expect(isSurelyHim(minjun, younger)).toBe(false);
});
