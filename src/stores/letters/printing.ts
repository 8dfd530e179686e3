/** Sets one letter for the post, or one volume of the book, from the device's copy. */
import type { Printer } from '@/device/printer/types';
import type { StickerId } from '@/lib/api/cheers';
import type { Letter } from '@/lib/api/letters';
import { A4, A5, type Printout, printoutOf } from '@/lib/letters/print-frame';
import { cheerLine, coverPage, letterPages, type Pair } from '@/lib/letters/print-pages';
import type { Volume } from '@/lib/letters/volumes';
import type { Html } from '@/lib/text/html';

import { photoOf } from './catch-up';
import type { Postbox } from './postbox';
import { openLetter } from './reading';

export interface Press extends Pair {
  postbox: Postbox;
  withId: string;
  printer: Printer;
  stickerName(id: StickerId): string;
}

export interface Typeset {
  printout: Printout;
  /** Photos that neither the device nor the server could give. A note stands in their place. */
  missing: number;
}

async function setLetter(press: Press, letter: Letter): Promise<{ pages: Html; missing: number }> {
  const { postbox, withId } = press;
  const uris = await Promise.all(
    letter.photos.map(({ id }) => photoOf(postbox.copyOf(withId), postbox.call, id))
  );
  return { pages: letterPages(press, letter, uris), missing: uris.filter((uri) => !uri).length };
}

export async function setForPost(press: Press, letter: Letter): Promise<Typeset> {
  const { pages, missing } = await setLetter(press, letter);
  const fontUrl = await press.printer.fontUrl();
  const fileName = `majung-letter-${letter.number}`;
  return { printout: printoutOf({ ...press, fontUrl, fileName, sheet: A4 }, [pages]), missing };
}

/** Throws if a letter can't be had. `onProgress` is given the share that is done. */
export async function setVolume(
  press: Press,
  volume: Volume,
  volumes: number,
  onProgress: (share: number) => void
): Promise<Typeset> {
  const pages = [coverPage(press, volume, volumes)];
  let missing = 0;
  for (const [index, message] of volume.messages.entries()) {
    if (message.kind === 'cheer') {
      pages.push(cheerLine(press, message, press.stickerName(message.stickerId)));
    } else {
      const { data, error } = await openLetter(press.postbox, press.withId, message.id);
      if (error) throw new Error(`A letter could not be read: ${error.code}`);
      const letter = await setLetter(press, data);
      pages.push(letter.pages);
      missing += letter.missing;
    }
    onProgress((index + 1) / volume.messages.length);
  }
  const fontUrl = await press.printer.fontUrl();
  const fileName = `majung-letters-${volume.number}`;
  return { printout: printoutOf({ ...press, fontUrl, fileName, sheet: A5 }, pages), missing };
}
