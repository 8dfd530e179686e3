/** What each widget is called, on the setup screen and in the system's own widget gallery. */
import { defineWords } from '@/lib/words/define';

export const widgetNames = defineWords('widgetNames', {
  ko: {
    basic: '기본',
    cap: '전역모',
    clock: '시계',
    photo: '사진',
    distance: '거리',
    bear: '곰이',
    'basic.about': '남은 날과 복무율을 한눈에 봐요.',
    'cap.about': '진급할 때마다 모자의 계급장이 바뀌어요.',
    'clock.about': '복무 기간을 하루로 줄였어요. 24:00이 되면 집에 와요.',
    'photo.about': '보고 싶은 사진과 함께 남은 날을 세어요.',
    'distance.about': '남은 하루가 1m예요. 날마다 1m씩 가까워져요.',
    'bear.about': '곰이가 함께 진급하며 그날을 기다려요.',
    slot: '위젯 번호',
    notUpdated: '홈 화면의 위젯을 바꾸지 못했어요. 앱을 다시 열어 주세요.',
  },
  en: {
    basic: 'Basic',
    cap: 'Cap',
    clock: 'Clock',
    photo: 'Photo',
    distance: 'Distance',
    bear: 'Gomi',
    'basic.about': 'The days left and the share served, at a glance.',
    'cap.about': 'The discharge cap, whose badge changes with each promotion.',
    'clock.about': 'The whole service as a single day. Home time is 24:00.',
    'photo.about': 'The countdown with a photo that you love.',
    'distance.about': 'One metre for each day left. Every day is a metre closer.',
    'bear.about': 'Gomi the bear rises through the ranks and counts with you.',
    slot: 'Widget number',
    notUpdated: 'The home-screen widgets could not be updated. Please reopen the app.',
  },
});
