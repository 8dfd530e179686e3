import { defineWords } from '@/lib/words/define';

export const dealWords = defineWords('deals', {
  ko: {
    title: '할인 혜택',
    intro: '누르면 제휴사 페이지가 열려요. 구매와 결제는 그곳에서 해요.',
    'empty.title': '지금 진행 중인 할인이 없어요',
    'empty.message': '새 할인이 시작되면 여기에 보여 드릴게요.',
    daysLeft: '{{count}}일 남음',
    lastDay: '오늘 마감',
    ended: '종료',
    until: '{{day}}까지',
    notOpened: '이 주소는 열 수 없어요.',
  },
  en: {
    title: 'Deals',
    intro: 'A deal opens on the seller’s own site, where you buy and pay.',
    'empty.title': 'No deals right now',
    'empty.message': 'New ones will appear here as they start.',
    daysLeft_one: '1 day left',
    daysLeft_other: '{{count}} days left',
    lastDay: 'Ends today',
    ended: 'Ended',
    until: 'Until {{day}}',
    notOpened: 'That address cannot be opened.',
  },
});
