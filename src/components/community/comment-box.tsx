/** The foot of a post: the comment field, or the step that stands before it. */
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useFormState } from 'react-hook-form';

import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { FormText } from '@/components/ui/form';
import { useAccount } from '@/hooks/use-account';
import { useDiscardGuard, useZodForm } from '@/hooks/use-form';
import { useGoingPublic } from '@/hooks/use-going-public';
import { useOnline, useSend } from '@/hooks/use-online';
import { useWords } from '@/hooks/use-words';
import { COMMENT_MAX, newCommentSchema } from '@/lib/api/posts';
import { communityWords } from '@/locales/community';
import { useWriteCommentMutation } from '@/stores/api/posts';

import { HouseRules } from './house-rules';

interface CommentBoxProps {
  postId: string;
  onPosted: (commentId: string) => void;
}

export function CommentBox({ postId, onPosted }: CommentBoxProps): ReactNode {
  const t = useWords(communityWords);
  const me = useAccount();
  const online = useOnline();
  const send = useSend();
  const { mayPost, tellPosted } = useGoingPublic();
  const [writeComment] = useWriteCommentMutation();
  const [rulesOpen, setRulesOpen] = useState(false);
  const closeRules = (): void => setRulesOpen(false);
  // The form lives above the sign-in step, so a session that ends in mid-comment loses no text.
  const { control, handleSubmit, reset } = useZodForm(newCommentSchema, { text: '' });
  const { isDirty, isSubmitting } = useFormState({ control });
  useDiscardGuard(isDirty);

  const submit = handleSubmit(async ({ text }) => {
    const sent = (await mayPost(text)) && (await send(writeComment({ postId, text })));
    if (!sent) return;
    reset();
    tellPosted(sent.data);
    onPosted(sent.data.id);
  });

  if (!me)
    return (
      <Button
        label={t('comment.signIn')}
        disabled={!online}
        onPress={() => router.push('/sign-in')}
      />
    );
  if (!me.termsAccepted) {
    return (
      <>
        <Button label={t('comment.terms')} disabled={!online} onPress={() => setRulesOpen(true)} />
        {rulesOpen && (
          <Dialog title={t('terms.title')} onClose={closeRules}>
            <HouseRules onLeave={closeRules} />
          </Dialog>
        )}
      </>
    );
  }
  return (
    <FormText
      control={control}
      name="text"
      label={t('comment')}
      placeholder={t('comment.placeholder')}
      limit={COMMENT_MAX}
      multiline
      readOnly={isSubmitting}
      style={{ minHeight: 44, maxHeight: 120 }}
      trailing={
        <Button kind="quiet" label={t('comment.send')} disabled={!online} onPress={submit} />
      }
    />
  );
}
