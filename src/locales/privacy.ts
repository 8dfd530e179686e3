import { defineWords } from '@/lib/words/define';

export const privacyWords = defineWords('privacy', {
  ko: {
    title: '개인정보 처리방침',
    lead: '계정 없이 쓰는 동안 적은 기록은 이 기기에만 있어요. 광고도, 이용 추적도 없어요.',
    device: '기기에만 두는 것',
    'device.text':
      '복무 정보, 일정, 휴가, 통화 노트와 녹음, 꾸미기 사진, 설정은 기기에 저장돼요. 휴대폰 자체 백업을 켜 두었다면 그 백업에도 들어가요. 이 가운데 언어 설정과, 함께 보기를 시작했을 때 아래에 적은 것만 서버로 가요. 통화 노트와 녹음, 꾸미기 사진은 보내지 않아요.\n생리 노트와 지도 위치는 우리 서버로 가지 않는 열쇠로 암호화해요. 열쇠는 휴대폰끼리 직접 옮길 때와 종단간 암호화된 휴대폰 백업에만 담겨요. 기기의 기록은 설정에서 모두 지울 수 있어요. 백업 파일에는 암호를 걸었을 때만 담겨요.',
    account: '로그인하면 받는 것과 그 목적',
    'account.text':
      '로그인과 교환권 발송을 위해 이메일 주소를 저장해요. 서비스를 제공하기 위해 이름, 언어, 가입하고 약관에 동의한 시각, 글과 댓글, 올린 사진, 응원, 커플 연결, 포인트와 교환 내역, 교환권, 올린 최고 점수, 신고와 차단, 이용 정지, 알림용 임의 토큰을 저장해요. 사진의 촬영 위치 같은 부가 정보는 지우고 저장해요.\n초대, 참여, 가족 링크나 ‘내 계정에 보관’으로 함께 보기를 시작하면, 기기끼리 맞추기 위해 그 복무자의 이름과 애칭, 복무 정보, 생일과 기념일, 휴대폰 시간, 체크리스트, 일정과 메모, 휴가 일수, 적금 설정을 저장해요. ‘나만’ 일정과 메모도 내 다른 기기를 위해 저장해요. 참여한 사람과 역할, 초대, 누가 언제 무엇을 고쳤는지도 저장해요.',
    shown: '다른 사람에게 보이는 것',
    'shown.text':
      '이름, 글, 댓글, 올린 사진과 점수는 누구나 볼 수 있어요. 이메일 주소는 다른 이용자에게 보이지 않아요. 연결을 요청하면 상대에게 내 이름이 보이고, 응원은 연결한 상대에게만 가요. 운영자는 신고된 글과 신고한 사람, 교환 내역을 봐요.\n익명으로 쓴 글과 댓글도 계정과 함께 저장하지만, 다른 이용자는 누가 썼는지 알 수 없어요. 운영자는 신고되거나 숨긴 글의 계정을 볼 수 있어요. 직접 고른 배지와 게시판(입대 동기라면 군종과 입대한 달)은 글과 함께 공개돼요. 공감, 스크랩, 댓글 알림은 서버에 저장하고, 검색어는 저장하지 않아요. 신고된 내용은 고치거나 삭제해도 운영자에게 남고, 삭제한 글은 검토를 마치고 30일 뒤나 계정을 삭제할 때 지워져요.\n함께 보는 사람은 내 이름과 역할, 복무 정보, 복무자의 생일과 휴대폰 시간, 체크리스트, ‘가족도’ 일정과 그 수정 내역을 봐요. ‘우리 둘’ 일정과 기념일, 연인의 생일, 휴가 일수는 커플만 보고, ‘나만’ 일정과 메모, 적금, 애칭은 나만 봐요.\n가족 링크는 링크를 가진 누구나, 그리고 그 사람이 구독에 쓰는 캘린더 서비스가 읽을 수 있어요. 복무자의 이름과 복무 날짜, ‘가족도’ 일정만 담기고 훈련, 위치, 메모, 노트는 담기지 않아요.',
    letters: '편지',
    'letters.text':
      '서버는 편지의 글과 사진, 쓴 사람과 받는 사람, 보낸 시각, 봉인한 날짜, 읽었는지를 저장해요. 앱에서는 두 사람만 읽을 수 있고, 알림에는 편지 내용이 담기지 않아요. 종단간 암호화는 아니어서 데이터베이스나 그 백업을 직접 다루는 사람은 읽을 수 있어요. 운영자 화면에는 받은 사람이 신고한 편지와 응원만 보이고, 그 사본은 검토를 마치고 30일 뒤에 지워져요.\n편지는 쓴 사람이 열리기 전에 회수하거나, 두 사람이 모두 삭제하거나, 한 사람이 계정을 삭제하면 서버에서 지워져요. 삭제한 계정이 열지 않은 편지는 쓴 사람에게 돌아가요. 내가 쓴 편지와 열어 본 편지는 로그아웃할 때까지 기기에도 남고, iPhone 백업에 들어갈 수 있어요. 그래서 내가 계정을 삭제해도 상대의 기기와 상대가 만든 책에는 남아요.',
    others: '맡기는 일',
    'others.text':
      '로그인 코드와 교환권은 운영자의 메일 서버로 보내요. 날씨를 볼 때는 약 10km 단위로 뭉뚱그린 좌표만, 계정 정보 없이 마중 서버를 거쳐 날씨 서버로 보내요. 지도를 Apple, Google이나 운영자가 정한 지도 서버가 그릴 때는 그곳이 접속 주소와 보고 있는 지역을 알 수 있어요. 할인 페이지와 메신저는 그 서비스의 방침을 따라요.\n마중 서버는 접속 주소를 과도한 요청을 막는 데만 써요. 개인정보를 팔지 않고, 법령이 요구할 때 말고는 그 밖의 누구에게도 주지 않아요.',
    erase: '보관 기간과 삭제',
    'erase.text':
      '계정이 있는 동안 보관해요. 초대는 7일, 수정 내역은 30일 뒤에 지우고, 가족 링크는 닫는 즉시 열리지 않아요. 함께 보기에서 나가거나 계정을 삭제하면 내 기록은 지워지고, 복무 정보와 ‘가족도’로 적은 날짜는 내 이름과 제목 없이 남은 사람들에게 남아요. 마지막 사람이 나가면 모두 지워요. 다른 사람이 이미 받아 간 내용은 그 기기에 남을 수 있어요.\n더보기 › 계정에서 계정을 삭제하면 올린 사진과 주고받은 응원을 비롯해 위의 정보가 바로 지워져요. 글과 댓글만은 이름 없이 남기거나 함께 지울 수 있어요. 앱이 없어도 웹의 계정 화면에서 삭제할 수 있어요.\n다시 가입해 제한을 피하지 못하도록, 메일함을 알아보는 해시값(비밀 키로 만든 값)은 계정을 삭제한 뒤에도 그날 모은 포인트와 함께 자정까지, 이용 정지 중이었다면 1년 동안 남겨요.\n요청 횟수를 세는 데 쓴 이메일과 접속 주소의 해시값은 하루쯤 뒤에 지워져요. 운영자의 백업에는 그 백업을 폐기할 때까지 남아요.',
    rights: '이용자의 권리',
    'rights.text':
      '내 정보의 열람, 정정, 삭제, 처리 정지를 아래 운영자에게 요청할 수 있어요. 운영자가 개인정보 보호책임자를 맡아요. 만 14세 미만은 계정을 만들 수 없어요.',
  },
  en: {
    title: 'Privacy policy',
    lead: 'What you write without an account stays on this device. There are no ads and no tracking.',
    device: 'What stays on the device',
    'device.text':
      'Service details, events, leave, call notes and recordings, your photos and settings are stored on the device, and in the phone’s own backup if that is on. Of these, only your language and the shared dates named below go to the server. Call notes, recordings and those photos never do.\nThe period note and map pins are encrypted with a key that never reaches our server. It moves only from phone to phone, or in a phone backup that is encrypted end to end. Settings can erase everything on the device. A backup file holds them only when it has a passphrase.',
    account: 'What an account stores, and why',
    'account.text':
      'The server keeps your email address to sign you in and to send vouchers. To run the service it keeps your display name, language, when you joined and accepted the terms, posts, comments, uploaded photos, cheers, partner link, points, redemptions, vouchers, best posted scores, reports, blocks, any suspension and a random token for notifications. Photos are stored without their location or other metadata.\nOnce you share a soldier’s dates, by inviting, joining, making a family link or choosing “Keep in my account”, it also keeps these so that devices agree: his name and nickname, service details, birthdays and the anniversary, phone hours, checklists, events and memos, leave granted and savings choices. That includes “Only me” events, for your other devices. It keeps who is a member and in which role, invitations, and who changed what and when.',
    shown: 'What others see',
    'shown.text':
      'Anyone can see your display name, posts, comments, their photos and posted scores. No other user sees your email address. Someone you ask to link sees your name, and a cheer goes only to your linked partner. The operator sees reported writing, who reported it, and redemptions.\nAnonymous writing is stored with your account, but no other user can tell who wrote it. The operator can see the account behind what is reported or hidden. A badge or board that you choose is public with the post; an intake’s board gives his branch and month of enlistment. Likes, saved posts and notices are stored, and searches are not. The operator keeps a copy of what was reported even if you edit or delete it. The copy of deleted writing goes 30 days after its review, or with your account.\nThose who share a soldier’s dates see your name and role, his service details, birthday, phone hours and checklists, and “Family too” events with their changes. Only the couple see “Us two” events, the anniversary, her birthday and the leave balance. Only you see your “Only me” events, memos, savings and nickname for him.\nAnyone who has your family link can read it, as can a calendar service that they subscribe with. It holds his shared name, service dates and “Family too” events, and never training, a location, memo or note.',
    letters: 'Letters',
    'letters.text':
      'The server holds each letter’s text and photos, who wrote it to whom and when, its seal, and whether it was read. In the app only the two of you can read it, and no notification holds its text. It is not encrypted end to end, so whoever handles the database or its backups could read it. The operator’s screens show only a letter or cheer that its reader reported, and that copy goes 30 days after its review.\nA letter leaves the server when its writer withdraws it unopened, when both of you have deleted it, or when either account is deleted. What a deleted account never opened returns to its writer. Letters that you wrote or opened also stay on your device until you sign out, and can be in an iPhone’s backup. So after you delete your account, your letters remain on their reader’s device and in any book that they made.',
    others: 'Who else is involved',
    'others.text':
      'Sign-in codes and vouchers go through the operator’s mail server. For the weather, points rounded to about 10 km pass through our server to a weather server, with nothing of your account. Where Apple, Google or a tile server chosen by the operator draws the map, it learns your network address and the area in view. A deal’s page and your messenger have their own policies.\nOur server uses your network address only to limit floods of requests. Personal data is never sold, and goes to nobody else unless the law requires it.',
    erase: 'How long, and how to delete',
    'erase.text':
      'Data is kept while the account exists. An invitation goes after 7 days, the list of changes after 30, and a family link when you end it. When you stop sharing or delete the account, your records go; the others keep his service details and your “Family too” dates, without your name or titles. When the last member goes, so does the rest. What others have already fetched may stay on their devices.\nDeleting the account under More › Account erases all of the above at once, your uploaded photos and the cheers you sent included. Only posts and comments stay, without a name, unless you choose to delete them too. The account screen on the web does the same without the app.\nSo that signing up again escapes no limit, a keyed hash of your mailbox outlasts the account: with that day’s points until midnight in Korea, and for a year if you were suspended.\nHashes of your email and network address, used to count requests, go after about a day. The operator’s backups hold data until they are discarded.',
    rights: 'Your rights',
    'rights.text':
      'You may ask the operator below, who is responsible for personal data, to show, correct, erase or stop using yours. Children under 14 may not create an account.',
  },
});
