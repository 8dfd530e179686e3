import { defineWords } from '@/lib/words/define';

export const termsWords = defineWords('terms', {
  ko: {
    title: '이용약관',
    lead: '마중은 무료예요. 계정을 만들거나 글을 쓸 때는 아래 약속을 지켜 주세요.',
    dates: '날짜와 금액',
    'dates.text':
      '날짜, 월급, 적금은 공개된 규정으로 계산한 값이고, 생리 예정일은 추정이에요. 부대나 병무청, 은행, 의사의 안내가 언제나 우선해요. 마중은 국방부나 병무청의 서비스가 아니에요.',
    conduct: '올리면 안 되는 것',
    'conduct.text':
      '부대 이름과 위치, 훈련 일정 같은 군사 정보, 남의 개인정보, 욕설과 괴롭힘, 혐오 표현, 성적인 내용, 광고, 남의 권리를 침해하거나 법을 어기는 내용은 예외 없이 금지해요. 익명으로 쓸 때도 마찬가지예요.',
    review: '신고와 제한',
    'review.text':
      '글과 댓글, 받은 편지와 응원을 신고하거나 쓴 사람을 차단할 수 있어요. 여러 사람이 신고한 글은 검토할 때까지 가려져요. 약관을 어기면 운영자가 글을 가리거나 지우고 계정을 정지할 수 있고, 이의는 아래 연락처로 낼 수 있어요.',
    content: '내가 쓴 글',
    'content.text':
      '글과 사진의 권리는 올린 사람에게 있어요. 마중은 서비스 안에서 보여 주고 전하는 데만 써요. 계정이 있는 동안 언제든 직접 지울 수 있지만, 상대가 열어 본 편지와 받은 응원은 상대에게 남아요. 함께 보기와 가족 링크에는 복무자 본인이 괜찮다고 한 내용만 담아 주세요.',
    points: '포인트와 할인',
    'points.text':
      '포인트는 사고팔거나 돈으로 바꿀 수 없고, 계정을 삭제하면 아직 받지 않은 교환권과 함께 사라져요. 교환이 취소되면 포인트를 돌려드려요. 할인 혜택의 거래는 그 판매자와 직접 하는 거예요.',
    ending: '그만 쓰기와 약관 변경',
    'ending.text':
      '계정은 언제든 삭제할 수 있고, 계산기와 노트는 계정 없이도 계속 쓸 수 있어요. 약관이 바뀌면 이 화면에서 알려 드려요. 이 약관은 대한민국 법을 따라요.',
  },
  en: {
    title: 'Terms of use',
    lead: 'Majung is free. These terms apply when you create an account or post.',
    dates: 'Dates and amounts',
    'dates.text':
      'Dates, pay and savings are worked out from published rules, and a period prediction is an estimate. What the unit, the Military Manpower Administration, the bank or a doctor says always comes first. Majung is not a government service.',
    conduct: 'What may not be posted',
    'conduct.text':
      'There is no tolerance for military information such as a unit’s name, place or exercises, other people’s personal data, abuse, harassment, hate, sexual content, advertising, or anything that infringes rights or breaks the law. That holds for anonymous writing too.',
    review: 'Reports and limits',
    'review.text':
      'You can report a post, a comment, or a letter or cheer that you received, and block its author. What several people report is hidden until it is reviewed. The operator may hide or delete content, or suspend an account that breaks these terms, and you may object at the contact below.',
    content: 'What you post',
    'content.text':
      'Your words and photos remain yours. Majung uses them only to show and deliver them in the service. You can delete them for as long as you have the account, but a cheer or an opened letter stays with its reader. Put in shared dates and a family link only what the soldier is content to share.',
    points: 'Points and deals',
    'points.text':
      'Points cannot be bought, sold or cashed, and end with the account, as does a redemption that was not yet sent. A cancelled redemption returns its points. A deal is between you and its seller.',
    ending: 'Stopping, and changes',
    'ending.text':
      'You can delete your account at any time, and the calculator and notes work without one. Changes to these terms appear on this screen. The law of the Republic of Korea applies.',
  },
});
