/** Edits or deletes the soldier on screen. */
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { Panes, Screen } from '@/components/ui/screen';
import { useSoldierForm } from '@/hooks/profile/use-soldier-form';
import { useDiscardGuard } from '@/hooks/use-form';
import { useSoldier } from '@/hooks/use-soldier';
import { useAppSelector } from '@/hooks/use-store';
import { useWords } from '@/hooks/use-words';
import type { Soldier } from '@/lib/service/soldier';
import { commonWords } from '@/locales/common';
import { profileWords } from '@/locales/profile';
import { selectSoldiers } from '@/stores/slices/soldiers';

import { FollowedProfile } from './followed-profile';
import { FormFooter } from './form-footer';
import { OverrideFields } from './override-fields';
import { PersonalFields } from './personal-fields';
import { RemoveButton } from './remove-button';
import { ServiceFields, WhoFields } from './service-fields';

function ProfileForm({ soldier }: { soldier: Soldier }): ReactNode {
  const t = useWords(profileWords);
  const common = useWords(commonWords);
  const datesFirst = useLocalSearchParams().first === 'dates';
  const form = useSoldierForm(soldier);
  const close = useDiscardGuard(form.dirty);
  const details = (
    <>
      <WhoFields form={form} />
      <ServiceFields form={form} />
      <PersonalFields form={form} />
    </>
  );
  const dates = <OverrideFields form={form} />;

  return (
    <Screen
      wide
      title={t('editTitle')}
      footer={<FormFooter form={form} label={common('save')} onSaved={close} />}>
      <Panes>
        {datesFirst ? dates : details}
        <>
          {datesFirst ? details : dates}
          <RemoveButton soldier={soldier} onRemoved={close} />
        </>
      </Panes>
    </Screen>
  );
}

export function ProfileScreen(): ReactNode {
  // The form stays with the soldier it opened on, even if another window switches to someone else.
  const [opened] = useState(useSoldier().soldier);
  const soldier = useAppSelector(selectSoldiers).find(({ id }) => id === opened.id) ?? opened;
  return soldier.followedToken ? (
    <FollowedProfile soldier={soldier} />
  ) : (
    <ProfileForm soldier={soldier} />
  );
}
