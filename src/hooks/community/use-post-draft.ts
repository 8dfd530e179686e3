/** The draft's photo, and sending the draft so that no failure loses it and no retry doubles it. */
import { randomUUID } from 'expo-crypto';

import { notifyError } from '@/hooks/notify';
import { useDevice } from '@/hooks/use-device';
import { useSend } from '@/hooks/use-online';
import { usePickPhoto } from '@/hooks/use-pick-photo';
import { useAppSelector, useAppStore } from '@/hooks/use-store';
import { useWords } from '@/hooks/use-words';
import { IMAGE_SIDE } from '@/lib/api/images';
import type { Post, Rewarded } from '@/lib/api/posts';
import type { Draft } from '@/lib/community/draft';
import { communityWords } from '@/locales/community';
import { useUploadImageMutation } from '@/stores/api/images';
import { useWritePostMutation } from '@/stores/api/posts';
import { photoSet, postSent, postTried } from '@/stores/slices/draft';

interface PostDraft {
  draft: Draft;
  addPhoto(): Promise<void>;
  removePhoto(): void;
  /** Gives nothing when it failed and the user was told why. */
  publish(text: string): Promise<Rewarded<Post> | undefined>;
}

export function usePostDraft(): PostDraft {
  const t = useWords(communityWords);
  const { media } = useDevice();
  const { dispatch, keeper } = useAppStore();
  const draft = useAppSelector((state) => state.draft);
  const pick = usePickPhoto();
  const send = useSend();
  const [uploadImage] = useUploadImageMutation();
  const [writePost] = useWritePostMutation();

  async function upload(photo: NonNullable<Draft['photo']>): Promise<string | undefined> {
    if (photo.uploadedId) return photo.uploadedId;
    const bytes = await media
      .open(photo.name)
      .then((file) => file?.read(0, file.size))
      .catch(() => undefined);
    if (!bytes) return void notifyError(t('photo.lost'));
    const uploadedId = (await send(uploadImage(bytes)))?.data.id;
    if (uploadedId) dispatch(photoSet({ ...photo, uploadedId }));
    return uploadedId;
  }

  return {
    draft,

    async addPhoto() {
      const picked = await pick(IMAGE_SIDE);
      if (!picked) return;
      await media.keep(picked.uri, 'jpg').then(
        (name) => dispatch(photoSet({ name })),
        () => notifyError(t('photo.notKept'))
      );
    },

    removePhoto: () => void dispatch(photoSet(null)),

    async publish(text) {
      const { photo, tried } = draft;
      const imageId = photo ? await upload(photo) : undefined;
      if (photo && !imageId) return undefined;

      const key = tried?.text === text && tried.imageId === imageId ? tried.key : randomUUID();
      dispatch(postTried({ key, text, imageId }));
      await keeper.flush();
      const call = writePost({ text, imageId, key });
      const sent = await send(call);
      if (sent) dispatch(postSent());
      else if (photo && (await call).error?.code === 'imageExpired') {
        dispatch(photoSet({ name: photo.name }));
      }
      return sent?.data;
    },
  };
}
