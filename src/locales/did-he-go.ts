/** Apart from the rest of the leave's wording, since Home loads it. */
import { defineWords } from '@/lib/words/define';

export const didHeGoWords = defineWords('didHeGo', {
  ko: {
    question: '계획한 휴가, 나왔나요?',
    question_soldier: '계획한 휴가, 나갔나요?',
    yes: '나왔어요',
    yes_soldier: '나갔어요',
    no: '못 나왔어요',
    no_soldier: '못 나갔어요',
    counted: '쓴 휴가로 적었어요',
    givenBack: '휴가 일수를 돌려놨어요',
    move: '날짜 바꾸기',
  },
  en: {
    question: 'Did he go on this leave?',
    question_soldier: 'Did you go on this leave?',
    yes: 'He went',
    yes_soldier: 'I went',
    no: 'He didn’t',
    no_soldier: 'I didn’t',
    counted: 'Counted as used',
    givenBack: 'Its days are back in the balance',
    move: 'Move it',
  },
});
