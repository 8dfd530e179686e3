import { expect, test } from 'vitest';

import { findSensitive } from './sensitive';

test.each([
  ['010-1234-5678로 연락 주세요', 'phone', '010-1234-5678'],
  ['제 번호 ０１０１２３４５６７８', 'phone', '01012345678'],
  ['Call +82 10 1234 5678', 'phone', '+82 10 1234 5678'],
  ['행정반 031)123-4567', 'phone', '031)123-4567'],
  ['26-76012345 김민준', 'serviceNumber', '26-76012345'],
  ['군번이 2676012345래요', 'serviceNumber', '2676012345'],
  ['1월 18일부터 22일까지 혹한기래요', 'exercise', '1월 18일부터 22일까지 혹한기'],
  ['유격이 5/12~5/16이에요', 'exercise', '유격이 5/12'],
  ['다음 주에 훈련 나간대요', 'exercise', '다음 주에 훈련'],
  ['KCTC는 20일부터', 'exercise', 'KCTC는 20일부터'],
  ['His exercise starts on March 9', 'exercise', 'exercise starts on March 9'],
  ['3사단으로 갔어요', 'unit', '3사단'],
])('%s holds a %s', (text, kind, found) => {
  expect(findSensitive(text)).toEqual([{ kind, found: [found] }]);
});

test.each([
  '3월 9일에 훈련소 들어가요',
  '훈련병 수료식이 4월 15일이에요',
  '혹한기 끝났대요. 1월 22일에 휴가 나와요',
  '행군을 2.5시간 했대요',
  '2027-09-08 전역, 적금은 20190000원',
  '2026.03.09 - 2027.09.08',
])('%s holds nothing', (text) => {
  expect(findSensitive(text)).toEqual([]);
});
