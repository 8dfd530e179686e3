import { defineWords } from '@/lib/words/define';

export const notesHubWords = defineWords('notesHub', {
  ko: {
    kinds: '노트 종류',
    schedule: '달력',
    calls: '통화',
    cycle: '생리',
    'about.schedule': '휴가와 면회를 한눈에',
    'about.calls': '목소리를 들은 날',
    'about.cycle': '나만 보는 기록',
  },
  en: {
    kinds: 'Kinds of note',
    schedule: 'Schedule',
    calls: 'Calls',
    cycle: 'Period',
    'about.schedule': 'Leave and visits by month',
    'about.calls': 'The days you talked',
    'about.cycle': 'For your eyes only',
  },
});
