import { defineWords } from '@/lib/words/define';

export const cropWords = defineWords('crop', {
  ko: {
    title: '사진 자르기',
    none: '자를 사진이 없어요',
    'none.detail': '뒤로 가서 사진을 다시 골라 주세요.',
    background: '배경 사진 자르기',
    card: '카드 사진 자르기',
    portrait: '프로필 사진 자르기',
    logo: '로고 자르기',
    widget: '위젯 사진 자르기',
    band: '꼭 보여야 할 부분',
    'band.hint': '얼굴을 밝은 칸 안에 맞춰 주세요. 글자는 사진을 가리지 않아요.',
    'band.top': '위',
    'band.middle': '가운데',
    'band.bottom': '아래',
  },
  en: {
    title: 'Crop a photo',
    none: 'No photo to crop',
    'none.detail': 'Go back and choose the photo again.',
    background: 'Crop the background',
    card: 'Crop the card’s photo',
    portrait: 'Crop the picture',
    logo: 'Crop the logo',
    widget: 'Crop the widget’s photo',
    band: 'The part that always shows',
    'band.hint': 'Keep faces inside the bright band. No words cover the photo.',
    'band.top': 'Top',
    'band.middle': 'Middle',
    'band.bottom': 'Bottom',
  },
});
