/** Writes a post with one photo. The draft is kept as it is typed, so leaving loses nothing. */
import { type ReactNode, useEffect, useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { Image, View } from 'react-native';

import { NameDialog } from '@/components/account/name-dialog';
import { RequestNotice } from '@/components/online/request-state';
import { Button, IconButton } from '@/components/ui/button';
import { Aside, Card } from '@/components/ui/card';
import { FormText } from '@/components/ui/form';
import { Screen } from '@/components/ui/screen';
import { Notice } from '@/components/ui/states';
import { textColumn, Txt } from '@/components/ui/txt';
import { usePostDraft } from '@/hooks/community/use-post-draft';
import { usePostingCheck } from '@/hooks/community/use-posting-check';
import { useCloseWhenDone } from '@/hooks/use-close-when-done';
import { useZodForm } from '@/hooks/use-form';
import { useMediaUri } from '@/hooks/use-media-uri';
import { useOnline } from '@/hooks/use-online';
import { useAppDispatch } from '@/hooks/use-store';
import { useWords } from '@/hooks/use-words';
import type { Person } from '@/lib/api/common';
import { DAILY_POINTS_CAP, POINTS_FOR } from '@/lib/api/points';
import { newPostSchema, POST_MAX } from '@/lib/api/posts';
import { accountWords } from '@/locales/account';
import { communityWords } from '@/locales/community';
import { postTyped } from '@/stores/slices/draft';

import { Monogram } from './monogram';

const textSchema = newPostSchema.pick({ text: true });

function Signature({ author: { uid, displayName } }: { author: Person }): ReactNode {
  const rename = useWords(accountWords)('rename');
  const [renaming, setRenaming] = useState(false);
  return (
    <View className="-my-2 flex-row flex-wrap items-center justify-end gap-x-2">
      <Monogram uid={uid} name={displayName} />
      <Txt kind="label" tone="text" style={textColumn(80)}>
        {displayName}
      </Txt>
      <Button kind="quiet" className="-mr-4" label={rename} onPress={() => setRenaming(true)} />
      {renaming && <NameDialog name={displayName} onClose={() => setRenaming(false)} />}
    </View>
  );
}

function ChosenPhoto({ name, onRemove }: { name: string; onRemove?: () => void }): ReactNode {
  const t = useWords(communityWords);
  const uri = useMediaUri(name);
  return (
    <Card className="flex-row items-center">
      <View className="h-20 w-20 bg-sunk">
        {uri ? (
          <Image source={{ uri }} aria-label={t('photo.chosen')} className="h-full w-full" />
        ) : null}
      </View>
      <Txt kind="caption" className="flex-1">
        {t('photo.hint')}
      </Txt>
      <View className="-mx-2">
        <IconButton
          icon="close"
          label={t('photo.remove')}
          disabled={!onRemove}
          onPress={() => onRemove?.()}
        />
      </View>
    </Card>
  );
}

export function Composer({ author }: { author: Person }): ReactNode {
  const t = useWords(communityWords);
  const dispatch = useAppDispatch();
  const online = useOnline();
  const close = useCloseWhenDone('/community');
  const { unitWarning, mayPost, tellPosted } = usePostingCheck();
  const { draft, addPhoto, removePhoto, publish } = usePostDraft();
  const { control, handleSubmit, reset } = useZodForm(textSchema, { text: draft.text });
  const { isSubmitting } = useFormState({ control });
  const typed = useWatch({ control, name: 'text' });
  const warning = unitWarning(typed);
  useEffect(() => void dispatch(postTyped(typed)), [dispatch, typed]);

  const submit = handleSubmit(async ({ text }) => {
    const post = (await mayPost(text)) && (await publish(text));
    if (!post) return;
    reset({ text: '' });
    tellPosted(post);
    close();
  });

  return (
    <Screen
      title={t('write')}
      footer={<Button kind="main" label={t('write.send')} disabled={!online} onPress={submit} />}>
      <RequestNotice />
      <Signature author={author} />
      <FormText
        control={control}
        name="text"
        label={t('write.text')}
        placeholder={t('write.placeholder')}
        hint={t('write.hint')}
        limit={POST_MAX}
        multiline
        readOnly={isSubmitting}
        style={{ minHeight: 200 }}
      />
      {warning && <Notice kind="warning" icon="lock-closed-outline" text={warning} />}
      {draft.photo ? (
        <ChosenPhoto name={draft.photo.name} onRemove={isSubmitting ? undefined : removePhoto} />
      ) : (
        <Button
          icon="image-outline"
          label={t('photo.add')}
          disabled={isSubmitting}
          onPress={addPhoto}
        />
      )}
      <Aside>{t('write.points', { ...POINTS_FOR, cap: DAILY_POINTS_CAP })}</Aside>
    </Screen>
  );
}
