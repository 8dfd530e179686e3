/** The cards that can be made, and their shapes. */
export type CardKind = 'photo' | 'number' | 'grid' | 'occasion' | 'lookBack';

/** Every card is saved this many pixels wide. */
export const CARD_WIDTH = 1080;

/** The height in pixels of each shape. */
export const CARD_HEIGHTS = { '9:16': 1920, '4:5': 1350, '1:1': 1080 };
export type CardShape = keyof typeof CARD_HEIGHTS;

/** The photo's frame on each shape, as width ÷ height. */
export const CARD_PHOTO_RATIOS: Record<CardShape, number> = { '9:16': 1, '4:5': 1.1, '1:1': 1.45 };
