/** The sign-in mail. */
import { defineWords } from '../../src/lib/words/define';

export const signInMailWords = defineWords('signInMail', {
  ko: {
    subject: '[마중] 로그인 코드',
    text: '마중 로그인 코드예요.\n\n{{code}}\n\n{{minutes}}분 안에 앱에 입력해 주세요. 다른 사람에게는 알려 주지 마세요.\n요청한 적이 없다면 이 메일은 무시해도 괜찮아요.',
  },
  en: {
    subject: 'Your Majung sign-in code',
    text: 'Here is your code for Majung.\n\n{{code}}\n\nEnter it in the app within {{minutes}} minutes, and share it with nobody.\nIf you did not ask for it, you can ignore this email.',
  },
});
