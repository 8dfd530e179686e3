/** Liking, saving and pinning. */
import { useSignInFirst } from '@/hooks/account/use-sign-in-first';
import { notify } from '@/hooks/notify';
import { useSend } from '@/hooks/use-online';
import { useWords } from '@/hooks/use-words';
import type { Target } from '@/lib/api/moderation';
import { communityWords } from '@/locales/community';
import { useSetLikedMutation, useSetPinnedMutation, useSetSavedMutation } from '@/stores/api/posts';

export function useLikeToggle(target: Target, postId: string, liked = false): () => unknown {
  const send = useSend();
  const [setLiked] = useSetLikedMutation();
  return useSignInFirst(`like/${target.kind}/${target.targetId}`, () =>
    send(setLiked({ ...target, postId, liked: !liked }))
  );
}

export function useSaveToggle(id: string, saved = false): () => unknown {
  const t = useWords(communityWords);
  const send = useSend();
  const [setSaved] = useSetSavedMutation();
  return useSignInFirst(`save/${id}`, async () => {
    if (await send(setSaved({ id, saved: !saved }))) notify(t(saved ? 'unsave.done' : 'save.done'));
  });
}

export function usePinToggle(id: string, pinned = false): () => Promise<void> {
  const t = useWords(communityWords);
  const send = useSend();
  const [setPinned] = useSetPinnedMutation();
  return async () => {
    if (await send(setPinned({ id, pinned: !pinned })))
      notify(t(pinned ? 'unpin.done' : 'pin.done'));
  };
}
