import { defineWords } from '@/lib/words/define';

export const onlineWords = defineWords('online', {
  ko: {
    offline: '오프라인 상태예요. 연결되면 다시 쓸 수 있어요.',
    savedCopy: '마지막으로 받은 내용({{when}})을 보여 드려요.',
    loadMore: '더 보기',
    notLoaded: '다음 내용을 불러오지 못했어요.',
    refresh: '새로 고침',
    signIn: '로그인',
    'signIn.title': '로그인이 필요해요',
    suspended:
      '이용이 정지되어 글을 쓰거나 상점을 이용할 수 없어요. 이용약관에 적힌 운영자에게 문의해 주세요.',
    imageFailed: '사진을 불러오지 못했어요',
    copy: '복사',
    copied: '복사했어요',
    notCopied: '복사하지 못했어요. 글자를 직접 선택해 복사해 주세요.',
    share: '보내기',
  },
  en: {
    offline: 'You are offline. This works again once you reconnect.',
    savedCopy: 'Showing the last saved copy ({{when}}).',
    loadMore: 'Show more',
    notLoaded: 'The rest could not be loaded.',
    refresh: 'Refresh',
    signIn: 'Sign in',
    'signIn.title': 'This needs an account',
    suspended:
      'This account is suspended and cannot post or use the shop. The terms of use say whom to contact.',
    imageFailed: 'The photo could not be loaded',
    copy: 'Copy',
    copied: 'Copied',
    notCopied: 'Could not copy. Select the text and copy it yourself.',
    share: 'Share',
  },
});
