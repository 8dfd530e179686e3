/** Discounts on other people's sites. */
import * as v from 'valibot';

import { type Day, daysBetween, koreanDay, koreanMidnight, plusDays } from '../dates/day';
import { daySchema } from '../dates/schema';
import { requiredText } from '../text/fields';
import type { Instant, Page } from './common';
import { imageIdSchema } from './images';

export const DEAL_TITLE_MAX = 60;
/** Width ÷ height of the frame that a deal's picture fills. */
export const DEAL_PICTURE_RATIO = 2;
const ADDRESS_MAX = 2000;

export interface Deal {
  id: string;
  title: string;
  imageUrl: string;
  url: string;
  /** The Korean midnight after its last day. */
  endsAt: Instant;
}

export const endOfDeal = (lastDay: Day): Date => koreanMidnight(plusDays(lastDay, 1));
export const lastDayOf = ({ endsAt }: Deal): Day => koreanDay(new Date(Date.parse(endsAt) - 1));
/** 0 on its last day, and negative once it has ended. */
export const daysLeftOf = (deal: Deal, today: Day): number => daysBetween(today, lastDayOf(deal));

/** `example.com` for `https://www.example.com/sale`. */
export const siteOf = ({ url }: Deal): string =>
  /^https?:\/\/(?:www\.)?([^/?#]+)/i.exec(url)?.[1] ?? '';

/** `example.com/sale` is taken as https. A name before an `@` would disguise the site. */
const dealAddressSchema = v.pipe(
  requiredText(ADDRESS_MAX),
  v.transform((text) => (/^[a-z][a-z\d+-]*:/i.test(text) ? text : `https://${text}`)),
  v.regex(/^https?:\/\/[^\s/\\?#@]+([/?#]\S*)?$/i, 'badAddress'),
  v.url('badAddress'),
  v.transform((text) => new URL(text)),
  v.check(({ hostname }) => /\../.test(hostname), 'badAddress'),
  v.transform(({ href }) => href)
);

export const newDealSchema = v.object({
  title: requiredText(DEAL_TITLE_MAX),
  url: dealAddressSchema,
  lastDay: daySchema,
  imageId: imageIdSchema,
});
export type NewDeal = v.InferOutput<typeof newDealSchema>;

/** What is left out stays. */
export const dealChangeSchema = v.partial(newDealSchema);
export type DealChange = v.InferOutput<typeof dealChangeSchema>;

export interface DealReplies {
  'GET /deals': Page<Deal>;
  'GET /operator/deals': Page<Deal>;
  'GET /operator/deals/:id': Deal;
  'POST /operator/deals': Deal;
  'PATCH /operator/deals/:id': Deal;
  'DELETE /operator/deals/:id': null;
}
