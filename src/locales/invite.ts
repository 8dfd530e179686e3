import { defineWords } from '@/lib/words/define';

export const inviteWords = defineWords('invite', {
  ko: {
    create: '초대 만들기',
    another: '한 명 더 초대',
    'how.family': '초대 하나로 한 사람이 바로 들어와요. 앱이 없어도 브라우저에서 열려요.',
    'how.confirmed': '초대를 받은 사람이 참여하면, 맞는 사람인지 한 번 더 확인해요.',
    'how.toPartner': '연결된 상대의 앱에 초대가 떠요. 상대도 동의해야 함께 봐요.',
    'how.freesPlace':
      '상대의 앱에 초대가 떠요. 상대가 동의하면 가족으로 함께 보고, 커플 연결과 응원은 끝나요.',
    code: '초대 코드',
    until: '{{day}}까지 한 사람이 쓸 수 있어요.',
    sentToPartner: '상대의 앱으로 초대를 보냈어요',
    message: '마중에서 {{name, called}} 일정을 함께 봐요.\n{{url}}\n초대 코드: {{code}}',
    withdraw: '초대 취소',
    'keep.how': '아무도 초대하지 않으면 나만 봐요. 다른 기기에서 로그인하면 그대로 이어져요.',
    'keep.withLink': '가족 링크는 지금 그대로예요. 나머지는 누군가를 초대하기 전까지 나만 봐요.',
    kept: '계정에 보관해요',
  },
  en: {
    create: 'Create an invitation',
    another: 'Invite one more',
    'how.family': 'An invitation lets one person in at once. With no app, it opens in a browser.',
    'how.confirmed': 'When they use the invitation, their request still needs confirming.',
    'how.toPartner': 'The invitation appears in their app. Nothing is shared until they agree too.',
    'how.freesPlace':
      'The invitation appears in their app. Once they agree you share dates as family, and the partner link and its cheers end.',
    code: 'Invitation code',
    until: 'One person can use it, until {{day}}.',
    sentToPartner: 'The invitation is waiting in their app',
    message: 'Share {{name}}’s dates with me on Majung:\n{{url}}\nInvitation code: {{code}}',
    withdraw: 'Withdraw it',
    'keep.how':
      'Until you invite someone, only you see it. It follows you to any device where you sign in.',
    'keep.withLink':
      'The family link stays as it is. Until you invite someone, only you see the rest.',
    kept: 'His dates are kept in your account',
  },
});
