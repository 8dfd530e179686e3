/** The foot of a post: the comment field, or the step that stands before it. */
import { type ReactNode, type Ref, useImperativeHandle, useRef, useState } from 'react';
import { type TextInput, View } from 'react-native';

import { SuspendedNotice } from '@/components/online/suspended-notice';
import { Button, IconButton } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { TextField } from '@/components/ui/field';
import { Icon } from '@/components/ui/icon';
import { Txt } from '@/components/ui/txt';
import { useOpenSignIn } from '@/hooks/account/use-sign-in-first';
import { useCommentForm } from '@/hooks/community/use-comment-form';
import { useAccount } from '@/hooks/use-account';
import { useOnline } from '@/hooks/use-online';
import { useWords } from '@/hooks/use-words';
import { type Comment, COMMENT_MAX } from '@/lib/api/posts';
import type { Draft } from '@/lib/community/draft';
import { writingWords } from '@/locales/writing';

import { HouseRules } from './house-rules';
import { ArrivedNotice, SignatureMarks } from './signature-marks';

export interface Answerer {
  answer(comment: Draft['answering']): void;
}

interface CommentBoxProps {
  postId: string;
  onPosted: (comment: Comment) => void;
  ref: Ref<Answerer>;
}

function CommentForm({ uid, postId, onPosted, ref }: CommentBoxProps & { uid: string }): ReactNode {
  const t = useWords(writingWords);
  const online = useOnline();
  const form = useCommentForm(uid, postId, onPosted);
  const { text, answering } = form.draft;
  const input = useRef<TextInput>(null);
  useImperativeHandle(ref, () => ({
    answer(comment) {
      form.answer(comment);
      input.current?.focus();
    },
  }));

  return (
    <>
      <ArrivedNotice form={form} />
      {answering && (
        <View className="-mt-3 flex-row items-center gap-2 border-b border-rule">
          <Icon name="return-down-forward" size={16} tone="accent" />
          <Txt kind="label" tone="accent" className="flex-1">
            {t('reply.to', { name: answering.name })}
          </Txt>
          <IconButton
            icon="close"
            tone="faint"
            label={t('reply.cancel')}
            onPress={() => form.answer(null)}
          />
        </View>
      )}
      <TextField
        ref={input}
        label={t('comment')}
        badge={
          <View className="-my-3 -mr-2 flex-1">
            <SignatureMarks form={form} />
          </View>
        }
        placeholder={t('comment.placeholder', { limit: COMMENT_MAX })}
        value={text}
        onChange={(typed) => form.change({ text: typed })}
        error={form.problem}
        multiline
        scrollEnabled
        readOnly={form.sending}
        style={{ minHeight: 44, maxHeight: 120 }}
        trailing={
          <Button kind="quiet" label={t('comment.send')} disabled={!online} onPress={form.submit} />
        }
      />
    </>
  );
}

function RulesFirst({ ref }: Pick<CommentBoxProps, 'ref'>): ReactNode {
  const t = useWords(writingWords);
  const online = useOnline();
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  useImperativeHandle(ref, () => ({ answer: () => setOpen(true) }));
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

export function CommentBox({ ref, ...box }: CommentBoxProps): ReactNode {
  const t = useWords(writingWords);
  const me = useAccount();
  const online = useOnline();
  const openSignIn = useOpenSignIn();
  if (!me)
    return <Button label={t('comment.signIn')} disabled={!online} onPress={() => openSignIn()} />;
  if (me.suspended) return <SuspendedNotice />;
  return me.termsAccepted ? (
    <CommentForm key={me.uid} ref={ref} uid={me.uid} {...box} />
  ) : (
    <RulesFirst ref={ref} />
  );
}
