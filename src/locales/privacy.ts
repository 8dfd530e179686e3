import { defineWords } from '@/lib/words/define';

export const privacyWords = defineWords('privacy', {
  ko: {
    title: '개인정보 처리방침',
    lead: '계정 없이 쓰는 동안 적은 기록은 이 기기에만 있어요. 광고도, 이용 추적도 없어요.',
    device: '기기에 두는 것',
    'device.text':
      '복무 정보와 일정, 휴가는 함께 보기를 시작하기 전까지 기기에만 있어요. 통화 노트와 녹음, 생리 노트, 꾸미기 사진은 서버로 보내지 않아요. 휴대폰 자체 백업을 켜 두었다면 기기의 기록은 그 백업에도 들어가요. 설정에서 기기의 기록을 모두 지울 수 있어요.\n생리 노트와 지도 위치는 암호화해서 저장해요. 열쇠는 휴대폰끼리 직접 옮길 때와 종단간 암호화된 휴대폰 백업으로만 옮겨지고, 서버로는 가지 않아요. 마중의 백업 파일에는 암호를 걸었을 때만 이 둘이 담겨요.',
    account: '계정을 만들면',
    'account.text':
      '로그인과 교환권 발송을 위해 이메일 주소를 저장해요. 이메일 주소는 다른 이용자에게 보이지 않아요. 서비스를 제공하기 위해 이름, 언어, 가입하고 약관에 동의한 시각, 로그인 상태와 알림용 임의 토큰, 커플 연결, 포인트와 교환 내역, 교환권, 차단과 이용 정지를 저장해요.\n연결을 요청하면 상대에게 내 이름이 보여요. 운영자는 교환 내역을 봐요.',
    sharing: '함께 보기를 시작하면',
    'sharing.text':
      '함께 보기는 초대, 참여, 가족 링크나 ‘내 계정에 보관’으로 시작해요. 그때부터 기기끼리 맞추기 위해 복무자의 이름과 애칭, 복무 정보, 생일과 기념일, 휴대폰 시간, 체크리스트, 일정과 메모, 휴가 일수, 적금 설정, 내가 쓰는 버전을 서버에 저장해요. ‘나만’ 일정도 내 다른 기기를 위해 저장해요. 누가 어떤 역할로 들어오고 나갔는지와 초대, 수정 내역도 저장해요.\n함께 보는 사람은 내 이름과 역할, 복무자의 이름과 복무 정보, 생일, 휴대폰 시간, 체크리스트, ‘가족도’ 일정과 그 수정 내역을 봐요. ‘우리 둘’ 일정과 기념일, 연인의 생일, 휴가 일수는 커플만 봐요. ‘나만’ 일정과 메모, 적금, 애칭은 나만 봐요. 초대 코드를 가진 사람에게는 내 이름과 복무자의 이름이 보여요.\n가족 링크는 링크를 가진 누구나, 그리고 그 사람이 구독에 쓰는 캘린더 서비스가 읽을 수 있어요. 복무자의 이름과 복무 정보, ‘가족도’ 일정만 담기고 훈련, 위치, 메모, 노트는 담기지 않아요.',
    letters: '편지와 응원',
    'letters.text':
      '편지와 응원을 전하기 위해 그 글과 사진, 쓴 사람과 받는 사람, 보낸 시각, 봉인한 날짜, 읽었는지를 저장해요. 앱에서는 두 사람만 읽을 수 있고, 운영자 화면에는 받은 사람이 신고한 것만 보여요. 알림에 응원의 글은 보이지만 편지 내용은 담기지 않아요.\n편지와 응원, 함께 보는 기록은 종단간 암호화가 아니어서 데이터베이스나 그 백업을 직접 다루는 사람은 읽을 수 있어요. 주고받은 편지와 응원은 로그아웃할 때까지 기기에도 남고, iPhone 백업에 들어갈 수 있어요.',
    community: '커뮤니티와 게임',
    'community.text':
      '글과 댓글, 올린 사진, 공감, 스크랩, 댓글 알림, 신고, 올린 최고 점수를 저장해요. 사진은 촬영 위치 같은 부가 정보를 지우고 저장해요. 검색어와 점수를 확인하는 데 쓰는 게임 기록은 서버로 가지만 저장하지 않아요.\n글과 댓글, 사진, 점수는 내 이름과 함께 누구나 볼 수 있어요. 익명으로 쓰면 계정과 함께 저장은 하지만, 다른 이용자는 누가 썼는지 알 수 없어요. 직접 고른 배지와 게시판(입대 동기라면 군종과 입대한 달)은 익명이어도 공개돼요.\n운영자는 신고되거나 숨긴 글과 그 글을 쓴 계정, 신고한 사람을 봐요. 신고된 내용은 고치거나 삭제해도 사본이 운영자에게 남아요.',
    others: '그 밖에 기기를 떠나는 것',
    'others.text':
      '로그인 코드와 교환권은 운영자의 메일 서버를 거쳐요. 날씨를 볼 때는 약 10km 단위로 뭉뚱그린 좌표만, 계정 정보 없이 마중 서버를 거쳐 날씨 서버로 보내요. 지도를 Apple, Google이나 운영자가 정한 지도 서버가 그릴 때는 그곳이 접속 주소와 보고 있는 지역을 알 수 있어요. 할인 페이지와 메신저는 그 서비스의 방침을 따라요.\n마중 서버는 접속 주소를 로그인을 보호하고 과도한 요청을 막는 데만 써요. 개인정보를 팔지 않고, 법령이 요구할 때 말고는 그 밖의 누구에게도 주지 않아요.',
    kept: '보관 기간',
    'kept.text':
      '계정이 있는 동안 보관하되, 더 일찍 지우는 것도 있어요. 초대는 7일, 수정 내역은 30일, 참여 요청은 60일 뒤에 지우고, 가족 링크는 닫는 즉시 열리지 않아요. 요청 횟수를 세는 데 쓴 이메일과 접속 주소의 해시값은 하루쯤 뒤에 지워요.\n편지는 열리기 전에 회수하거나 두 사람이 모두 삭제하면 서버에서 지워져요. 신고된 편지와 응원, 삭제한 글의 사본은 검토를 마치고 30일 뒤에 지워요.\n함께 보기에서 나가면 나만 보던 기록은 서버에서 지워져요. 내보내지거나 연결이 끊겨 나가게 된 때에는, 내 기기가 사본을 받아 간 뒤에 지워요. 복무 정보와 ‘가족도’ 일정은 내 이름과 내가 쓴 제목 없이 남은 사람들에게, ‘우리 둘’ 기록은 상대에게 남아요. 마지막 사람이 나가면 모두 지워요.',
    erase: '계정을 삭제하면',
    'erase.text':
      '더보기 › 계정에서, 앱이 없다면 웹의 계정 화면에서 삭제할 수 있어요. 모든 함께 보기에서 나가게 되고, 올린 사진과 주고받은 편지, 응원을 비롯해 위의 정보가 서버에서 바로 지워져요. 내가 열지 않은 편지는 쓴 사람에게 돌아가요. 글과 댓글은 이름 없이 남기거나 함께 지울 수 있어요.\n다시 가입해 제한을 피하지 못하도록, 메일함을 알아보는 해시값(비밀 키로 만든 값)은 그날 모은 포인트와 함께 자정까지, 이용 정지 중이었다면 1년 동안 남겨요. 운영자의 백업에는 그 백업을 폐기할 때까지 정보가 남아요. 다른 사람이 이미 받은 날짜와 편지, 응원은 그 사람의 기기와 그 사람이 만든 책에 남아요.',
    rights: '이용자의 권리',
    'rights.text':
      '내 정보의 열람, 정정, 삭제, 처리 정지를 아래 운영자에게 요청할 수 있어요. 운영자가 개인정보 보호책임자를 맡아요. 만 14세 미만은 계정을 만들 수 없어요.',
  },
  en: {
    title: 'Privacy policy',
    lead: 'What you write without an account stays on this device. There are no ads and no tracking.',
    device: 'What stays on the device',
    'device.text':
      'Service details, events and leave stay on the device until you share them. Call notes, recordings, the period note and the photos that decorate the app never go to the server. The phone’s own backup also holds the device’s records, if it is on. Settings can erase everything on the device.\nThe period note and map pins are encrypted. Their key moves only from phone to phone or in a phone backup that is encrypted end to end, and never reaches the server. Majung’s backup file holds these two only when it has a passphrase.',
    account: 'When you make an account',
    'account.text':
      'The server keeps your email address to sign you in and to send vouchers. No other user sees it. To run the service it keeps your name, language, when you joined and accepted the terms, your sessions and their random notification tokens, partner link, points, redemptions, vouchers, blocks and any suspension.\nSomeone you ask to link sees your name. The operator sees your redemptions.',
    sharing: 'When you share a soldier’s dates',
    'sharing.text':
      'Sharing starts when you invite, join, make a family link or choose “Keep in my account”. So that devices agree, the server then keeps his name and nickname, service details, birthdays and the anniversary, phone hours, checklists, events and memos, the leave balance, savings choices and the version that you use. That includes “Only me” events, for your other devices. It also keeps who joined or went and in which role, invitations, and who changed what.\nMembers see your name and role, his name, service details, birthday, phone hours and checklists, and “Family too” events with their changes. Only the couple see “Us two” events, the anniversary, her birthday and the leave balance. Only you see your “Only me” events, memos, savings and nickname for him. Whoever has your invitation’s code sees your name and his.\nAnyone who has the family link can read it, as can a calendar service that they subscribe with. It holds his name, service details and “Family too” events, and never training, a location, memo or note.',
    letters: 'Letters and cheers',
    'letters.text':
      'To deliver them, the server keeps their text and photos, who wrote to whom and when, any seal, and whether they were read. In the app only the two of you can read them, and the operator’s screens show only what its reader reported. A notification shows a cheer’s text, but never a letter’s.\nLetters, cheers and shared records are not encrypted end to end, so whoever handles the database or its backups could read them. Your letters and cheers also stay on your device until you sign out, and can be in an iPhone’s backup.',
    community: 'The community and games',
    'community.text':
      'The server keeps your posts, comments, photos, likes, saved posts, notices, reports and best posted scores. Photos are stored without their location or other metadata. Searches, and the moves that prove a score, reach the server but are not stored.\nAnyone can see your posts, comments, photos and scores, with your name. Anonymous writing is stored with your account, but no other user can tell who wrote it. A badge or board that you choose is public even then, and an intake’s board gives his branch and month of enlistment.\nThe operator sees what is reported or hidden, the account that wrote it, and who reported it. A copy of what was reported stays even if you edit or delete it.',
    others: 'What else leaves the device',
    'others.text':
      'Sign-in codes and vouchers go through the operator’s mail server. For the weather, positions rounded to about 10 km pass through our server to a weather server, with nothing of your account. Where Apple, Google or a tile server chosen by the operator draws the map, it learns your network address and the area in view. A deal’s page and your messenger have their own policies.\nOur server uses your network address only to protect sign-in and to limit floods of requests. Personal data is never sold, and goes to nobody else unless the law requires it.',
    kept: 'How long it is kept',
    'kept.text':
      'Data is kept while the account exists, and some goes sooner: an invitation after 7 days, the list of changes after 30, a request to join after 60, and a family link when it is ended. Hashes of your email and network address, used to count requests, go after about a day.\nA letter goes when it is withdrawn unopened, or when both of you have deleted it. The operator’s copy of a reported letter, cheer or deleted writing goes 30 days after its review.\nWhen you stop sharing, the server erases the records that only you saw. If you are removed or unlinked, it first waits until a device of yours has fetched a copy. The others keep his service details and your “Family too” dates, without your name or titles, and your partner keeps the “Us two” records. When the last member goes, so does the rest.',
    erase: 'When you delete the account',
    'erase.text':
      'Delete it under More › Account, or without the app on the web’s account screen. That ends your sharing and at once erases all of the above from the server, photos, letters and cheers included. A letter that you never opened returns to its writer. Posts and comments stay without a name, unless you choose to delete them too.\nSo that signing up again escapes no limit, a keyed hash of your mailbox stays: with that day’s points until midnight in Korea, and for a year if you were suspended. The operator’s backups hold data until they are discarded. Dates, letters and cheers that others have already received stay on their devices and in any book that they made.',
    rights: 'Your rights',
    'rights.text':
      'You may ask the operator below, who is responsible for personal data, to show, correct, erase or stop using yours. Children under 14 may not create an account.',
  },
});
