import { fitWithin } from '../../src/lib/pictures/size';

/** `next` is what the user picks: a photo's size, a problem, or 'cancelled'. */
export function fakePictures(next = { width: 4000, height: 3000 }) {
  const fake = {
    next,
    crops: [],
    pick: async (side, format = 'jpeg') =>
      typeof fake.next === 'string'
        ? fake.next
        : {
            uri: `file:///cache/picked.${format}`,
            ...fitWithin(fake.next, typeof side === 'number' ? side : side(fake.next)),
          },
    async crop(_picture, area, side, format = 'jpeg') {
      fake.crops.push(area);
      return { uri: `file:///cache/cropped.${format}`, ...fitWithin(area, side) };
    },
  };
  return fake;
}
