import { useSend } from '@/hooks/use-online';
import type { Comment } from '@/lib/api/posts';
import { BLANK_DRAFT, type Draft } from '@/lib/community/draft';
import { useWriteCommentMutation } from '@/stores/api/posts';

import { type DraftForm, useDraft } from './use-draft';

interface CommentForm extends DraftForm {
  /** Makes it a reply, or with null a comment again. */
  answer(comment: Draft['answering']): void;
  submit(): Promise<void>;
}

/** A comment or reply on one post, kept as a draft while it is typed. */
export function useCommentForm(
  uid: string,
  postId: string,
  onPosted: (comment: Comment) => void
): CommentForm {
  const send = useSend();
  const [writeComment] = useWriteCommentMutation();
  const { sendBy, ...form } = useDraft(uid, { ...BLANK_DRAFT, postId });

  return {
    ...form,
    answer: (answering) => void form.change({ answering, ...(form.arrived && { key: null }) }),
    async submit() {
      const posted = await sendBy<Comment>(async ({ key, text, anonymous, badge, answering }) => {
        const comment = { draftId: key, text, anonymous, badge, parentId: answering?.id };
        return (await send(writeComment({ postId, ...comment })))?.data;
      });
      if (posted) onPosted(posted);
    },
  };
}
