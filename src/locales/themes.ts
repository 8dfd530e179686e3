import { defineWords } from '@/lib/words/define';

export const themeWords = defineWords('themes', {
  ko: {
    theme: '테마',
    notebook: '수첩',
    bear: '곰이',
    blossom: '꽃길',
    dawn: '새벽',
    sea: '귀항',
    stars: '달밤',
    letter: '편지',
    camo: '군번줄',
    photo: '내 사진',
    card: '카드',
    'card.make': '카드 만들기',
  },
  en: {
    theme: 'Theme',
    notebook: 'Notebook',
    bear: 'Gomi',
    blossom: 'Blossom',
    dawn: 'Dawn',
    sea: 'Voyage',
    stars: 'Moonlight',
    letter: 'Letter',
    camo: 'Dog tags',
    photo: 'My photo',
    card: 'Card',
    'card.make': 'Make a card',
  },
});
