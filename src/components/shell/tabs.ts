/** The five places of the main menu, by route name. */
export const TABS = [
  { name: 'index', href: '/', icon: 'home' },
  { name: 'timeline', href: '/timeline', icon: 'flag' },
  { name: 'notes', href: '/notes', icon: 'book' },
  { name: 'community', href: '/community', icon: 'chatbubbles' },
  { name: 'more', href: '/more', icon: 'grid' },
] as const;

type TabName = (typeof TABS)[number]['name'];

const PARENT_TABS: Partial<Record<string, TabName>> = {
  '/profile': 'index',
  '/explain': 'index',
  '/soldier-new': 'index',
  '/follow': 'index',
  '/event': 'timeline',
  '/call': 'notes',
  '/cycle': 'notes',
  '/post': 'community',
  '/write': 'community',
};

/** The tab that a screen belongs under. More holds whatever no other tab does. */
export function tabOf(path: string): TabName {
  const screen = `/${path.split('/')[1]}`;
  return TABS.find(({ href }) => href === screen)?.name ?? PARENT_TABS[screen] ?? 'more';
}
