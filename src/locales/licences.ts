import { defineWords } from '@/lib/words/define';

export const licenceWords = defineWords('licences', {
  ko: {
    lead: '마중은 많은 사람이 나눈 자료와 글꼴, 소프트웨어로 만들었어요.',
    data: '자료',
    rules: '복무 기간, 진급, 봉급',
    'rules.credit': '대한민국 법령과 정부 발표, 언론 보도',
    holidays: '공휴일',
    'holidays.credit': '관보에 실린 날짜를 holidays-kr이 정리했어요 (MIT)',
    outline: '지도 윤곽',
    'outline.credit': 'Natural Earth 자료를 간추렸어요 (퍼블릭 도메인)',
    weather: '날씨',
    'weather.credit': 'Open-Meteo.com (CC BY 4.0)',
    icons: '아이콘',
    'icons.credit': 'Ionic의 Ionicons (MIT)',
    fonts: '글꼴',
    'fonts.changes':
      'Pretendard와 IBM Plex Mono는 그대로 실었어요. 나머지는 자주 쓰는 글자만 남기고, 필요한 곳은 숫자 너비와 크기를 맞췄어요.',
    libraries: '오픈소스 소프트웨어',
  },
  en: {
    lead: 'Majung is made with data, fonts and software that many people have shared.',
    data: 'Data',
    rules: 'Service lengths, promotions and pay',
    'rules.credit': 'Korean law, government announcements and press reports',
    holidays: 'Public holidays',
    'holidays.credit': 'The official gazette, compiled by holidays-kr (MIT)',
    outline: 'Map outline',
    'outline.credit': 'Simplified from Natural Earth (public domain)',
    weather: 'Weather',
    'weather.credit': 'Open-Meteo.com (CC BY 4.0)',
    icons: 'Icons',
    'icons.credit': 'Ionicons, by Ionic (MIT)',
    fonts: 'Fonts',
    'fonts.changes':
      'Pretendard and IBM Plex Mono are unchanged. The others are cut to the common syllables, with digit widths and sizes evened where needed.',
    libraries: 'Open-source software',
  },
});
