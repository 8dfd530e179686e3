/** What a reminder says, and what is said about reminders away from their own screen. */
import { defineWords } from '../words/define';

export const reminderWords = defineWords('reminder', {
  ko: {
    channel: '일정 알림',
    today: '오늘',
    tomorrow: '내일',
    inDays: '{{count}}일 뒤',
    andMore: '{{first}} 외 {{count}}건',
    contact: '훈련 끝, 연락할 수 있어요',
    unticked: '입영 준비가 {{count}}개 남았어요.',
    onlyExpected: '예상한 날짜예요. 훈련소의 안내를 확인해 주세요.',
    keepSavings: '적금은 복무를 마친 날부터 해지해야 혜택을 받아요.',
    notSet: '알림을 예약하지 못했어요. 앱을 다시 열 때 한 번 더 해 볼게요.',
  },
  en: {
    channel: 'Reminders',
    today: 'Today',
    tomorrow: 'Tomorrow',
    inDays: 'In {{count}} days',
    andMore: '{{first}} and {{count}} more',
    contact: 'Back in touch after training',
    unticked_one: 'One thing on the checklist is still to do.',
    unticked_other: '{{count}} things on the checklist are still to do.',
    onlyExpected: 'This date is only expected. Check the camp’s notice.',
    keepSavings: 'Keep the savings account open until the last day, or its benefits are lost.',
    notSet: 'Reminders could not be set. Majung will try again when you next open it.',
  },
});
