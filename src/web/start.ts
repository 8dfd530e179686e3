/** The script inside the page: it paints the countdown first and only then starts the app. */
import { drawSplash } from './splash';

/** Set by the build: the app's scripts, in order. */
declare const SCRIPTS: string[];

const splash = document.getElementById('splash')!;
const root = document.getElementById('root')!;

function load(): void {
  for (const src of SCRIPTS) {
    document.body.append(Object.assign(document.createElement('script'), { src, async: false }));
  }
}

let counting = false;
try {
  counting = drawSplash(splash);
} catch {
  // The app explains unreadable state.
}

// A frame's callback runs before its paint, and a hidden window has no frames.
if (counting && !document.hidden) requestAnimationFrame(() => setTimeout(load));
else load();

new MutationObserver((_, observer) => {
  if (!root.querySelector('h1, button')) return;
  splash.remove();
  observer.disconnect();
}).observe(root, { childList: true, subtree: true });
