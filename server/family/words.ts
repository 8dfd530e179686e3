import { defineWords } from '../../src/lib/words/define';

export const pageWords = defineWords('familyPage', {
  ko: {
    name: '마중 가족 링크',
    calendarName: '{{name}} · 마중',
    otherLanguage: 'English',
    until: '{{name}} {{event}}까지',
    done: '{{name}}, {{done}}',
    progress: '복무율',
    served: '지난 날',
    remaining: '남은 날',
    coming: '다가오는 날',
    more: '그 뒤의 {{count}}개는 달력과 앱에서 볼 수 있어요.',
    keep: '계속 받아 보기',
    subscribe: '내 달력에 넣기',
    openApp: '마중 앱에서 보기',
    openWeb: '설치 없이 브라우저에서 쓰기',
    address: '달력이 열리지 않나요?',
    'address.text': '구글 캘린더 웹의 ‘다른 캘린더 › URL로 추가’에 이 주소를 붙여 넣으세요.',
    updated: '마지막으로 고친 날: {{day}}',
    ended: '닫힌 링크예요',
    'ended.text':
      '링크를 만든 사람이 닫았거나 주소가 잘못됐어요. 보내 준 분께 새 링크를 부탁해 보세요.',
  },
  en: {
    name: 'Majung family link',
    calendarName: '{{name}} · Majung',
    otherLanguage: '한국어',
    until: 'Until {{name}}’s {{event}}',
    done: '{{name}}: {{done}}',
    progress: 'Served',
    served: 'Days gone',
    remaining: 'Days left',
    coming: 'Coming up',
    more: 'The calendar and the app have {{count}} more.',
    keep: 'Keep up to date',
    subscribe: 'Add to my calendar',
    openApp: 'Follow in the app',
    openWeb: 'Follow in this browser',
    address: 'Calendar did not open?',
    'address.text':
      'In Google Calendar on the web, paste this address under Other calendars › From URL.',
    updated: 'Last changed: {{day}}',
    ended: 'This link has ended',
    'ended.text':
      'Its owner has closed it, or the address is mistyped. Ask whoever sent it for a new one.',
  },
});
