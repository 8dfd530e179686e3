/** The five places of the main menu, by route name. */
export const TABS = [
  { name: 'index', href: '/', icon: 'home' },
  { name: 'timeline', href: '/timeline', icon: 'flag' },
  { name: 'notes', href: '/notes', icon: 'book' },
  { name: 'community', href: '/community', icon: 'chatbubbles' },
  { name: 'more', href: '/more', icon: 'grid' },
] as const;
