/** What is being written for the community, as it is kept on the device until the server has it. */
import * as v from 'valibot';

import { tidyText } from '../text/fields';
import { badgeSchema } from './badges';
import { boardSchema } from './boards';

/** Of posts, and as many again of comments. */
export const MAX_DRAFTS = 20;
/** Text over a field's limit is kept for the user to shorten, up to here. */
export const MAX_DRAFT_CHARACTERS = 10_000;

const photoSchema = v.nullable(v.object({ name: v.string(), uploadedId: v.optional(v.string()) }));

const draftSchema = v.object({
  /** Each form writes under an id of its own, so that none replaces another's text. */
  id: v.string(),
  /** The post that a comment is for. */
  postId: v.nullable(v.string()),
  /** What the server knows it by, from the first try at sending until one is known to have worked. */
  key: v.nullable(v.string()),
  text: v.string(),
  anonymous: v.boolean(),
  badge: v.nullable(badgeSchema),
  board: v.nullable(boardSchema),
  photo: photoSchema,
  answering: v.nullable(v.object({ id: v.string(), name: v.string() })),
});
export type Draft = v.InferOutput<typeof draftSchema>;

export const draftsSchema = v.object({
  /** The account that they belong to. */
  uid: v.nullable(v.string()),
  /** Newest first. */
  unsent: v.array(draftSchema),
  /** The ids of the last ones sent, so that a form which still shows one lets it go. */
  sent: v.array(v.string()),
});
export type Drafts = v.InferOutput<typeof draftsSchema>;

export const BLANK_DRAFT: Draft = {
  id: '',
  postId: null,
  key: null,
  text: '',
  anonymous: true,
  badge: null,
  board: null,
  photo: null,
  answering: null,
};

const hasContent = ({ text, photo }: Draft): boolean => Boolean(text || photo);

export const saysTheSame = (one: Draft, other: Draft): boolean =>
  one.postId === other.postId && tidyText(one.text) === tidyText(other.text);

/** Puts `draft` first, in place of the one that it was taken from. An empty draft is not kept. */
export function withDraft(drafts: readonly Draft[], draft: Draft, takenFrom = draft.id): Draft[] {
  const others = drafts.filter(({ id }) => id !== draft.id && id !== takenFrom);
  const all = [draft, ...others].filter(hasContent);
  return [
    ...all.filter(({ postId }) => !postId).slice(0, MAX_DRAFTS),
    ...all.filter(({ postId }) => postId).slice(0, MAX_DRAFTS),
  ];
}

function runsOf(text: string): Set<string> {
  const letters = `   ${text.normalize('NFD').trim()}   `;
  return new Set(Array.from({ length: letters.length - 3 }, (_, at) => letters.slice(at, at + 4)));
}

/** True when one text is the other corrected, added to or cut short, and false for a new text. */
export function isMending(before: string, after: string): boolean {
  const [old, now] = [runsOf(before), runsOf(after)];
  const shared = [...old].filter((run) => now.has(run)).length;
  return shared * 2 >= Math.min(old.size, now.size);
}

const firstFormat = v.object({
  text: v.string(),
  photo: photoSchema,
  tried: v.nullable(v.object({ key: v.string() })),
  comments: v.array(v.object({ postId: v.string(), text: v.string() })),
});

/** Version 1 held one post and named no account. The next account that is read takes it. */
export function fromFirstFormat(data: unknown): Drafts {
  const { text, photo, tried, comments } = v.parse(firstFormat, data);
  const unsent = [{ text, photo, key: tried?.key ?? null }, ...comments]
    .map((each, index) => ({ ...BLANK_DRAFT, ...each, id: String(index) }))
    .filter(hasContent);
  return { uid: null, unsent, sent: [] };
}
