/** Writes a post with one photo. The draft is kept as it is typed, so leaving loses nothing. */
import { type ReactNode, useEffect } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { Image, View } from 'react-native';

import { RequestNotice } from '@/components/online/request-state';
import { SignInPrompt } from '@/components/online/sign-in-prompt';
import { Button, IconButton } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { FormText } from '@/components/ui/form';
import { Screen } from '@/components/ui/screen';
import { Notice } from '@/components/ui/states';
import { Txt } from '@/components/ui/txt';
import { goBack } from '@/hooks/go-back';
import { useAccount } from '@/hooks/use-account';
import { useZodForm } from '@/hooks/use-form';
import { useGoingPublic } from '@/hooks/use-going-public';
import { useMediaUri } from '@/hooks/use-media-uri';
import { useOnline } from '@/hooks/use-online';
import { usePostDraft } from '@/hooks/use-post-draft';
import { useAppDispatch } from '@/hooks/use-store';
import { useWords } from '@/hooks/use-words';
import { newPostSchema, POST_MAX } from '@/lib/api/posts';
import { communityWords } from '@/locales/community';
import { draftChanged } from '@/stores/draft';

import { HouseRules } from './house-rules';

const textSchema = newPostSchema.pick({ text: true });
const PAUSE_MS = 400;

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

function Composer(): ReactNode {
  const t = useWords(communityWords);
  const dispatch = useAppDispatch();
  const online = useOnline();
  const { unitWarning, mayPost, tellPosted } = useGoingPublic();
  const { draft, addPhoto, removePhoto, publish } = usePostDraft();
  const { control, handleSubmit, getValues, reset } = useZodForm(textSchema, { text: draft.text });
  const { isSubmitting } = useFormState({ control });
  const text = useWatch({ control, name: 'text' });
  const warning = unitWarning(text);

  useEffect(() => {
    const timer = setTimeout(() => dispatch(draftChanged({ text })), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [dispatch, text]);
  useEffect(() => () => void dispatch(draftChanged(getValues())), [dispatch, getValues]);

  const submit = handleSubmit(async (clean) => {
    const post = (await mayPost(clean.text)) && (await publish(clean.text));
    if (!post) return;
    reset({ text: '' });
    tellPosted(post);
    goBack();
  });

  return (
    <Screen
      title={t('write')}
      footer={<Button kind="main" label={t('write.send')} disabled={!online} onPress={submit} />}>
      <RequestNotice />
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
    </Screen>
  );
}

export function WriteScreen(): ReactNode {
  const t = useWords(communityWords);
  const me = useAccount();
  if (me?.termsAccepted) return <Composer />;
  return (
    <Screen title={t('write')}>
      <RequestNotice />
      {me ? (
        <Card accent>
          <Txt kind="heading" role="heading" aria-level={2}>
            {t('terms.title')}
          </Txt>
          <HouseRules />
        </Card>
      ) : (
        <SignInPrompt message={t('write.signIn')} />
      )}
    </Screen>
  );
}
