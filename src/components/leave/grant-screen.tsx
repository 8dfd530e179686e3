/** Adds a grant of leave, or edits the one named by `?id=`. */
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useController } from 'react-hook-form';

import { Button } from '@/components/ui/button';
import { Choices } from '@/components/ui/choices';
import { Field } from '@/components/ui/field';
import { FormDate, FormText } from '@/components/ui/form';
import { Screen } from '@/components/ui/screen';
import { Notice } from '@/components/ui/states';
import { useGrantForm } from '@/hooks/leave/use-grant-form';
import { useLeave } from '@/hooks/leave/use-leave';
import { useSoldier } from '@/hooks/use-soldier';
import { useWords } from '@/hooks/use-words';
import { type Grant, GRANT_KINDS, MAX_GRANT_TITLE } from '@/lib/leave/grant';
import type { Serving } from '@/lib/schedule/entry';
import { commonWords } from '@/locales/common';
import { leaveWords } from '@/locales/leave';

function GrantForm({ serving, grant }: { serving: Serving; grant?: Grant }): ReactNode {
  const t = useWords(leaveWords);
  const common = useWords(commonWords);
  const { control, usual, submit, remove } = useGrantForm(serving, grant);
  const kind = useController({ control, name: 'kind' }).field;

  return (
    <Screen
      title={usual ? t('kindLeave', { kind: t('regular') }) : t(grant ? 'editGrant' : 'addGrant')}
      footer={<Button kind="main" label={common('save')} onPress={submit} />}>
      {!usual && (
        <Field label={t('kind')}>
          <Choices
            fill
            label={t('kind')}
            options={GRANT_KINDS.map((value) => ({ value, label: t(value) }))}
            value={kind.value}
            onChange={kind.onChange}
          />
        </Field>
      )}
      <FormText
        control={control}
        name="days"
        label={t('dayCount')}
        hint={usual ? t('usualHint', { count: usual }) : undefined}
        keyboardType="number-pad"
        trailing={t('unit', { count: 0 })}
      />
      <FormText
        optional
        control={control}
        name="title"
        label={t('name')}
        placeholder={usual ? undefined : t('nameExample')}
        limit={MAX_GRANT_TITLE}
      />
      <FormDate
        optional
        control={control}
        name="expires"
        label={t('expires')}
        hint={t('expiresHint')}
      />
      {grant && !usual && (
        <Button
          kind="danger"
          icon="trash-outline"
          label={common('delete')}
          onPress={() => remove(grant)}
        />
      )}
    </Screen>
  );
}

export function GrantScreen(): ReactNode {
  const t = useWords(leaveWords);
  const { id } = useLocalSearchParams<{ id?: string }>();
  // The form keeps what it opened on, whatever another window changes meanwhile.
  const [serving] = useState(useSoldier());
  const { grants } = useLeave(serving);
  const [grant] = useState(() => grants.find((each) => each.id === id));
  const refusal = serving.soldier.followedToken ? 'followed' : id && !grant && 'gone';
  if (!refusal) return <GrantForm serving={serving} grant={grant} />;
  return (
    <Screen title={t('grants')}>
      <Notice text={t(refusal)} />
    </Screen>
  );
}
