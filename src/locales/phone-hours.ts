import { defineWords } from '@/lib/words/define';

export const phoneHoursWords = defineWords('phoneHours', {
  ko: {
    title: '휴대폰 시간',
    intro: '부대와 다르면 한국 시간으로 고쳐 주세요. 휴대폰을 못 쓰는 날은 비워 두면 돼요.',
    workday: '평일',
    dayOff: '주말·공휴일',
    from: '{{days}} 받는 시간',
    to: '{{days}} 내는 시간',
    recruits: '훈련병은 수료할 때까지 주말과 공휴일에 훈련소가 정한 때에 1시간쯤 써요.',
    reset: '보통 시간으로 되돌리기',
    notATime: '18:00이나 오후 6시처럼 써 주세요.',
    endsFirst: '받는 시간보다 뒤여야 해요.',
  },
  en: {
    title: 'Phone hours',
    intro: 'Enter the unit’s hours, in Korean time. Leave both empty for days with no phone.',
    workday: 'Weekdays',
    dayOff: 'Days off',
    from: '{{days}} from',
    to: '{{days}} until',
    recruits:
      'Days off are weekends and holidays. Until he graduates, a recruit has about an hour on those days, when the camp chooses.',
    reset: 'Use the usual hours',
    notATime: 'Write it like 18:00 or 6 pm.',
    endsFirst: 'This must be after the start.',
  },
});
