import { defineWords } from '@/lib/words/define';

export const familyWords = defineWords('family', {
  ko: {
    intro: '설치도 가입도 없이 큰 글씨 페이지로 열리고, 휴대폰 달력에도 일정이 저절로 들어가요.',
    preview: '링크에 담기는 내용',
    previewNow: '지금 링크에 담긴 내용',
    never: '‘가족도’로 적은 일정만 담겨요. 훈련, 위치, 메모, 생일과 기념일, 계정은 담기지 않아요.',
    create: '링크 만들기',
    link: '{{name}}의 가족 링크',
    anyone: '링크를 가진 사람은 누구나 볼 수 있어요.',
    message: '{{name}}의 남은 날과 일정을 여기서 함께 봐요.\n{{url}}',
    addEvents: '고른 대로 링크에 담기',
    'ownerOnly.open': '가족 링크가 열려 있어요. 주소는 관리자인 {{name}} 님에게 받을 수 있어요.',
    'ownerOnly.none': '가족 링크는 관리자인 {{name}} 님이 만들 수 있어요.',
  },
  en: {
    intro:
      'It opens as a page in large type, with no install or account, and puts the dates in their own calendar.',
    preview: 'What the link will show',
    previewNow: 'What the link shows',
    never:
      'It holds only “Family too” events, and never training, a location, memo, birthday, anniversary or account.',
    create: 'Create the link',
    link: 'Family link for {{name}}',
    anyone: 'Anyone who has the link can open it.',
    message: 'Count down with us for {{name}}:\n{{url}}',
    addEvents: 'Share what I picked',
    'ownerOnly.open': 'The family link is open. {{name}}, the owner, has its address.',
    'ownerOnly.none': '{{name}}, the owner, can make a family link.',
  },
});
