import { drawElement, PIXELS_A_POINT } from './draw-element';
import type { Gallery } from './types';

const pngFile = (parts: Blob[], name: string): File => new File(parts, name, { type: 'image/png' });

export const gallery: Gallery = {
  pixelsAPoint: PIXELS_A_POINT,
  snapshot: (view) => drawElement(view as unknown as HTMLElement),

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
