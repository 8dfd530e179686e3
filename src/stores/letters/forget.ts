import type { Device } from '@/device';

import { lettersForgotten, savedLetters } from '../slices/letters';
import type { AppStore } from '../store';
import { erasePostbox } from './postbox';

/** At sign-out: erases the letters, the drafts and their photos. Answers whether all of it went. */
export async function forgetLetters(
  { dispatch, getState }: Pick<AppStore, 'dispatch' | 'getState'>,
  device: Device
): Promise<boolean> {
  const photos = savedLetters.mediaNames!(getState().letters);
  dispatch(lettersForgotten());
  const results = await Promise.allSettled([
    erasePostbox(device),
    ...photos.map(device.media.remove),
  ]);
  return results.every(({ status }) => status === 'fulfilled');
}
