/** The foot of a post: the comment field, or the step that stands before it. */
import { router } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';

import { SuspendedNotice } from '@/components/online/suspended-notice';
import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { FormText } from '@/components/ui/form';
import { usePostingCheck } from '@/hooks/community/use-posting-check';
import { useAccount } from '@/hooks/use-account';
import { useZodForm } from '@/hooks/use-form';
import { useOnline, useSend } from '@/hooks/use-online';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { useWords } from '@/hooks/use-words';
import { type Comment, COMMENT_MAX, newCommentSchema } from '@/lib/api/posts';
import { communityWords } from '@/locales/community';
import { useWriteCommentMutation } from '@/stores/api/posts';
import { commentTyped } from '@/stores/slices/draft';

import { HouseRules } from './house-rules';

interface CommentBoxProps {
  postId: string;
  onPosted: (comment: Comment) => void;
}

function CommentForm({ postId, onPosted }: CommentBoxProps): ReactNode {
  const t = useWords(communityWords);
  const dispatch = useAppDispatch();
  const online = useOnline();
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

  return (
    <FormText
      control={control}
      name="text"
      label={t('comment')}
      placeholder={t('comment.placeholder')}
      limit={COMMENT_MAX}
      multiline
      scrollEnabled
      readOnly={isSubmitting}
      style={{ minHeight: 44, maxHeight: 120 }}
      trailing={
        <Button kind="quiet" label={t('comment.send')} disabled={!online} onPress={submit} />
      }
    />
  );
}

function RulesFirst(): ReactNode {
  const t = useWords(communityWords);
  const online = useOnline();
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  return (
    <>
      <Button label={t('comment.terms')} disabled={!online} onPress={() => setOpen(true)} />
      {open && (
        <Dialog title={t('terms.title')} onClose={close}>
          <HouseRules onNavigate={close} />
        </Dialog>
      )}
    </>
  );
}

export function CommentBox(props: CommentBoxProps): ReactNode {
  const t = useWords(communityWords);
  const me = useAccount();
  const online = useOnline();
  if (!me) {
    const signIn = (): void => router.push('/sign-in');
    return <Button label={t('comment.signIn')} disabled={!online} onPress={signIn} />;
  }
  if (me.suspended) return <SuspendedNotice />;
  return me.termsAccepted ? <CommentForm {...props} /> : <RulesFirst />;
}
