/** The voucher mail. */
import { defineWords } from '../../src/lib/words/define';

export const voucherMailWords = defineWords('voucherMail', {
  ko: {
    subject: '[마중] 교환권이 도착했어요',
    opening: '포인트로 교환한 상품의 교환권이에요.',
    closing: '앱의 포인트 상점 › 교환 내역에서도 볼 수 있어요.',
  },
  en: {
    subject: 'Your Majung voucher is here',
    opening: 'Here is the voucher for the item you redeemed.',
    closing: 'It is also in the app, under Reward shop › Redeemed.',
  },
});
