/** The operator's forms: the API's own rules, over numbers and dates as they are typed. */
import { z } from 'zod';

import { type NewDeal, newDealSchema } from '../api/deals';
import { COST_MAX, newItemSchema, type ShopItem, STOCK_MAX } from '../api/shop';
import type { Day } from '../dates/day';
import { typedDay } from '../dates/fields';
import { typedInteger } from '../text/fields';

/** A picture on the server. It has an `id` only when this form uploaded it. */
const pictureSchema = z.object({ id: z.string().optional(), url: z.string() }).nullable();
export type FormPicture = z.infer<typeof pictureSchema>;

const typedStock = typedInteger(0, STOCK_MAX);

export const itemFormSchema = newItemSchema
  .pick({ name: true })
  .extend({
    costPoints: typedInteger(1, COST_MAX),
    stock: typedStock,
    active: z.boolean(),
    picture: pictureSchema,
  })
  .transform(({ picture, ...item }) => ({ ...item, imageId: picture && picture.id }));

export function itemDraft(item: ShopItem | undefined): z.input<typeof itemFormSchema> {
  return {
    name: item?.name ?? '',
    costPoints: String(item?.costPoints ?? ''),
    stock: String(item?.stock ?? ''),
    active: item?.active ?? true,
    picture: item?.imageUrl ? { url: item.imageUrl } : null,
  };
}

/** The typed stock with `more` added. Text that is no number counts as none. */
export function restocked(typed: string, more: number): string {
  return String(Math.min((typedStock.safeParse(typed).data ?? 0) + more, STOCK_MAX));
}

export const EMPTY_DEAL = { title: '', url: '', lastDay: '', picture: null as FormPicture };

export function dealFormSchema(today: Day): z.ZodType<NewDeal, typeof EMPTY_DEAL> {
  return newDealSchema
    .pick({ title: true, url: true })
    .extend({
      lastDay: typedDay.pipe(z.string().refine((day) => day >= today, 'past')),
      picture: pictureSchema.transform((picture) => picture?.id).pipe(z.string('noPicture')),
    })
    .transform(({ picture: imageId, ...deal }) => ({ ...deal, imageId }));
}
