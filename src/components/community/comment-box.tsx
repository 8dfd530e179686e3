/** The foot of a post: the comment field, or the step that stands before it. */
import { type ReactNode, useState } from 'react';

import { SuspendedNotice } from '@/components/online/suspended-notice';
import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { FormText } from '@/components/ui/form';
import { useOpenSignIn } from '@/hooks/account/use-sign-in-first';
import { useCommentForm } from '@/hooks/community/use-comment-form';
import { useAccount } from '@/hooks/use-account';
import { useOnline } from '@/hooks/use-online';
import { useWords } from '@/hooks/use-words';
import { type Comment, COMMENT_MAX } from '@/lib/api/posts';
import { communityWords } from '@/locales/community';

import { HouseRules } from './house-rules';

interface CommentBoxProps {
  postId: string;
  onPosted: (comment: Comment) => void;
}

function CommentForm({ postId, onPosted }: CommentBoxProps): ReactNode {
  const t = useWords(communityWords);
  const online = useOnline();
  const { control, sending, submit } = useCommentForm(postId, onPosted);

  return (
    <FormText
      control={control}
      name="text"
      label={t('comment')}
      placeholder={t('comment.placeholder')}
      limit={COMMENT_MAX}
      multiline
      scrollEnabled
      readOnly={sending}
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
  const openSignIn = useOpenSignIn();
  if (!me) {
    const signIn = (): void => openSignIn();
    return <Button label={t('comment.signIn')} disabled={!online} onPress={signIn} />;
  }
  if (me.suspended) return <SuspendedNotice />;
  return me.termsAccepted ? <CommentForm {...props} /> : <RulesFirst />;
}
