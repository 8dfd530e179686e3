import { defineWords } from '@/lib/words/define';

export const aboutWords = defineWords('about', {
  ko: {
    title: '마중 정보',
    meaning: '마중: 오는 사람을 나가서 맞이하는 일.',
    version: '버전 {{version}}',
    privacy: '개인정보 처리방침',
    terms: '이용약관',
    licences: '라이선스와 출처',
    operator: '운영자',
    contact: '문의하기',
    noContact: '이 빌드에는 운영자 연락처가 들어 있지 않아요. 앱을 받은 곳에 문의해 주세요.',
    noMailApp: '메일 앱을 열지 못했어요. {{email, 으로}} 보내 주세요.',
    deletion: '계정 삭제',
  },
  en: {
    title: 'About Majung',
    meaning: 'Majung (마중): going out to meet someone who is coming home.',
    version: 'Version {{version}}',
    privacy: 'Privacy policy',
    terms: 'Terms of use',
    licences: 'Licences and credits',
    operator: 'Operator',
    contact: 'Contact',
    noContact: 'This build names no operator. Please ask where you got the app.',
    noMailApp: 'No mail app opened. Please write to {{email}}.',
    deletion: 'Delete an account',
  },
});
