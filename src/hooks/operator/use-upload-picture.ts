import type { Media } from '@/device/media/types';
import { notifyError } from '@/hooks/notify';
import { useDevice } from '@/hooks/use-device';
import { useSend } from '@/hooks/use-online';
import { usePickPhoto } from '@/hooks/use-pick-photo';
import { useWords } from '@/hooks/use-words';
import { storedSide, type UploadedImage } from '@/lib/api/images';
import { writingWords } from '@/locales/writing';
import { useUploadImageMutation } from '@/stores/api/images';

async function bytesAt(media: Media, uri: string): Promise<Uint8Array | undefined> {
  const name = await media.keep(uri, 'jpg');
  const file = await media.open(name);
  return file?.read(0, file.size).finally(() => media.remove(name));
}

/** Lets the user pick a photo and uploads it. Gives nothing when they cancelled or were told why not. */
export function useUploadPicture(): () => Promise<UploadedImage | undefined> {
  const t = useWords(writingWords);
  const { media } = useDevice();
  const pick = usePickPhoto();
  const send = useSend();
  const [uploadImage] = useUploadImageMutation();

  return async () => {
    const picked = await pick(storedSide);
    if (!picked) return undefined;
    const bytes = await bytesAt(media, picked.uri).catch(() => undefined);
    if (!bytes) return void notifyError(t('photo.notKept'));
    return (await send(uploadImage(bytes)))?.data;
  };
}
