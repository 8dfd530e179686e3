/** Photos from the user's library, made upright, small and free of metadata. */
import type { Area, Size } from '@/lib/pictures/size';

export interface Picture extends Size {
  /** Temporary: the media store keeps a picture for good. */
  uri: string;
}

export type PictureFormat = 'jpeg' | 'png';
export type PictureProblem = 'notImage' | 'damaged' | 'tooLarge';

/** The longest that a side may be, which can depend on the photo's shape. */
export type Side = number | ((photo: Size) => number);

export interface Pictures {
  /** Opens the system's picker, which needs no permission, and fits the photo within `side`. */
  pick(side: Side, format?: PictureFormat): Promise<Picture | PictureProblem | 'cancelled'>;
  crop(picture: Picture, area: Area, side: number, format?: PictureFormat): Promise<Picture>;
}
