/** Edits or deletes the soldier on screen. */
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/row';
import { Panes, Screen } from '@/components/ui/screen';
import { useSoldierForm } from '@/hooks/profile/use-soldier-form';
import { useCanEdit } from '@/hooks/spaces/use-space';
import { useDiscardGuard } from '@/hooks/use-form';
import { useSoldier, useWhose } from '@/hooks/use-soldier';
import { useAppSelector } from '@/hooks/use-store';
import { useWords } from '@/hooks/use-words';
import type { Soldier } from '@/lib/service/soldier';
import { commonWords } from '@/locales/common';
import { profileWords } from '@/locales/profile';
import { selectSoldiers } from '@/stores/slices/soldiers';

import { FollowedProfile } from './followed-profile';
import { FormFooter } from './form-footer';
import { OverrideFields } from './override-fields';
import { BirthdayField, CoupleFields } from './personal-fields';
import { ReadOnlyNotice } from './read-only-notice';
import { RemoveButton } from './remove-button';
import { ServiceFields, WhoFields } from './service-fields';

function ProfileForm({ soldier }: { soldier: Soldier }): ReactNode {
  const t = useWords(profileWords);
  const common = useWords(commonWords);
  const datesFirst = useLocalSearchParams().first === 'dates';
  const whose = useWhose() && soldier.nickname;
  const editable = useCanEdit(soldier)('service');
  // A birthday that is out of sight must not be able to refuse the save.
  const form = useSoldierForm(
    editable ? soldier : { ...soldier, birthday: undefined, birthdayCalendar: undefined }
  );
  const close = useDiscardGuard(form.dirty);
  const details = (
    <>
      <WhoFields form={form} />
      {editable && <ServiceFields form={form} />}
      {editable && <BirthdayField form={form} name="birthday" />}
      <CoupleFields form={form} />
    </>
  );
  const dates = editable ? <OverrideFields form={form} /> : <ReadOnlyNotice />;

  return (
    <Screen
      wide
      eyebrow={whose}
      title={t('editTitle')}
      footer={<FormFooter form={form} label={common('save')} onSaved={close} />}>
      <Panes>
        {datesFirst ? dates : details}
        <>
          {datesFirst ? details : dates}
          <Card ruled>
            <Row
              icon="phone-portrait-outline"
              title={t('phoneHours')}
              onPress={() => router.push('/phone-hours')}
            />
            <Row
              icon="checkbox-outline"
              title={t('checklist')}
              onPress={() => router.push('/checklist')}
            />
          </Card>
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
