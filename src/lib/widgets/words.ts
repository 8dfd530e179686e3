/** The words on the widgets themselves. */
import { defineWords } from '../words/define';

export const faceWords = defineWords('widgetFace', {
  ko: {
    appName: '마중',
    clock: '국방부 시계',
    distance: '우리 사이의 거리',
    distance_soldier: '집까지 남은 거리',
    distance_parent: '집으로 오는 길',
    served: '복무율',
    until: '{{event}}까지',
    lastDay: '오늘 {{event}}',
    return: '복귀',
    planned: '계획',
    together: '사귄 지',
    days: '{{count}}일',
    open: '앱을 한 번 열어 주세요',
    openWhy: '오늘 날짜로 맞춰 둘게요',
  },
  en: {
    appName: 'Majung',
    clock: 'Service clock',
    distance: 'Distance between us',
    distance_soldier: 'Distance to home',
    distance_parent: 'On the way home',
    served: 'Served',
    until: '{{event}}',
    lastDay: '{{event}} today',
    return: 'Back',
    planned: 'Planned',
    together: 'Days together',
    days: '{{count}}',
    open: 'Open the app',
    openWhy: 'to see today’s count',
  },
});
