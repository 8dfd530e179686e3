/** What the restore screen asks at each of its steps. */
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card, Section } from '@/components/ui/card';
import { Choices } from '@/components/ui/choices';
import { Field, TextField } from '@/components/ui/field';
import { Icon } from '@/components/ui/icon';
import { CheckRow } from '@/components/ui/row';
import { Notice } from '@/components/ui/states';
import { Txt } from '@/components/ui/txt';
import type { Restore } from '@/hooks/backup/use-restore';
import { useBlockingParts } from '@/hooks/storage/use-unreadable';
import { useAppSelector } from '@/hooks/use-store';
import { useLanguage, useWords } from '@/hooks/use-words';
import { formatTime, localTime } from '@/lib/calls/time';
import { localDay } from '@/lib/dates/day';
import { formatDotted } from '@/lib/dates/format';
import { backupWords } from '@/locales/backup';
import { restoreWords } from '@/locales/restore';
import { storageWords } from '@/locales/storage';
import type { Backup, Winner } from '@/stores/backup/restore';
import { SLICE_NAMES } from '@/stores/saved-slices';

import { useSecretEntry } from './use-secret-entry';

const WINNERS = ['device', 'file'] as const;

export function UnlockStep({ job, unlock }: Restore): ReactNode {
  const t = useWords(restoreWords);
  const label = useWords(backupWords)('passphrase');
  const secret = useSecretEntry();
  const [passphrase, setPassphrase] = useState('');
  const submit = (): Promise<void> => unlock(passphrase);
  return (
    <>
      <TextField
        {...secret}
        autoFocus
        autoComplete="current-password"
        label={label}
        hint={t('locked.hint')}
        error={job.problem === 'wrongPassphrase' ? t('problem.wrongPassphrase') : undefined}
        value={passphrase}
        onChange={setPassphrase}
        onSubmitEditing={submit}
      />
      {!job.progress && (
        <Button kind="main" label={t('unlock')} disabled={!passphrase} onPress={submit} />
      )}
    </>
  );
}

export function AgreeStep({
  job,
  replaced,
  twins,
  answer,
  meetsSpace,
  restore,
  backup,
}: Restore & { backup: Backup }): ReactNode {
  const t = useWords(restoreWords);
  const storage = useWords(storageWords);
  const language = useLanguage();
  const [winner, setWinner] = useState<Winner>('device');
  const problems = useAppSelector((state) => state.storage.problems);
  const unread = SLICE_NAMES.filter((name) => problems[name] && name in backup.states);
  const differing = SLICE_NAMES.filter((name) => replaced[name]).map((name) =>
    t('differ.part', { part: storage(`part.${name}`), count: replaced[name]! })
  );

  return (
    <>
      <Card accent={!job.progress}>
        <View className="gap-1">
          <Txt kind="label">{t('madeAt')}</Txt>
          <View className="flex-row flex-wrap items-baseline gap-x-2">
            <Txt kind="figure" size={24}>
              {formatDotted(localDay(backup.madeAt))}
            </Txt>
            <Txt kind="label">{formatTime(localTime(backup.madeAt), language)}</Txt>
          </View>
          <Txt kind="caption">{t('keeps')}</Txt>
        </View>
      </Card>
      {unread.length > 0 && (
        <Notice
          text={t('setsAside', { parts: unread.map((name) => storage(`part.${name}`)).join(', ') })}
        />
      )}
      {!job.progress && twins.length > 0 && (
        <Section title={t('twins')}>
          <Card ruled>
            {twins.map(({ theirs, ours, same }) => (
              <CheckRow
                key={theirs.id}
                title={t('twin', { theirs: theirs.nickname, ours: ours.nickname })}
                detail={t('twin.dates', {
                  theirs: formatDotted(theirs.enlistmentDate),
                  ours: formatDotted(ours.enlistmentDate),
                })}
                value={same}
                onChange={(isHim) => answer({ theirs, ours }, isHim)}
              />
            ))}
          </Card>
        </Section>
      )}
      {meetsSpace && <Notice icon="people-outline" text={t('meetsSpace')} />}
      {!job.progress && differing.length > 0 && (
        <Field label={t('differ')} hint={differing.join(' · ')}>
          <Choices
            fill
            label={t('differ')}
            options={WINNERS.map((value) => ({ value, label: t(`winner.${value}`) }))}
            value={winner}
            onChange={setWinner}
          />
        </Field>
      )}
      {!job.progress && <Button kind="main" label={t('restore')} onPress={() => restore(winner)} />}
    </>
  );
}

export function DoneStep(): ReactNode {
  const t = useWords(restoreWords);
  // A part that the file did not hold may still be unreadable.
  const next = useBlockingParts().length ? '/recovery' : '/';
  return (
    <Card accent>
      <View className="flex-row items-center gap-2">
        <Icon name="checkmark-circle" size={24} tone="accent" />
        <Txt kind="heading" role="alert" className="shrink">
          {t('done')}
        </Txt>
      </View>
      <Txt kind="caption">{t('done.message')}</Txt>
      <Button kind="main" label={t('done.next')} onPress={() => router.dismissTo(next)} />
    </Card>
  );
}
