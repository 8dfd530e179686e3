/** The script inside the page: it paints the countdown first and only then starts the app. */
import { drawSplash } from './splash';

/** Set by the build: the script that holds Home, and the one with every other screen. */
declare const SCRIPTS: { first: string; later: string };

const splash = document.getElementById('splash')!;
const root = document.getElementById('root')!;

let counting = false;
try {
  counting = drawSplash(splash);
} catch {
  // The app explains unreadable state.
}

if (!counting) splash.className = 'waiting';

const add = (tag: string, properties: object): void =>
  document.body.append(Object.assign(document.createElement(tag), properties));
const preloadLater = (): void => add('link', { rel: 'preload', as: 'script', href: SCRIPTS.later });
// Any first screen but Home is in the later script, which then arrives while the app starts.
const load = (): void =>
  add('script', { src: SCRIPTS.first, onload: counting ? null : preloadLater });

// A frame's callback runs before its paint, and a hidden window has no frames.
if (counting && !document.hidden) requestAnimationFrame(() => setTimeout(load));
else load();

new MutationObserver((_, observer) => {
  if (!root.querySelector('h1, button')) return;
  splash.remove();
  observer.disconnect();
}).observe(root, { childList: true, subtree: true });
