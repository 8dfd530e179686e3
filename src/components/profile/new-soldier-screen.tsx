import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/row';
import { Screen } from '@/components/ui/screen';
import { Notice } from '@/components/ui/states';
import { useSoldierForm } from '@/hooks/profile/use-soldier-form';
import { useDiscardGuard } from '@/hooks/use-form';
import { useAppSelector } from '@/hooks/use-store';
import { useVersion, useWords } from '@/hooks/use-words';
import { MAX_SOLDIERS } from '@/lib/service/soldier';
import { commonWords } from '@/locales/common';
import { profileWords } from '@/locales/profile';
import { selectSoldiers } from '@/stores/slices/soldiers';

import { FormFooter } from './form-footer';
import { NewSoldierFields } from './new-soldier-fields';

export function NewSoldierScreen(): ReactNode {
  const t = useWords(profileWords);
  const common = useWords(commonWords);
  const full = useAppSelector(selectSoldiers).length >= MAX_SOLDIERS;
  const form = useSoldierForm({ version: useVersion() });
  const close = useDiscardGuard(form.dirty);

  if (full) {
    return (
      <Screen title={t('addTitle')}>
        <Notice kind="warning" text={t('full', { limit: MAX_SOLDIERS })} />
      </Screen>
    );
  }
  return (
    <Screen
      wide
      title={t('addTitle')}
      footer={
        <FormFooter
          form={form}
          label={common('add')}
          onSaved={() => close(() => router.dismissTo('/'))}
        />
      }>
      <NewSoldierFields form={form}>
        <Card ruled>
          <Row
            icon="link-outline"
            title={t('follow')}
            detail={t('follow.detail')}
            onPress={() => router.push('/join')}
          />
        </Card>
      </NewSoldierFields>
    </Screen>
  );
}
