/** The colours by day and by night. They sit among the rules because the server's pages use them too. */
const day = {
  page: '#EDEADF',
  card: '#FAF8F1',
  sunk: '#DDD9CA',
  rule: '#B3AD98',
  text: '#1A1C16',
  faint: '#575645',
  accent: '#3B4A26',
  leave: '#8A5200',
  visit: '#1F5580',
  love: '#9A2F4A',
  danger: '#9E2A1B',
};

export type Palette = typeof day;
export type Tone = keyof Palette;
export type Scheme = 'day' | 'night';

export const PALETTES: Record<Scheme, Palette> = {
  day,
  night: {
    page: '#14160F',
    card: '#1F2218',
    sunk: '#33372A',
    rule: '#4B503E',
    text: '#EFEDE0',
    faint: '#B2B29C',
    accent: '#B9CE8A',
    leave: '#E6B566',
    visit: '#8FC0E8',
    love: '#F09AB0',
    danger: '#F5A08F',
  },
};
