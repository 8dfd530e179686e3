/** Writes a post with one photo. The draft is kept as it is typed, so leaving loses nothing. */
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { Image, View } from 'react-native';
import * as v from 'valibot';

import { NameDialog } from '@/components/account/name-dialog';
import { RequestNotice } from '@/components/online/request-state';
import { Button, IconButton } from '@/components/ui/button';
import { Aside, Card, Section } from '@/components/ui/card';
import { TextField } from '@/components/ui/field';
import { CheckRow } from '@/components/ui/row';
import { Screen } from '@/components/ui/screen';
import { Notice } from '@/components/ui/states';
import { Tap } from '@/components/ui/tap';
import { textColumn, Txt } from '@/components/ui/txt';
import type { DraftForm } from '@/hooks/community/use-draft';
import { useNames } from '@/hooks/community/use-names';
import { usePostDraft } from '@/hooks/community/use-post-draft';
import { usePostingCheck } from '@/hooks/community/use-posting-check';
import { useWriter } from '@/hooks/community/use-writer';
import { useMediaUri } from '@/hooks/use-media-uri';
import { useOnline } from '@/hooks/use-online';
import { useWords } from '@/hooks/use-words';
import type { Person } from '@/lib/api/common';
import { DAILY_POINTS_CAP, POINTS_FOR } from '@/lib/api/points';
import { POST_MAX } from '@/lib/api/posts';
import { boardSchema } from '@/lib/community/boards';
import { accountWords } from '@/locales/account';
import { writingWords } from '@/locales/writing';

import { BoardField } from './board-field';
import { Monogram } from './monogram';
import { ArrivedNotice } from './signature-marks';

function OwnName({ author: { uid, displayName } }: { author: Person }): ReactNode {
  const rename = useWords(accountWords)('rename');
  const [renaming, setRenaming] = useState(false);
  return (
    <View className="flex-row flex-wrap items-center justify-end gap-x-2 px-4 py-1.5">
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
  const t = useWords(writingWords);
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

function SignatureCard({ author, form }: { author: Person; form: DraftForm }): ReactNode {
  const t = useWords(writingWords);
  const names = useNames();
  const { draft, change, sending } = form;
  const own = useWriter().badge;
  const badge = draft.badge ?? own;
  return (
    <Card ruled>
      <CheckRow
        title={t('anonymous')}
        detail={draft.anonymous ? t('anonymous.detail') : undefined}
        value={draft.anonymous}
        disabled={sending}
        onChange={(anonymous) => change({ anonymous })}
      />
      {!draft.anonymous && <OwnName author={author} />}
      {badge && (
        <CheckRow
          title={t('badge', { badge: names.badge(badge) })}
          value={draft.badge !== null}
          disabled={sending}
          onChange={(shown) => change({ badge: shown ? badge : null })}
        />
      )}
    </Card>
  );
}

function OtherDrafts({ form: { others, open, sending } }: { form: DraftForm }): ReactNode {
  const t = useWords(writingWords);
  if (others.length === 0) return null;
  return (
    <Section title={t('others')}>
      <Card ruled>
        {others.map(({ id, text }) => (
          <Tap key={id} disabled={sending} onPress={() => open(id)} className="min-h-11 px-4 py-3">
            <Txt numberOfLines={2}>{text || t('photo.chosen')}</Txt>
          </Tap>
        ))}
      </Card>
    </Section>
  );
}

export function Composer({ author }: { author: Person }): ReactNode {
  const t = useWords(writingWords);
  const online = useOnline();
  const { usualBoard } = useWriter();
  const asked = useLocalSearchParams().board;
  const form = usePostDraft(author.uid, v.is(boardSchema, asked) ? asked : usualBoard);
  const { draft, change, sending } = form;
  const warning = usePostingCheck().warningFor(draft.text);

  return (
    <Screen
      title={t('title')}
      footer={<Button kind="main" label={t('send')} disabled={!online} onPress={form.submit} />}>
      <RequestNotice />
      <ArrivedNotice form={form} />
      <BoardField value={draft.board} onChange={(board) => sending || change({ board })} />
      <TextField
        label={t('text')}
        placeholder={t('placeholder')}
        hint={t('hint')}
        value={draft.text}
        onChange={(text) => change({ text })}
        error={form.problem}
        limit={POST_MAX}
        multiline
        readOnly={sending}
        style={{ minHeight: 168 }}
      />
      {warning && <Notice kind="warning" icon="lock-closed-outline" text={warning} />}
      <SignatureCard author={author} form={form} />
      {draft.photo ? (
        <ChosenPhoto
          name={draft.photo.name}
          onRemove={sending ? undefined : () => change({ photo: null })}
        />
      ) : (
        <Button
          icon="image-outline"
          label={t('photo.add')}
          disabled={sending}
          onPress={form.addPhoto}
        />
      )}
      <OtherDrafts form={form} />
      <Aside>{t('points', { ...POINTS_FOR, cap: DAILY_POINTS_CAP })}</Aside>
    </Screen>
  );
}
