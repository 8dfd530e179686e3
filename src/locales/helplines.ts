import { defineWords } from '@/lib/words/define';

export const helplineWords = defineWords('helplines', {
  ko: {
    title: '도움 전화',
    intro: '힘들거나 걱정되는 일이 있다면 혼자 견디지 마세요. 누르면 바로 전화를 걸어요.',
    defence: '국방헬프콜',
    'defence.detail': '군 생활 고충 상담 · 24시간 · 가족도 걸 수 있어요',
    crisis: '자살예방 상담전화',
    'crisis.detail': '마음이 많이 힘들 때 · 24시간',
    rights: '국가인권위원회',
    'rights.detail': '군인권보호관이 있는 곳의 대표 번호',
    manpower: '병무청 병무민원상담소',
    'manpower.detail': '입영과 병역 문의 · 평일 09:00–18:00',
    call: '{{name}} {{number}}에 전화하기',
    cannotCall: '이 기기로는 전화를 걸 수 없어요. 휴대폰으로 {{number}}에 걸어 주세요.',
    inKorea: '모두 한국 안에서 거는 번호예요.',
  },
  en: {
    title: 'Helplines',
    intro: 'If something is hard or worries you, do not bear it alone. Tap a line to call it.',
    defence: 'Defence Help Call',
    'defence.detail': 'Any trouble in service · 24 hours · family may call too',
    crisis: 'Suicide prevention',
    'crisis.detail': 'When it is all too much · 24 hours',
    rights: 'Human Rights Commission',
    'rights.detail': 'The general line, for its military rights officer',
    manpower: 'Military Manpower Administration',
    'manpower.detail': 'Questions on enlistment · weekdays 09:00–18:00',
    call: 'Call {{name}} on {{number}}',
    cannotCall: 'This device cannot make calls. Dial {{number}} on a phone.',
    inKorea: 'These numbers are dialled within Korea.',
  },
});
