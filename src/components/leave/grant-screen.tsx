/** Adds a grant of leave, or edits the one named by `?id=`. */
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useController } from 'react-hook-form';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Choices } from '@/components/ui/choices';
import { Field } from '@/components/ui/field';
import { FormDate, FormText } from '@/components/ui/form';
import { CheckRow } from '@/components/ui/row';
import { Screen } from '@/components/ui/screen';
import { Notice } from '@/components/ui/states';
import { useGrantForm } from '@/hooks/leave/use-grant-form';
import { useLeave } from '@/hooks/leave/use-leave';
import { useAudiences, useCanEdit } from '@/hooks/spaces/use-space';
import { useSoldier, useWhose } from '@/hooks/use-soldier';
import { useWords } from '@/hooks/use-words';
import { type Grant, GRANT_KINDS, MAX_GRANT_TITLE } from '@/lib/leave/grant';
import type { Serving } from '@/lib/schedule/entry';
import { commonWords } from '@/locales/common';
import { leaveWords } from '@/locales/leave';

function GrantForm({ serving, grant }: { serving: Serving; grant?: Grant }): ReactNode {
  const t = useWords(leaveWords);
  const common = useWords(commonWords);
  const { control, bearings, usual, submit, remove } = useGrantForm(serving, grant);
  const [whose] = useState(useWhose());
  const kind = useController({ control, name: 'kind' }).field;
  const audience = useController({ control, name: 'audience' }).field;
  const inCouple = useAudiences(serving.soldier.id).choices.includes('couple');

  return (
    <Screen
      eyebrow={whose}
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
      {!usual && (
        <FormDate
          optional
          control={control}
          name="received"
          label={t('received')}
          hint={t('receivedHint')}
          bearing={bearings.received}
        />
      )}
      <FormDate
        optional
        control={control}
        name="expires"
        bearing={bearings.expires}
        problems={leaveWords}
        label={t('expires')}
        hint={t('expiresHint')}
      />
      {inCouple && grant?.audience === 'self' && (
        <Card ruled>
          <CheckRow
            title={t('shareGrant')}
            value={audience.value === 'couple'}
            onChange={(shared) => audience.onChange(shared ? 'couple' : 'self')}
          />
        </Card>
      )}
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
  const refusal = useCanEdit(serving.soldier)('leave') ? id && !grant && 'gone' : 'notShared';
  if (!refusal) return <GrantForm serving={serving} grant={grant} />;
  return (
    <Screen title={t('grants')}>
      <Notice text={t(refusal)} />
    </Screen>
  );
}
