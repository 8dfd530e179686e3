import { defineWords } from '@/lib/words/define';

export const accountWords = defineWords('account', {
  ko: {
    title: '계정',
    signIn: '함께 보기, 편지, 글쓰기에는 계정이 필요해요. 날짜와 노트는 계정 없이도 쓸 수 있어요.',
    howToDelete:
      '계정을 삭제하려면 먼저 그 계정으로 로그인해 주세요. 이 화면에서 바로 삭제할 수 있어요.',
    me: '내 정보',
    name: '이름',
    'name.hint': '함께 보는 사람에게, 그리고 익명이 아닌 글에 보여요.',
    staffName: '운영자로 보일 수 있는 이름은 쓸 수 없어요.',
    givenName: '자동으로 붙는 이름과 같아요. 다른 이름을 써 주세요.',
    rename: '이름 바꾸기',
    points: '포인트',
    blocked: '차단한 사람',
    'blocked.none': '차단한 사람이 없어요',
    unblock: '차단 풀기',
    terms: '이용약관',
    privacy: '개인정보 처리방침',
    signOut: '로그아웃',
    'signOut.title': '로그아웃할까요?',
    'signOut.message': '날짜와 노트는 이 기기에 그대로 남아요. 쓰다 만 글과 댓글은 지워져요.',
    signedOut: '로그아웃했어요',
    lettersLeft:
      '로그아웃했지만 이 기기의 편지를 다 지우지 못했어요. 설정에서 기기의 기록을 지워 주세요.',
    delete: '계정 삭제',
    'delete.title': '계정을 삭제할까요?',
    'delete.message':
      '이메일, 포인트와 교환권, 편지와 응원, 연결, 가족 링크, 올린 점수와 사진이 지워지고 되돌릴 수 없어요. 글과 댓글은 이름 없이 남아요.',
    'delete.posts': '내 글과 댓글도 삭제',
    'delete.wipe': '이 기기의 기록도 모두 지우기',
    'delete.wipe.detail': '복무 정보, 일정, 노트, 녹음, 사진',
    'delete.confirm': '영구 삭제',
    'delete.unsure': '로그인이 풀려 삭제됐는지 확인하지 못했어요. 다시 로그인해서 삭제해 주세요.',
    'delete.notWiped':
      '계정은 삭제했지만 이 기기의 기록을 다 지우지 못했어요. 앱을 삭제하면 지워져요.',
    deleted: '계정을 삭제했어요',
  },
  en: {
    title: 'Account',
    signIn:
      'An account is for shared dates, letters and posting. The countdown and notes work without one.',
    howToDelete:
      'To delete an account, sign in to it first. You can then delete it on this screen.',
    me: 'You',
    name: 'Name',
    'name.hint': 'It shows to the people you share with, and on posts that are not anonymous.',
    staffName: 'That name could be taken for the operator’s. Choose another.',
    givenName: 'That looks like an automatic name. Choose one of your own.',
    rename: 'Change name',
    points: 'Points',
    blocked: 'Blocked people',
    'blocked.none': 'You have not blocked anyone',
    unblock: 'Unblock',
    terms: 'Terms of use',
    privacy: 'Privacy policy',
    signOut: 'Sign out',
    'signOut.title': 'Sign out?',
    'signOut.message':
      'Your dates and notes stay on this device. Unsent posts and comments are discarded.',
    lettersLeft: 'Signed out, but some letters could not be erased. Erase this device in Settings.',
    signedOut: 'Signed out',
    delete: 'Delete account',
    'delete.title': 'Delete your account?',
    'delete.message':
      'Your email, points, vouchers, letters, cheers, partner link, family link, posted scores and photos are erased for good. Posts and comments stay without your name.',
    'delete.posts': 'Delete my posts and comments too',
    'delete.wipe': 'Erase everything on this device too',
    'delete.wipe.detail': 'Soldiers, events, notes, recordings and photos',
    'delete.confirm': 'Delete for good',
    'delete.unsure':
      'You were signed out before the deletion was confirmed. Sign in and delete again.',
    'delete.notWiped':
      'The account is deleted, but this device could not be fully erased. Removing the app erases it.',
    deleted: 'Your account is deleted',
  },
});
