/** Edits the user's own post named by `?post=`, or her comment on it named by `&comment=`. */
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useController } from 'react-hook-form';

import { RequestNotice, RequestState } from '@/components/online/request-state';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { FormText } from '@/components/ui/form';
import { CheckRow } from '@/components/ui/row';
import { Screen } from '@/components/ui/screen';
import { Loading, Notice } from '@/components/ui/states';
import { useEditForm } from '@/hooks/community/use-edit-form';
import { useThread } from '@/hooks/community/use-posts';
import { useOnline } from '@/hooks/use-online';
import { useWords } from '@/hooks/use-words';
import type { Comment, Post } from '@/lib/api/posts';
import { isPost } from '@/lib/community/writing';
import { commonWords } from '@/locales/common';
import { writingWords } from '@/locales/writing';

import { BoardField } from './board-field';
import { Gone } from './thread';

function EditForm({ writing }: { writing: Post | Comment }): ReactNode {
  const t = useWords(writingWords);
  const common = useWords(commonWords);
  const online = useOnline();
  const { control, limit, warning, submit } = useEditForm(writing);
  const { field: board } = useController({ control, name: 'board' });
  const { field: dropPhoto } = useController({ control, name: 'dropPhoto' });
  const post = isPost(writing) ? writing : undefined;

  return (
    <Screen
      title={common('edit')}
      footer={<Button kind="main" label={common('save')} disabled={!online} onPress={submit} />}>
      <RequestNotice />
      {post && <BoardField value={board.value} onChange={board.onChange} />}
      <FormText
        control={control}
        name="text"
        label={t(post ? 'text' : 'comment')}
        hint={t('edit.hint')}
        limit={limit}
        multiline
        style={{ minHeight: 200 }}
      />
      {warning && <Notice kind="warning" icon="lock-closed-outline" text={warning} />}
      {post?.imageUrl ? (
        <Card ruled>
          <CheckRow
            title={t('photo.remove')}
            value={dropPhoto.value}
            onChange={dropPhoto.onChange}
          />
        </Card>
      ) : null}
    </Screen>
  );
}

export function EditScreen(): ReactNode {
  const t = useWords(commonWords);
  const { post: id = '', comment: commentId } = useLocalSearchParams<{
    post?: string;
    comment?: string;
  }>();
  const { post, comments, gone } = useThread(id, commentId);
  const found = commentId
    ? comments.pages.flatMap(({ items }) => items).find((each) => each.id === commentId)
    : post;
  // The form starts from a fresh answer, and stays with its text whatever later ones say.
  const [opened, setOpened] = useState<Post | Comment>();
  if (!opened && found?.mine && !gone && !comments.fetching) setOpened(found);

  if (opened) return <EditForm writing={opened} />;
  return (
    <Screen title={t('edit')}>
      {gone ? (
        <Gone />
      ) : (
        <RequestState remote={comments}>
          {() => (comments.fetching ? <Loading /> : <Gone />)}
        </RequestState>
      )}
    </Screen>
  );
}
