import { defineWords } from '@/lib/words/define';

export const cheerWords = defineWords('cheers', {
  ko: {
    sticker: '스티커',
    text: '응원 한마디',
    send: '보내기',
    sent: '{{name}} 님에게 응원을 보냈어요',
    undecided: '편지나 응원이 오면 알림으로 알려 드릴까요?',
    undecided_parent: '편지가 오면 알림으로 알려 드릴까요?',
    denied_parent: '알림이 꺼져 있어요. 편지는 앱을 열면 볼 수 있어요.',
    allow: '알림 켜기',
    denied: '알림이 꺼져 있어요. 편지와 응원은 앱을 열면 볼 수 있어요.',
  },
  en: {
    sticker: 'Sticker',
    text: 'A quick cheer',
    send: 'Send',
    sent: 'Cheer sent to {{name}}',
    undecided: 'Want a notification when a letter or cheer arrives?',
    undecided_parent: 'Want a notification when a letter arrives?',
    allow: 'Turn on',
    denied: 'Notifications are off. You will see what came when you open the app.',
  },
});
