/** The wording that cheers need outside their own screen: on Home and in notifications. */
import { defineWords } from '@/lib/words/define';

export const pushWords = defineWords('push', {
  ko: {
    channel: '응원',
    send: '응원 보내기',
    unread: '새 응원 {{count}}개 보기',
    cheer: '{{name}} 님이 응원을 보냈어요',
    asks: '{{name}} 님이 연결을 요청했어요',
    open: '보기',
    heart: '사랑해',
    salute: '충성!',
    flower: '꽃길만 걷자',
    letter: '보고 싶어',
    star: '네가 최고야',
    meal: '밥 잘 챙겨',
    moon: '잘 자',
    clover: '오늘도 무사히',
  },
  en: {
    channel: 'Cheers',
    send: 'Send a cheer',
    unread_one: 'Read your new cheer',
    unread_other: 'Read {{count}} new cheers',
    cheer: '{{name}} sent you a cheer',
    asks: '{{name}} asks to link with you',
    open: 'Open',
    heart: 'Love you',
    salute: 'Salute!',
    flower: 'For you',
    letter: 'Miss you',
    star: 'So proud',
    meal: 'Eat well',
    moon: 'Sleep well',
    clover: 'Stay safe',
  },
});
