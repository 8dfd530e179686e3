import { useEffect } from 'react';
import { type Control, useFormState, useWatch } from 'react-hook-form';

import { useZodForm } from '@/hooks/use-form';
import { useSend } from '@/hooks/use-online';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { type Comment, newCommentSchema } from '@/lib/api/posts';
import { useWriteCommentMutation } from '@/stores/api/posts';
import { commentTyped } from '@/stores/slices/draft';

import { usePostingCheck } from './use-posting-check';

interface CommentForm {
  control: Control<{ text: string }>;
  sending: boolean;
  submit(): Promise<void>;
}

/** A comment on one post, kept as a draft while it is typed. */
export function useCommentForm(postId: string, onPosted: (comment: Comment) => void): CommentForm {
  const dispatch = useAppDispatch();
  const send = useSend();
  const { mayPost, tellPosted } = usePostingCheck();
  const [writeComment] = useWriteCommentMutation();
  const unsent = useAppSelector(
    ({ draft }) => draft.comments.find((each) => each.postId === postId)?.text ?? ''
  );
  const { control, handleSubmit, reset } = useZodForm(newCommentSchema, { text: unsent });
  const { isSubmitting } = useFormState({ control });
  const typed = useWatch({ control, name: 'text' });
  useEffect(() => void dispatch(commentTyped({ postId, text: typed })), [dispatch, postId, typed]);

  const submit = handleSubmit(async ({ text }) => {
    const sent = (await mayPost(text)) && (await send(writeComment({ postId, text })));
    if (!sent) return;
    // The form may be gone by now, and its draft must go all the same.
    dispatch(commentTyped({ postId, text: '' }));
    reset({ text: '' });
    tellPosted(sent.data);
    onPosted(sent.data);
  });

  return { control, sending: isSubmitting, submit };
}
