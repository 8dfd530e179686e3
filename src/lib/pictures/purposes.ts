/** The most pixels along a side of each square picture. */
export const SQUARE_SIDES = {
  background: 1440,
  card: 1080,
  portrait: 256,
  logo: 512,
  /** Fills the largest small widget. */
  widget: 540,
};

export type CropPurpose = keyof typeof SQUARE_SIDES;
