/** The first screen. Saving the first soldier closes this route, and the router opens Home. */
import { router } from 'expo-router';
import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';

import { Insignia } from '@/components/service/insignia';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Screen } from '@/components/ui/screen';
import { Txt } from '@/components/ui/txt';
import { useSoldierForm } from '@/hooks/profile/use-soldier-form';
import { useSave } from '@/hooks/use-save';
import { useLanguage, useWords } from '@/hooks/use-words';
import { LADDERS } from '@/lib/service';
import { profileWords } from '@/locales/profile';
import { settingsChanged } from '@/stores/slices/settings';

import { FormFooter } from './form-footer';
import { NewSoldierFields } from './new-soldier-fields';

function RoadHome(): ReactNode {
  return (
    <View className="flex-row items-center gap-1.5">
      {LADDERS.soldier.map((rank) => (
        <Fragment key={rank}>
          <Insignia rank={rank} size={34} />
          <View className="h-px flex-1 bg-rule" />
        </Fragment>
      ))}
      <Icon name="home" size={26} tone="love" />
    </View>
  );
}

export function OnboardingScreen(): ReactNode {
  const t = useWords(profileWords);
  const language = useLanguage();
  const save = useSave();
  const form = useSoldierForm();
  const switchLanguage = (): unknown =>
    save(settingsChanged({ language: language === 'ko' ? 'en' : 'ko' }));

  return (
    <Screen
      tab
      wide
      title={t('welcome')}
      actions={
        <Button
          kind="quiet"
          className="-mr-4"
          label={t('otherLanguage')}
          onPress={switchLanguage}
        />
      }
      footer={<FormFooter form={form} label={t('start')} />}>
      <NewSoldierFields form={form}>
        <Card ruled>
          <View className="gap-3 p-4">
            <RoadHome />
            <Txt kind="prose" size={15}>
              {t('promise')}
            </Txt>
          </View>
          <View className="flex-row flex-wrap">
            <Button
              kind="quiet"
              className="shrink grow"
              label={t('restore')}
              onPress={() => router.push('/restore')}
            />
            <Button
              kind="quiet"
              className="shrink grow"
              label={t('follow')}
              onPress={() => router.push('/follow')}
            />
          </View>
        </Card>
      </NewSoldierFields>
    </Screen>
  );
}
