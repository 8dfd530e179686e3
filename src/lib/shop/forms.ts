/** The operator's forms: the API's own rules, over numbers and dates as they are typed. */
import * as v from 'valibot';

import { type Deal, lastDayOf, type NewDeal, newDealSchema } from '../api/deals';
import {
  COST_MAX,
  type ItemChange,
  type NewItem,
  newItemSchema,
  type ShopItem,
  STOCK_MAX,
} from '../api/shop';
import type { Day } from '../dates/day';
import { typedDay } from '../dates/fields';
import { formatDotted } from '../dates/format';
import { changedFields } from '../saved/changed-fields';
import { typedInteger } from '../text/fields';

/** A picture on the server. It has an `id` only when this form uploaded it. */
const pictureSchema = v.nullable(v.object({ id: v.optional(v.string()), url: v.string() }));
export type FormPicture = v.InferOutput<typeof pictureSchema>;

const typedStock = typedInteger(0, STOCK_MAX);

export const itemFormSchema = v.pipe(
  v.object({
    ...v.pick(newItemSchema, ['name']).entries,
    costPoints: typedInteger(1, COST_MAX),
    stock: typedStock,
    active: v.boolean(),
    picture: pictureSchema,
  }),
  v.transform(({ picture, ...item }) => ({ ...item, imageId: picture && picture.id }))
);

export function itemDraft(item: ShopItem | undefined): v.InferInput<typeof itemFormSchema> {
  return {
    name: item?.name ?? '',
    costPoints: String(item?.costPoints ?? ''),
    stock: String(item?.stock ?? ''),
    active: item?.active ?? true,
    picture: item?.imageUrl ? { url: item.imageUrl } : null,
  };
}

/** Only what the form changed, so that a colleague's changes meanwhile stay. */
export function itemChange(opened: ShopItem, edited: NewItem): ItemChange {
  const { name, costPoints, stock, active, imageUrl } = opened;
  const before = { name, costPoints, stock, active, imageId: imageUrl ? undefined : null };
  const { stock: wanted = stock, ...changed } = changedFields<NewItem>(before, edited);
  return { ...changed, stockChange: wanted - stock };
}

/** The typed stock with `more` added. Text that is no number counts as none. */
export function restocked(typed: string, more: number): string {
  const stock = v.safeParse(typedStock, typed);
  return String(Math.min((stock.success ? stock.output : 0) + more, STOCK_MAX));
}

export interface DealDraft extends Record<'title' | 'url' | 'lastDay', string> {
  picture: FormPicture;
}

/** It has no `imageId` while it keeps the picture that it had. */
export type EditedDeal = Omit<NewDeal, 'imageId'> & { imageId?: string };

export function dealDraft(deal: Deal | undefined): DealDraft {
  return {
    title: deal?.title ?? '',
    url: deal?.url ?? '',
    lastDay: deal ? formatDotted(lastDayOf(deal)) : '',
    picture: deal ? { url: deal.imageUrl } : null,
  };
}

/** A deal that has ended may keep its last day. */
export function dealFormSchema(today: Day, opened?: Deal): v.GenericSchema<DealDraft, EditedDeal> {
  const allowed = (day: Day): boolean => day >= today || day === (opened && lastDayOf(opened));
  return v.pipe(
    v.object({
      ...v.pick(newDealSchema, ['title', 'url']).entries,
      lastDay: v.pipe(typedDay, v.check(allowed, 'past')),
      picture: v.pipe(
        pictureSchema,
        v.check((picture) => picture !== null, 'noPicture')
      ),
    }),
    v.transform(({ picture, ...deal }) => ({ ...deal, imageId: picture?.id }))
  );
}

export function dealChange(opened: Deal, edited: EditedDeal): Partial<NewDeal> {
  return changedFields(
    { title: opened.title, url: opened.url, lastDay: lastDayOf(opened) },
    edited
  );
}
