/** Every icon and the splash, from the two drawings in assets/art. */
import sharp, { type OverlayOptions, type Sharp } from 'sharp';

interface Icon {
  side: number;
  /** The lantern's height as a share of the side; 0 leaves it out. */
  lantern: number;
  /** The ground's corner radius as a share of the side. Without it there is no ground. */
  corner?: number;
  white?: boolean;
}

// An adaptive icon is safe within a circle of 66 of its 108 dp, a maskable one within 80%.
const ICONS: Record<string, Icon> = {
  'assets/images/icon.png': { side: 1024, lantern: 0.76, corner: 0 },
  'assets/images/adaptive-foreground.png': { side: 432, lantern: 0.5 },
  'assets/images/adaptive-background.png': { side: 432, lantern: 0, corner: 0 },
  'assets/images/adaptive-monochrome.png': { side: 432, lantern: 0.46, white: true },
  'assets/images/notification.png': { side: 96, lantern: 0.96, white: true },
  'assets/images/splash.png': { side: 640, lantern: 0.68, corner: 0.5 },
  'public/icon-32.png': { side: 32, lantern: 0.9, corner: 0.2 },
  'public/icon-192.png': { side: 192, lantern: 0.76, corner: 0.2 },
  'public/icon-512.png': { side: 512, lantern: 0.76, corner: 0.2 },
  'public/icon-maskable.png': { side: 512, lantern: 0.64, corner: 0 },
};

const drawing = (name: string, side: number): Sharp =>
  sharp(`assets/art/${name}.svg`).resize(2 * Math.round(side / 2));

const square = (side: number, corner: number): Buffer =>
  Buffer.from(
    `<svg width="${side}" height="${side}"><rect width="100%" height="100%" rx="${side * corner}" fill="white"/></svg>`
  );

export async function renderIcons(): Promise<void> {
  for (const [file, { side, lantern, corner, white }] of Object.entries(ICONS)) {
    const layers: OverlayOptions[] = [];
    if (corner !== undefined) {
      const glow = await drawing('glow', side).toBuffer();
      layers.push({ input: square(side, corner) }, { input: glow, blend: 'in' });
    }
    if (lantern) layers.push({ input: await drawing('lantern', side * lantern).toBuffer() });
    if (white) layers.push({ input: square(side, 0), blend: 'in' });

    const blank = { width: side, height: side, channels: 4, background: 'transparent' } as const;
    const icon = sharp(await sharp({ create: blank }).composite(layers).png().toBuffer());
    // The App Store refuses an icon that has an alpha channel.
    await (corner === 0 ? icon.removeAlpha() : icon).png({ compressionLevel: 9 }).toFile(file);
  }
}
