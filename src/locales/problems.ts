/** What a field says when one of the shared rules refuses its text. */
import { defineWords } from '@/lib/words/define';

export const problemWords = defineWords('problems', {
  ko: {
    invalid: '입력한 내용을 확인해 주세요.',
    required: '꼭 입력해 주세요.',
    tooLong: '{{limit}}자까지 쓸 수 있어요.',
    badCharacter: '저장할 수 없는 문자가 들어 있어요. 붙여 넣은 부분을 다시 써 주세요.',
    notANumber: '소수점 없이 숫자로 입력해 주세요.',
    negative: '음수는 쓸 수 없어요. 빼기 기호를 지워 주세요.',
    tooSmall: '{{limit}} 이상이어야 해요.',
    tooLarge: '{{limit}} 이하여야 해요.',
    'day.empty': '날짜를 입력해 주세요.',
    'day.notADate': '날짜로 읽을 수 없어요. 2024.03.04처럼 써 주세요.',
    'day.incomplete': '연, 월, 일을 모두 써 주세요. 예: 2024.03.04',
    'day.ambiguous':
      '어느 쪽이 월이고 일인지 알 수 없어요. 2024.03.04처럼 연도 네 자리부터 써 주세요.',
    'day.noSuchYear': '연도는 1900년부터 2099년까지 쓸 수 있어요.',
    'day.noSuchMonth': '월은 1부터 12까지예요.',
    'day.noSuchDay': '그 달에는 없는 날짜예요.',
    'day.wrongWeekday': '날짜와 요일이 서로 맞지 않아요.',
  },
  en: {
    invalid: 'Please check this entry.',
    required: 'Please fill this in.',
    tooLong: 'Use at most {{limit}} characters.',
    badCharacter: 'This holds a character that cannot be saved. Retype the part you pasted.',
    notANumber: 'Enter a whole number.',
    negative: 'This cannot be negative. Remove the minus sign.',
    tooSmall: 'Enter {{limit}} or more.',
    tooLarge: 'Enter {{limit}} or less.',
    'day.empty': 'Enter a date.',
    'day.notADate': 'This does not read as a date. Write it like 2024.03.04.',
    'day.incomplete': 'Give the year, month and day, like 2024.03.04.',
    'day.ambiguous':
      'Month and day could be either way round. Start with the full year, like 2024.03.04.',
    'day.noSuchYear': 'The year must be from 1900 to 2099.',
    'day.noSuchMonth': 'The month must be from 1 to 12.',
    'day.noSuchDay': 'That month has no such day.',
    'day.wrongWeekday': 'The date does not fall on that weekday.',
  },
});
