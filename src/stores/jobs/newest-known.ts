/** How far a list has been told of, so that the open app and the background check tell of each once. */
import type { Device } from '@/device';

/**
 * Answers whether `id` was new. If storage fails, the worst that follows is a second notification.
 * It is not a slice: the background check writes it too, and only the store may write a slice.
 */
export async function markKnown(
  { storage }: Pick<Device, 'storage'>,
  key: `majung.${string}`,
  id: string
): Promise<boolean> {
  const isNew = Number(id) > Number(await storage.read(key).catch(() => null));
  if (isNew) await storage.write([[key, id]]).catch(() => {});
  return isNew;
}
