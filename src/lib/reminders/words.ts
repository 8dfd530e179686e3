/** What a reminder says, and what is said about reminders away from their own screen. */
import { defineWords } from '../words/define';

export const reminderWords = defineWords('reminder', {
  ko: {
    channel: '일정 알림',
    today: '오늘',
    tomorrow: '내일',
    inDays: '{{count}}일 뒤',
    andMore: '{{first}} 외 {{count}}건',
    notSet: '알림을 예약하지 못했어요. 앱을 다시 열 때 한 번 더 해 볼게요.',
  },
  en: {
    channel: 'Reminders',
    today: 'Today',
    tomorrow: 'Tomorrow',
    inDays: 'In {{count}} days',
    andMore: '{{first}} and {{count}} more',
    notSet: 'Reminders could not be set. Majung will try again when you next open it.',
  },
});
