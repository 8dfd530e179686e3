/** The voucher mail. */
import { defineWords } from '../../src/lib/words/define';

export const voucherMailWords = defineWords('voucherMail', {
  ko: {
    subject: '[마중] 교환권이 도착했어요',
    opening: '포인트로 교환한 상품의 교환권이에요.',
    closing: '교환권은 앱에서 다시 볼 수 없으니 이 메일을 보관해 주세요.',
  },
  en: {
    subject: 'Your Majung voucher is here',
    opening: 'Here is the voucher for the item you redeemed.',
    closing: 'The app cannot show the voucher again, so please keep this email.',
  },
});
