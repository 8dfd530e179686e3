/** Asks before signing out: it names unsent edits, and whether the shared dates stay here. */
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { LettersAtSignOut } from '@/components/letters/book-offer';
import { Button } from '@/components/ui/button';
import { Choices } from '@/components/ui/choices';
import { Dialog } from '@/components/ui/dialog';
import { Field } from '@/components/ui/field';
import { Notice } from '@/components/ui/states';
import { Txt } from '@/components/ui/txt';
import { useSignOutQuestion } from '@/hooks/spaces/use-sign-out-question';
import { useLanguage, useWords } from '@/hooks/use-words';
import { kindOf } from '@/lib/spaces/records';
import { accountWords } from '@/locales/account';
import { changeWords } from '@/locales/changes';
import { commonWords } from '@/locales/common';

import { recordName } from './record-lines';

const NAMES_SHOWN = 8;

export function SignOutDialog({ onClose }: { onClose: () => void }): ReactNode {
  const t = useWords(changeWords);
  const account = useWords(accountWords);
  const common = useWords(commonWords);
  const language = useLanguage();
  const { hasDates, unsent, keep, setKeep, signOut } = useSignOutQuestion();
  const choice = keep ? 'keep' : 'forget';
  const names = unsent
    .slice(0, NAMES_SHOWN)
    .map(({ key, from, to }) => recordName(kindOf(key), to ?? from, language));
  if (unsent.length > NAMES_SHOWN) names.push(`+${unsent.length - NAMES_SHOWN}`);

  return (
    <Dialog title={account('signOut.title')} onClose={onClose}>
      {!hasDates && <Txt>{account('signOut.message')}</Txt>}
      <LettersAtSignOut onTaken={onClose} />
      {names.length > 0 && (
        <Notice
          kind="warning"
          icon="cloud-offline-outline"
          text={t('signOut.unsent', { names: names.join(', ') })}
        />
      )}
      {hasDates && (
        <Field label={t('signOut.question')} hint={t(`signOut.${choice}.hint`)}>
          <Choices
            fill
            label={t('signOut.question')}
            options={(['keep', 'forget'] as const).map((value) => ({
              value,
              label: t(`signOut.${value}`),
            }))}
            value={choice}
            onChange={(value) => setKeep(value === 'keep')}
          />
        </Field>
      )}
      <View className="flex-row flex-wrap gap-2">
        <Button className="grow" label={common('cancel')} onPress={onClose} />
        <Button
          className="grow"
          kind={keep ? 'main' : 'danger'}
          label={account('signOut')}
          onPress={signOut}
        />
      </View>
    </Dialog>
  );
}
