/** The sizes of pictures, in whole pixels. */
export interface Size {
  width: number;
  height: number;
}

export interface Area extends Size {
  x: number;
  y: number;
}

/** A photo is decoded whole before it is shrunk, at four bytes a pixel. */
export const MAX_MEGAPIXELS = 120;

export function isTooLarge({ width, height }: Size): boolean {
  return width * height > MAX_MEGAPIXELS * 1e6;
}

/** 8000 × 6000 within 1600 is 1600 × 1200. A smaller picture keeps its size. */
export function fitWithin({ width, height }: Size, side: number): Size {
  const scale = Math.min(1, side / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
