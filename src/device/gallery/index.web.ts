import type { Gallery } from './types';

const PIXELS_A_POINT = 3;

const pngFile = (parts: Blob[], name: string): File => new File(parts, name, { type: 'image/png' });

export const gallery: Gallery = {
  // react-native-view-shot wraps the same library here, but cannot draw finer than the screen.
  async snapshot(view) {
    const [{ default: draw }] = await Promise.all([import('html2canvas'), document.fonts.ready]);
    const target = view as unknown as HTMLElement;
    const canvas = await draw(target, {
      scale: PIXELS_A_POINT,
      logging: false,
      // Fills the sliver that is left when the view's size is not a whole number.
      backgroundColor: getComputedStyle(target).backgroundColor,
      // It copies the page before it draws, so it is spared the screens behind a dialog.
      ignoreElements: (each) => each.matches('body > div') && !each.contains(target),
      // A canvas has no tabular digits, and would leave gaps in numbers laid out with them.
      onclone: (_, copy) =>
        copy.querySelectorAll('div, span').forEach((text) => {
          (text as HTMLElement).style.fontVariant = 'normal';
        }),
    });
    return canvas.toDataURL('image/png');
  },

  async save(uri, name) {
    Object.assign(document.createElement('a'), { href: uri, download: name }).click();
    return 'downloaded';
  },

  canShare: async () => navigator.canShare?.({ files: [pngFile([], 'majung.png')] }) ?? false,

  async share(uri, name) {
    const blob = await (await fetch(uri)).blob();
    await navigator.share({ files: [pngFile([blob], name)] }).catch((error: Error) => {
      if (error.name !== 'AbortError') throw error;
    });
  },
};
