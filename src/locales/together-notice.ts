import { defineWords } from '@/lib/words/define';

/** What the first screens say of sharing. The rest of its wording loads later. */
export const noticeWords = defineWords('together-notice', {
  ko: {
    haveAccount: '계정이 있어요',
    open: '보기',
    questions: '확인이 필요한 수정이 {{count}}개 있어요.',
    arrived: '함께 볼 {{name}}의 일정이 도착했어요.',
    request: '{{name}} 님이 함께 보기를 요청했어요.',
    offer: '{{name}} 님이 일정을 함께 보자고 초대했어요.',
    parted: '이제 함께 보지 않아요. 이 기기에 내 사본만 남았어요.',
    linkEnded: '가족 링크가 닫혀서 날짜를 새로 받지 않아요.',
    news: '{{name}} 님이 일정을 바꿨어요.',
    moreNews: '바뀐 일정이 {{count}}개 있어요.',
    offline: '오프라인이라 고친 복무 정보를 아직 못 보냈어요.',
    unreachable: '서버에 닿지 않아 고친 복무 정보를 아직 못 보냈어요.',
    signedOut: '로그아웃 상태라 수정 {{count}}개를 아직 못 보냈어요.',
  },
  en: {
    haveAccount: 'I have an account',
    open: 'View',
    questions_one: 'One of your edits needs a look.',
    questions_other: '{{count}} of your edits need a look.',
    arrived: 'The shared dates for {{name}} have arrived.',
    request: '{{name}} asks to join.',
    offer: '{{name}} invites you to share dates.',
    parted: 'These dates are no longer shared with you. This is your own copy.',
    linkEnded: 'The family link has ended, so these dates no longer update.',
    news: '{{name}} changed the dates.',
    moreNews_one: 'One thing has changed.',
    moreNews_other: '{{count}} things have changed.',
    offline: 'You are offline, so your edit to his profile has not been sent.',
    unreachable: 'The server is out of reach, so your edit to his profile has not been sent.',
    signedOut_one: 'You are signed out, so one edit has not been sent.',
    signedOut_other: 'You are signed out, so {{count}} edits have not been sent.',
  },
});
