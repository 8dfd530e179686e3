/**
 * A PNG of part of the page. react-native-view-shot wraps the same library in a browser, but passes
 * it no options. html2canvas copies the page into a frame, measures it there, and draws it.
 */
export const PIXELS_A_POINT = 3;

/** The service worker does not serve that frame, so offline it would measure in a system font. */
async function lendFonts(frame: Document): Promise<void> {
  const faces = [...document.styleSheets]
    .flatMap((sheet) => [...sheet.cssRules])
    .filter((rule) => rule instanceof CSSFontFaceRule);
  await Promise.allSettled(
    faces.map(async ({ style }) => {
      const family = style.getPropertyValue('font-family');
      const address = /url\("(.+?)"\)/.exec(style.getPropertyValue('src'))![1]!;
      const bytes = await (await fetch(address)).arrayBuffer();
      frame.fonts.add(await new FontFace(family, bytes).load());
    })
  );
}

export async function drawElement(target: HTMLElement): Promise<string> {
  const [{ default: draw }] = await Promise.all([import('html2canvas'), document.fonts.ready]);
  const canvas = await draw(target, {
    scale: PIXELS_A_POINT,
    logging: false,
    // Fills the sliver that is left when the view's size is not a whole number.
    backgroundColor: getComputedStyle(target).backgroundColor,
    // The screens behind a dialog need no copy.
    ignoreElements: (each) => each.matches('body > div') && !each.contains(target),
    async onclone(frame, copy) {
      // A preview shows the view scaled, and perhaps between two pixels.
      const { style } = copy.parentElement!;
      if (style.transform)
        Object.assign(style, { transform: 'none', position: 'fixed', top: 0, left: 0 });
      // A canvas has no tabular digits, and would leave gaps in numbers laid out with them.
      for (const text of copy.querySelectorAll<HTMLElement>('div, span')) {
        text.style.fontVariant = 'normal';
      }
      await lendFonts(frame);
    },
  });
  return canvas.toDataURL('image/png');
}
