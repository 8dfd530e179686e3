import { defineWords } from '@/lib/words/define';

export const newsWords = defineWords('spaceNews', {
  ko: {
    channel: '바뀐 일정',
    open: '보기',
    someone: '나간 사람',
    person: '{{name}} 님',
    added: '{{who}}이 {{what, 을}} 추가했어요',
    changed: '{{who}}이 {{what, 을}} 바꿨어요',
    deleted: '{{who}}이 {{what, 을}} 지웠어요',
    several: '함께 보는 일정이 {{number}}개 바뀌었어요',
    event: '‘{{title}}’ 일정',
    soldier: '복무 정보',
    couple: '기념일',
    grant: '휴가 일수',
  },
  en: {
    channel: 'Changed dates',
    open: 'View',
    someone: 'A former member',
    person: '{{name}}',
    added: '{{who}} added {{what}}',
    changed: '{{who}} changed {{what}}',
    deleted: '{{who}} deleted {{what}}',
    several: '{{number}} changes to your shared dates',
    event: '“{{title}}”',
    soldier: 'the service details',
    couple: 'your dates as a couple',
    grant: 'days of leave',
  },
});
