/** Apart from the rest of the leave's wording, since Home loads it. */
import { defineWords } from '@/lib/words/define';

export const didHeGoWords = defineWords('didHeGo', {
  ko: {
    question: '계획한 휴가, 나왔나요?',
    question_soldier: '계획한 휴가, 나갔나요?',
    yes: '네',
    no: '아니요',
    counted: '쓴 휴가로 적었어요',
    givenBack: '휴가 일수를 돌려놨어요',
    move: '날짜 바꾸기',
  },
  en: {
    question: 'Did he go on leave?',
    question_soldier: 'Did you go on leave?',
    yes: 'Yes',
    no: 'No',
    counted: 'Counted as used',
    givenBack: 'Its days are back in the balance',
    move: 'Move it',
  },
});
