import { defineWords } from '@/lib/words/define';

export const partnerWords = defineWords('partner', {
  ko: {
    title: '커플 연결',
    shareDates: '일정 함께 보기',
    forFamily: '커플 연결은 연인 두 사람의 자리예요. 가족은 초대를 주고받아 일정을 함께 봐요.',
    linked: '{{name}} 님과 연결됐어요',
    cheer: '응원 보내기',
    unlink: '연결 끊기',
    'unlink.title': '{{name}} 님과 연결을 끊을까요?',
    'unlink.message':
      '서로 응원을 보낼 수 없게 돼요. 일정을 함께 보고 있었다면 연인은 거기서 나가고, ‘우리 둘’ 일정은 각자의 ‘나만’ 일정이 돼요.',
    ownCode: '내 연결 코드',
    'ownCode.hint':
      '한 사람이 상대의 코드를 입력하고, 상대가 수락하면 연결돼요. 이 코드는 {{day}}까지 쓸 수 있어요.',
    invitation: '마중에서 연결해요. 더보기 › 계정에 이 코드를 입력해 주세요: {{code}}',
    theirCode: '상대의 코드',
    'theirCode.hint': '상대에게는 내 이름 ‘{{name}}’만 보여요.',
    ask: '연결 요청',
    badLinkCode: '코드는 영문과 숫자 여섯 글자예요.',
    waiting: '요청을 보냈어요. 상대가 {{day}}까지 수락하면 연결돼요.',
    withdraw: '요청 취소',
    'incoming.hint': '코드를 알려 준 사람이 맞을 때만 수락해 주세요.',
    confirm: '수락',
    decline: '거절',
  },
  en: {
    title: 'Your partner',
    title_parent: 'Partner link',
    shareDates: 'Shared dates',
    forFamily: 'A partner link is for the couple. Family shares his dates by invitation.',
    linked: 'Linked with {{name}}',
    cheer: 'Send a cheer',
    unlink: 'Unlink',
    'unlink.title': 'Unlink from {{name}}?',
    'unlink.message':
      'Neither of you can send cheers then. If you share dates, the partner stops sharing them, and your “Us two” events become each one’s own.',
    ownCode: 'Your link code',
    'ownCode.hint':
      'One of you enters the other’s code, and the other accepts. This code works until {{day}}.',
    invitation: 'Link with me on Majung. Enter this code under More › Account: {{code}}',
    theirCode: 'Their code',
    'theirCode.hint': 'They will see only your name, {{name}}.',
    ask: 'Ask to link',
    badLinkCode: 'A code has six letters and digits.',
    waiting: 'Request sent. They can accept it until {{day}}.',
    withdraw: 'Withdraw',
    'incoming.hint': 'Accept only if you gave this person your code.',
    confirm: 'Accept',
    decline: 'Decline',
  },
});
