/** What each route needs before it opens, and the tab that it belongs under. */
export const TABS = [
  { name: 'index', href: '/', icon: 'home' },
  { name: 'timeline', href: '/timeline', icon: 'flag' },
  { name: 'notes', href: '/notes', icon: 'book' },
  { name: 'community', href: '/community', icon: 'chatbubbles' },
  { name: 'more', href: '/more', icon: 'grid' },
] as const;

type TabName = (typeof TABS)[number]['name'];

/** What the device holds. Exactly one is true at a time. */
export type SavedData = 'soldier' | 'noSoldier' | 'unreadable';

interface RouteRule {
  opensWith: SavedData | 'anything';
  tab: TabName;
}

/** By the first part of the address. A route that is not listed needs a soldier and is under More. */
const ROUTES: Record<string, Partial<RouteRule>> = {
  onboarding: { opensWith: 'noSoldier' },
  recovery: { opensWith: 'unreadable' },

  profile: { tab: 'index' },
  card: { tab: 'index' },
  explain: { tab: 'index' },
  figures: { tab: 'index' },
  checklist: { tab: 'index' },
  'phone-hours': { tab: 'index' },
  follow: { tab: 'index', opensWith: 'anything' },
  f: { tab: 'index', opensWith: 'anything' },
  join: { tab: 'index', opensWith: 'anything' },
  returning: { tab: 'index', opensWith: 'anything' },
  cheers: { tab: 'index', opensWith: 'anything' },
  letters: { tab: 'index', opensWith: 'anything' },
  letter: { tab: 'index', opensWith: 'anything' },
  'letter-write': { tab: 'index', opensWith: 'anything' },
  book: { tab: 'index', opensWith: 'anything' },
  event: { tab: 'timeline' },
  call: { tab: 'notes' },
  cycle: { tab: 'notes' },
  activity: { tab: 'community', opensWith: 'anything' },
  post: { tab: 'community', opensWith: 'anything' },
  write: { tab: 'community', opensWith: 'anything' },

  '+not-found': { opensWith: 'anything' },
  about: { opensWith: 'anything' },
  account: { opensWith: 'anything' },
  deals: { opensWith: 'anything' },
  games: { opensWith: 'anything' },
  licences: { opensWith: 'anything' },
  operator: { opensWith: 'anything' },
  'operator-deal': { opensWith: 'anything' },
  'operator-item': { opensWith: 'anything' },
  privacy: { opensWith: 'anything' },
  restore: { opensWith: 'anything' },
  settings: { opensWith: 'anything' },
  shop: { opensWith: 'anything' },
  'sign-in': { opensWith: 'anything' },
  terms: { opensWith: 'anything' },
};

/** Takes a route's name (`post/[id]`) or its address (`/post/12`). */
function ruleOf(route: string): RouteRule {
  return { opensWith: 'soldier', tab: 'more', ...ROUTES[route.split(/[/?#]/).find(Boolean) ?? ''] };
}

export function isOpen(route: string, saved: SavedData): boolean {
  return [saved, 'anything'].includes(ruleOf(route).opensWith);
}

export const START = { soldier: '/', noSoldier: '/onboarding', unreadable: '/recovery' } as const;

export function tabOf(path: string): TabName {
  return TABS.find(({ href }) => href === path)?.name ?? ruleOf(path).tab;
}
