/** The browser's print view, of a frame in which no script can run. */
import { Asset } from 'expo-asset';

import { FONT_FILES } from '@/constants/font-files';

import type { Printer } from './types';

/** Spares laying out hundreds of pages for a screen that never shows them. */
const PRINT_ONLY = '<style media="screen">body { display: none; }</style>';

// Safari returns from `print` before it has read the page, so the frame stays until the next one.
let last: HTMLIFrameElement | undefined;

function discard(): void {
  last?.remove();
  last = undefined;
}

export const printer: Printer = {
  fontUrl: async () => Asset.fromModule(FONT_FILES['GowunBatang-Regular']).uri,

  async print({ html }) {
    discard();
    const frame = (last = document.createElement('iframe'));
    frame.setAttribute('sandbox', 'allow-same-origin allow-modals');
    frame.style.cssText = 'position:fixed;width:0;height:0;border:0;visibility:hidden';
    frame.srcdoc = html.replace('</head>', `${PRINT_ONLY}</head>`);
    await new Promise((resolve) => {
      frame.addEventListener('load', resolve, { once: true });
      document.body.append(frame);
    });
    await Promise.allSettled([...(frame.contentDocument?.fonts ?? [])].map((font) => font.load()));
    frame.contentWindow?.print();
  },

  discard,
};
