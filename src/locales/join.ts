import { defineWords } from '@/lib/words/define';

export const joinWords = defineWords('join', {
  ko: {
    title: '받은 초대와 링크',
    paste: '받은 링크나 초대 코드',
    'paste.hint': '받은 메시지를 통째로 붙여 넣어도 돼요.',
    nothingFound:
      '링크나 초대 코드를 찾지 못했어요. 끝까지 복사했는지 확인해 주세요. 코드는 열 글자예요.',
    coupleCode:
      '초대 코드는 열 글자예요. 여섯 글자인 커플 연결 코드는 더보기 › 계정에 넣어 주세요.',
    unknownLink: '닫혔거나 없는 링크예요. 보내 준 분께 새 링크를 부탁해 보세요.',
    joinedBefore: '이미 이 초대로 참여했나요?',

    invites: '{{inviter}} 님이 {{name}}의 일정에 초대했어요',
    'as.soldier': '본인으로 참여해요. 들어가면 이곳의 관리를 맡아요.',
    'as.partner': '연인으로 참여해요. 복무 정보와 일정을 함께 고칠 수 있어요.',
    'as.family': '가족으로 참여해요. 남은 날과 가족 일정을 보고, 면회 날도 적을 수 있어요.',
    needsAccount: '이메일로 간단히 로그인한 뒤 바로 이어져요.',
    freesPlace: '참여하면 지금의 커플 연결과 응원은 끝나요.',
    join: '참여하기',
    decline: '거절하기',
    waiting: '참여 요청을 보냈어요. 관리자가 수락하면 일정이 바로 나타나요.',
    withdraw: '요청 취소',
    notAdmitted: '요청이 거절됐거나 취소됐어요. 필요하면 새 초대를 부탁해 보세요.',
    notArrived: '참여했지만 아직 일정을 받지 못했어요.',

    followPromise: '날짜가 바뀌면 여기에도, 위젯과 알림에도 그대로 반영돼요. 계정은 필요 없어요.',
    follow: '{{name}} 함께 보기',
    'already.link': '이미 함께 보고 있는 링크예요.',
    'already.space': '이미 함께 보고 있어서 링크는 필요 없어요.',
    isHim: '이 기기의 {{name, 와}} 같은 사람이에요',
    'isHim.detail': '내 일정, 통화 기록과 위젯은 그대로 두고 한 사람으로 합쳐요.',

    'match.title': '한 사람으로 합치기',
    'match.which': '이 기기에 적어 둔 사람 중 누가 {{name}}인가요?',
    'match.new': '여기에 없어요',
    'match.keeps': '통화 기록, 위젯과 지도 위치는 그대로 남아요.',
    'match.differs': '함께 보는 쪽으로 바뀌는 내용',
    'match.before': '내가 적은 것',
    'match.after': '함께 보는 것',
    'match.lookAlikes': '같은 일정 같아요',
    'match.lookAlikes.hint': '고른 일정은 함께 보는 쪽 하나만 남기고, 내 메모는 옮겨 둬요.',
    'match.mine': '내 일정: {{event}}',
    'match.former.owner':
      '내가 관리하던 함께 보기는 닫혀요. 거기 있던 사람들은 새 관리자에게 참여 요청으로 넘어가요.',
    'match.former.member': '지금까지 함께 보던 곳에서는 나가요. 그곳 사람들의 일정은 그대로예요.',
    'match.linkEnds': '새 곳에 이미 가족 링크가 있어서, 내가 만든 링크는 닫혀요.',
    'match.keepLink': '내 가족 링크를 그대로 이어 쓰기',
    'match.keepLink.detail': '주소는 그대로이고 아래 내용이 담겨요. 끄면 링크가 닫혀요.',
    'match.submit': '함께 보기 시작',
    'match.none': '합칠 일정이 없어요',

    'returning.title': '내 일정 가져오기',
    'returning.signIn': '로그인하면 계정에 보관한 일정을 가져와요.',
    'returning.none': '이 계정에 보관한 일정이 없어요',
    'returning.none.detail':
      '쓰던 기기의 더보기 › 함께 보기에서 ‘내 계정에 보관’을 켜거나, 백업 파일로 복원해 주세요.',
    'returning.other': '다른 계정으로 로그인',
    'returning.start': '처음 화면으로',
  },
  en: {
    title: 'Invitations and links',
    paste: 'The link or code you were sent',
    'paste.hint': 'You can paste the whole message.',
    nothingFound:
      'There is no link or invitation code in this. Check that you copied all of it. A code has ten characters.',
    coupleCode:
      'An invitation code has ten characters. A partner’s six-character code goes under More › Account.',
    unknownLink: 'This link has ended or never existed. Ask whoever sent it for a new one.',
    joinedBefore: 'Did you join with it already?',

    invites: '{{inviter}} invites you to share {{name}}’s dates',
    'as.soldier': 'You join as the soldier, and then manage these dates.',
    'as.partner': 'You join as his partner, and can edit his service and events.',
    'as.family':
      'You join as family. You see his countdown and the family’s dates, and can add visits.',
    needsAccount: 'You sign in by email first, and then it goes straight on.',
    freesPlace: 'Joining ends your partner link and its cheers.',
    join: 'Join',
    decline: 'Decline',
    waiting: 'Your request is sent. The dates appear as soon as the owner accepts.',
    withdraw: 'Withdraw',
    notAdmitted: 'The request was declined or withdrawn. Ask for a new invitation if you need one.',
    notArrived: 'You have joined, but the dates have not arrived yet.',

    followPromise:
      'When a date changes, it changes here, in your widgets and in your reminders. You need no account.',
    follow: 'Follow {{name}}',
    'already.link': 'You already follow this link.',
    'already.space': 'You already share his dates, so you do not need the link.',
    isHim: 'He is {{name}} on this device',
    'isHim.detail': 'One soldier remains, with your own events, calls and widgets.',

    'match.title': 'Is he here already?',
    'match.which': 'Which of your soldiers is {{name}}?',
    'match.new': 'None of them',
    'match.keeps': 'Your calls, widgets and map pins stay with him.',
    'match.differs': 'What changes to the shared version',
    'match.before': 'Yours',
    'match.after': 'Shared',
    'match.lookAlikes': 'These look like the same event',
    'match.lookAlikes.hint': 'Of each one ticked, the shared event remains and takes your memo.',
    'match.mine': 'Yours: {{event}}',
    'match.former.owner':
      'The dates that you shared so far close. Their members become requests to the new owner.',
    'match.former.member': 'You stop sharing his dates with the people so far. They keep theirs.',
    'match.linkEnds': 'These dates have a family link already, so yours ends.',
    'match.keepLink': 'Carry my family link over',
    'match.keepLink.detail': 'It keeps its address and shows what is below. Otherwise it ends.',
    'match.submit': 'Start sharing',
    'match.none': 'Nothing is waiting to be matched',

    'returning.title': 'Bring back my dates',
    'returning.signIn': 'Sign in to fetch the dates that your account holds.',
    'returning.none': 'This account holds no dates',
    'returning.none.detail':
      'On your old device choose More › Shared dates › Keep in my account, or restore a backup file.',
    'returning.other': 'Use another account',
    'returning.start': 'Back to the start',
  },
});
