/** The shape of a feature's wording: both languages, checked to hold the same keys. */
export const LANGUAGES = ['ko', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

export const VERSIONS = ['partner', 'soldier', 'parent'] as const;
export type Version = (typeof VERSIONS)[number];

type Strip<Key, Suffix extends string> = Key extends `${infer Base}_${Suffix}` ? Base : Key;
type BaseKey<Key> = Strip<Strip<Key, 'one' | 'other'>, Version> & string;
type Table = Record<string, string>;
type Lacking<Has, Needs> = Record<Exclude<BaseKey<keyof Needs>, BaseKey<keyof Has>>, string>;

export interface Words<Key extends string> {
  name: string;
  tables: Record<Language, Table>;
  /** Carries the type of the keys; never set. */
  key?: Key;
}

export type WordKey<W> = W extends Words<infer Key> ? Key : never;

/**
 * A key may have variants per version (`title_parent`) and per count (`days_one`, `days_other`).
 * `{{name, 을}}` adds the particle that fits the name; 이, 은, 와 and 으로 work the same way.
 * `{{name, called}}` and `{{name, called, 을}}` say a soldier's name as his own people do: 민준이를.
 */
export function defineWords<Ko extends Table, En extends Table>(
  name: string,
  tables: { ko: Ko & NoInfer<Lacking<Ko, En>>; en: En & NoInfer<Lacking<En, Ko>> }
): Words<BaseKey<keyof Ko>> {
  return { name, tables };
}

/** The first of the reader's languages that the app speaks, or else English. */
export function pickLanguage(tags: readonly string[]): Language {
  const codes = tags.map((tag) => tag.toLowerCase().split('-')[0]);
  return codes.find((code): code is Language => LANGUAGES.some((each) => each === code)) ?? 'en';
}
