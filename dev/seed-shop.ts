/** Sample items and deals. */
import type { Db } from '../server/db/database';
import { insertDeal } from '../server/deals/queries';
import { saveUpload } from '../server/images/queries';
import { insertItem } from '../server/shop/items';
import { koreanDay, plusDays } from '../src/lib/dates/day';
import { paint, type Poster } from './posters';

const [PAPER, INK, OLIVE, WINE, NAVY, GOLD] = [
  'FAF8F1',
  '2A2C24',
  '3B4A26',
  '9A2F4A',
  '1F5580',
  'E0A93B',
] as const;

// prettier-ignore
const POSTERS = {
  warmer: { ground: 'F0D9C8', boxes: [[PAPER, -24, 18, 48, 64, 5], ['D9663B', -19, 23, 38, 54, 3], [PAPER, -10, 39, 4, 22, 2], [PAPER, -2, 34, 4, 32, 2], [PAPER, 6, 39, 4, 22, 2]] },
  letter: { ground: 'EBD3D6', boxes: [[WINE, -26, 26, 58, 40, 2], [PAPER, -32, 34, 58, 40, 2], [GOLD, 11, 39, 10, 12], ['B3AD98', -25, 58, 28, 2], ['B3AD98', -25, 64, 20, 2]] },
  coffee: { ground: 'DCE0C8', boxes: [[PAPER, 8, 42, 24, 24, 12], ['DCE0C8', 14, 48, 12, 12, 6], [PAPER, -26, 36, 42, 42, 10], ['6B4226', -22, 39, 34, 8, 4], [OLIVE, -32, 78, 56, 4, 2], [PAPER, -13, 18, 3, 12, 1.5], [PAPER, -1, 15, 3, 15, 1.5]] },
  ticket: { ground: 'D3DEE8', boxes: [[NAVY, -34, 31, 68, 38, 3], ['D3DEE8', -40, 44, 12, 12, 6], ['D3DEE8', 28, 44, 12, 12, 6], [GOLD, -21, 42, 16, 16, 8], [PAPER, 1, 44, 20, 3], [PAPER, 1, 52, 13, 3]] },
  bus: { ground: 'CFE0EA', boxes: [[GOLD, 58, 10, 20, 20, 10], ['A9BC8C', -125, 42, 130, 130, 65], ['8DA56E', 10, 52, 120, 120, 60], [INK, -100, 82, 200, 18], [PAPER, -48, 36, 96, 42, 7], [NAVY, -42, 43, 24, 15, 2], [NAVY, -14, 43, 24, 15, 2], [NAVY, 14, 43, 28, 15, 2], [WINE, -48, 63, 96, 4], ['575645', -35, 70, 15, 15, 7.5], ['575645', 20, 70, 15, 15, 7.5]] },
  inn: { ground: '27324D', boxes: [[PAPER, -76, 12, 20, 20, 10], ['27324D', -69, 8, 20, 20, 10], ['33452F', 20, 48, 130, 130, 65], [OLIVE, -100, 84, 200, 16], ['D9CDB0', -36, 42, 72, 42], [WINE, -43, 30, 86, 14, 4], [GOLD, -28, 53, 14, 14], [GOLD, 14, 53, 14, 14], ['6B4226', -7, 58, 14, 26]] },
  camera: { ground: 'EBD3D6', boxes: [[INK, -14, 20, 28, 14, 4], [WINE, -35, 24, 11, 8, 2], [INK, -42, 29, 84, 52, 7], [PAPER, -18, 37, 36, 36, 18], [NAVY, -13, 42, 26, 26, 13], [PAPER, -7, 47, 6, 6, 3], [GOLD, 26, 36, 9, 6, 1]] },
} satisfies Record<string, Poster>;

const ITEMS = [
  { name: '핫팩 10개 묶음', costPoints: 10, stock: 40, poster: POSTERS.warmer },
  { name: '편지지와 봉투 세트', costPoints: 20, stock: 3, poster: POSTERS.letter },
  { name: '아메리카노 한 잔', costPoints: 300, stock: 25, poster: POSTERS.coffee },
  { name: '영화 관람권 2매', costPoints: 1500, stock: 0, poster: POSTERS.ticket },
];

const DEALS = [
  { title: '전역 기념 사진 촬영 25% 할인', page: 'photo', days: 45, poster: POSTERS.camera },
  { title: '외박하는 주말, 숙소 2만 원 할인', page: 'stay', days: 14, poster: POSTERS.inn },
  { title: '면회 가는 시외버스 왕복 30% 할인', page: 'bus', days: 2, poster: POSTERS.bus },
];

export async function seedShop(db: Db, operatorUid: string, now: Date): Promise<void> {
  const upload = async (poster: Poster, ratio: number): Promise<string> =>
    (await saveUpload(db, operatorUid, await paint(poster, ratio), now)).id;

  for (const { poster, ...item } of ITEMS) {
    await insertItem(db, operatorUid, { ...item, active: true, imageId: await upload(poster, 1) });
  }
  for (const { title, page, days, poster } of DEALS) {
    await insertDeal(db, operatorUid, {
      title,
      url: `https://example.com/${page}`,
      lastDay: plusDays(koreanDay(now), days),
      imageId: await upload(poster, 2),
    });
  }
}
