/** A post's draft, with its photo. */
import { notifyError } from '@/hooks/notify';
import { useCloseWhenDone } from '@/hooks/use-close-when-done';
import { useDevice } from '@/hooks/use-device';
import { useSend } from '@/hooks/use-online';
import { usePickPhoto } from '@/hooks/use-pick-photo';
import { useWords } from '@/hooks/use-words';
import { storedSide } from '@/lib/api/images';
import type { Post, Rewarded } from '@/lib/api/posts';
import type { Board } from '@/lib/community/boards';
import { BLANK_DRAFT, type Draft } from '@/lib/community/draft';
import { writingWords } from '@/locales/writing';
import { useUploadImageMutation } from '@/stores/api/images';
import { NEW_POST, useWritePostMutation } from '@/stores/api/posts';

import { type DraftForm, useDraft } from './use-draft';

interface PostDraft extends DraftForm {
  addPhoto(): Promise<void>;
  submit(): Promise<void>;
}

export function usePostDraft(uid: string, firstBoard: Board): PostDraft {
  const t = useWords(writingWords);
  const { media } = useDevice();
  const pick = usePickPhoto();
  const send = useSend();
  const close = useCloseWhenDone('/community');
  const [uploadImage] = useUploadImageMutation();
  const [writePost] = useWritePostMutation(NEW_POST);
  const { sendBy, ...form } = useDraft(uid, { ...BLANK_DRAFT, board: firstBoard });

  async function upload(photo: NonNullable<Draft['photo']>): Promise<string | undefined> {
    if (photo.uploadedId) return photo.uploadedId;
    const bytes = await media
      .open(photo.name)
      .then((file) => file?.read(0, file.size))
      .catch(() => undefined);
    if (!bytes) return void notifyError(t('photo.lost'));
    const uploadedId = (await send(uploadImage(bytes)))?.data.id;
    if (uploadedId) form.change({ photo: { ...photo, uploadedId } });
    return uploadedId;
  }

  async function deliver(draft: Draft & { key: string }): Promise<Rewarded<Post> | undefined> {
    const { key: draftId, text, anonymous, badge, board, photo } = draft;
    const imageId = photo ? await upload(photo) : undefined;
    if (photo && !imageId) return undefined;
    const call = writePost({ draftId, text, anonymous, badge, board, imageId });
    if (photo && (await call).error?.code === 'imageExpired') {
      form.change({ photo: { name: photo.name } });
    }
    return (await send(call))?.data;
  }

  return {
    ...form,

    async addPhoto() {
      const picked = await pick(storedSide);
      if (!picked) return;
      await media.keep(picked.uri, 'jpg').then(
        (name) => form.change({ photo: { name } }),
        () => notifyError(t('photo.notKept'))
      );
    },

    async submit() {
      if (await sendBy(deliver)) close();
    },
  };
}
