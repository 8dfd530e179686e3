import { defineWords } from '@/lib/words/define';

export const privacyWords = defineWords('privacy', {
  ko: {
    title: '개인정보 처리방침',
    lead: '계정 없이 쓰는 동안 적은 기록은 이 기기에만 있어요. 광고도, 이용 추적도 없어요.',
    device: '기기에만 두는 것',
    'device.text':
      '복무 정보, 일정, 휴가, 통화 노트와 녹음, 꾸미기 사진, 설정은 기기에 저장돼요. 휴대폰 자체 백업을 켜 두었다면 그 백업에도 들어가요.\n생리 노트와 지도 위치는 기기 밖으로 나가지 않는 열쇠로 암호화해요. 백업 파일에는 암호를 걸었을 때만 담겨요.',
    account: '로그인하면 받는 것과 그 목적',
    'account.text':
      '로그인을 위해 이메일 주소를, 서비스를 제공하기 위해 별명, 언어, 글과 댓글, 올린 사진, 응원, 짝꿍 연결, 포인트와 교환 내역, 올린 게임 점수, 신고와 차단, 알림용 기기 토큰을 서버에 저장해요. 사진의 촬영 위치 같은 부가 정보는 지우고 저장해요.',
    shown: '다른 사람에게 보이는 것',
    'shown.text':
      '별명, 글, 댓글, 올린 사진과 점수는 누구나 볼 수 있어요. 응원은 연결한 상대에게만 가요. 가족 링크를 만들면, 미리 보여 드린 내용을 링크를 가진 사람이 볼 수 있어요. 위치, 메모, 노트는 담기지 않아요.',
    others: '맡기는 일',
    'others.text':
      '로그인 코드와 교환권은 운영자의 메일 서버로 보내요. 날씨를 볼 때는 약 10km 단위로 뭉뚱그린 좌표만, 누구의 것인지 알리지 않고 날씨 서버에 물어요. 접속 주소는 과도한 요청을 막는 데만 쓰고 해시값으로 잠시 보관해요. 개인정보를 팔지 않고, 법령이 요구할 때 말고는 남에게 주지 않아요.',
    erase: '보관 기간과 삭제',
    'erase.text':
      '계정이 있는 동안 보관해요. 더보기 › 계정에서 계정을 삭제하면 이메일 주소, 응원, 포인트, 점수, 가족 링크가 바로 지워져요. 글과 댓글은 이름 없이 남기거나 함께 지울 수 있어요. 앱이 없어도 웹의 계정 화면에서 삭제할 수 있어요.',
    rights: '이용자의 권리',
    'rights.text':
      '내 정보의 열람, 정정, 삭제, 처리 정지를 아래 운영자에게 요청할 수 있어요. 운영자가 개인정보 보호책임자를 맡아요. 만 14세 미만은 계정을 만들 수 없어요.',
  },
  en: {
    title: 'Privacy policy',
    lead: 'What you write without an account stays on this device. There are no ads and no tracking.',
    device: 'What stays on the device',
    'device.text':
      'Service details, events, leave, call notes and recordings, your photos and settings are stored on the device, and in the phone’s own backup if that is on.\nThe period note and map pins are encrypted with a key that never leaves the device. A backup file holds them only when it has a passphrase.',
    account: 'What an account stores, and why',
    'account.text':
      'The server keeps your email address to sign you in. To run the service it keeps your display name, language, posts, comments, uploaded photos, cheers, partner link, points, redemptions, posted scores, reports, blocks and a device token for notifications. Photos are stored without their location or other metadata.',
    shown: 'What others see',
    'shown.text':
      'Anyone can see your display name, posts, comments, their photos and posted scores. A cheer goes only to your linked partner. Whoever has your family link sees what the preview showed you, and never a location, memo or note.',
    others: 'Who else is involved',
    'others.text':
      'Sign-in codes and vouchers go through the operator’s mail server. For the weather, a weather server is asked about points rounded to about 10 km, and is not told whose they are. Your network address serves only to limit floods of requests, and is kept briefly as a hash. Personal data is never sold, and is handed over only where the law requires it.',
    erase: 'How long, and how to delete',
    'erase.text':
      'Data is kept while the account exists. Deleting the account under More › Account erases your email address, cheers, points, scores and family link at once. Posts and comments stay without a name, or go too if you choose. The account screen on the web does the same without the app.',
    rights: 'Your rights',
    'rights.text':
      'You may ask the operator below, who is responsible for personal data, to show, correct, erase or stop using yours. Children under 14 may not create an account.',
  },
});
