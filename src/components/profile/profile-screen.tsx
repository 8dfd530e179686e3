/** Edits or deletes the soldier on screen. One followed through a family link can only be deleted. */
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/button';
import { Panes, Screen } from '@/components/ui/screen';
import { Notice } from '@/components/ui/states';
import { goBack } from '@/hooks/go-back';
import { useDiscardGuard } from '@/hooks/use-form';
import { useRemoveSoldier } from '@/hooks/use-remove-soldier';
import { useSoldier } from '@/hooks/use-soldier';
import { useSoldierForm } from '@/hooks/use-soldier-form';
import { useWords } from '@/hooks/use-words';
import type { Soldier } from '@/lib/service/soldier';
import { commonWords } from '@/locales/common';
import { profileWords } from '@/locales/profile';

import { FormFooter } from './form-footer';
import { OverrideFields } from './override-fields';
import { PersonalFields } from './personal-fields';
import { ServiceFields } from './service-fields';

function RemoveButton({
  soldier,
  onRemoved,
}: {
  soldier: Soldier;
  onRemoved: () => void;
}): ReactNode {
  const t = useWords(profileWords);
  const remove = useRemoveSoldier(soldier, onRemoved);
  return (
    <Button
      kind="danger"
      icon="trash-outline"
      label={t('remove', { name: soldier.nickname })}
      onPress={remove}
    />
  );
}

function ProfileForm({ soldier }: { soldier: Soldier }): ReactNode {
  const t = useWords(profileWords);
  const common = useWords(commonWords);
  const datesFirst = useLocalSearchParams().first === 'dates';
  const form = useSoldierForm(soldier);
  const leave = useDiscardGuard(form.dirty);
  const details = (
    <>
      <ServiceFields form={form} />
      <PersonalFields form={form} />
    </>
  );
  const dates = <OverrideFields form={form} />;

  return (
    <Screen
      wide
      title={t('editTitle')}
      footer={<FormFooter form={form} label={common('save')} onSaved={leave} />}>
      <Panes>
        {datesFirst ? dates : details}
        <>
          {datesFirst ? details : dates}
          <RemoveButton soldier={soldier} onRemoved={leave} />
        </>
      </Panes>
    </Screen>
  );
}

export function ProfileScreen(): ReactNode {
  const t = useWords(profileWords);
  // The form stays with the soldier it opened on, even if another window switches to someone else.
  const [soldier] = useState(useSoldier().soldier);
  if (!soldier.followedToken) return <ProfileForm soldier={soldier} />;
  return (
    <Screen title={soldier.nickname}>
      <Notice icon="link-outline" text={t('followed')} />
      <RemoveButton soldier={soldier} onRemoved={goBack} />
    </Screen>
  );
}
