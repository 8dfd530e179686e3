import type { Media } from '../media/types';

/** Where each photo can be read from, by its name. One that cannot be found is left out. */
export async function locatePhotos(
  media: Media,
  names: readonly string[]
): Promise<Record<string, string>> {
  const uris = await Promise.all(names.map((name) => media.locate(name).catch(() => null)));
  return Object.fromEntries(
    names.flatMap((name, index) => (uris[index] ? [[name, uris[index]]] : []))
  );
}
