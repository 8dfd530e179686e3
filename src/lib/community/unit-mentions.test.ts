import { expect, test } from 'vitest';

import { unitMentions } from './unit-mentions';

test.each([
  ['3사단 22연대로 갔어요. 3사단은 어때요?', ['3사단', '22연대']],
  ['제22보병사단 신병', ['제22보병사단']],
  ['１７전투비행단', ['17전투비행단']],
  ['제1234부대 앞', ['제1234부대']],
  ['백골부대 곰신 계세요?', ['백골부대']],
  ['철원에 있는 부대래요', ['철원에 있는 부대']],
  ['자대가 강원도 화천이에요', ['자대가 강원도 화천']],
  ['사서함 105-12호', ['사서함 105-12호']],
  ['여기예요 38.1234, 127.3456', ['38.1234, 127.3456']],
  ['He is in the 2nd Infantry Division', ['2nd Infantry Division']],
  ['He is stationed near Paju', ['stationed near Paju']],
])('points out a unit in %s', (text, found) => {
  expect(unitMentions(text)).toEqual(found);
});

test.each([
  '의정부에서 부대찌개 먹었어요',
  '전역까지 100일, 상병 2호봉, 4박 5일 휴가',
  '춘천 닭갈비 추천해 주세요',
  '부대 앞에서 30분 기다렸어요',
  '2 중대한 소식이 있어요',
  '2027.09.08 55.62%',
  'Our 2nd anniversary is on the 3rd',
  '',
])('finds none in %j', (text) => {
  expect(unitMentions(text)).toEqual([]);
});
