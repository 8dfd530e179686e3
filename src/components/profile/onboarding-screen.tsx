/** The first screen. Saving the first soldier closes this route, and the router opens Home. */
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { HaveAccountButton } from '@/components/spaces/have-account-button';
import { ThemeChoice } from '@/components/themes/theme-choice';
import { ThemeScope } from '@/components/themes/theme-scope';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Screen } from '@/components/ui/screen';
import { textColumn, Txt } from '@/components/ui/txt';
import { useSoldierForm } from '@/hooks/profile/use-soldier-form';
import { useStartingTheme } from '@/hooks/themes/use-starting-theme';
import { useSave } from '@/hooks/use-save';
import { useLanguage, useWords } from '@/hooks/use-words';
import { profileWords } from '@/locales/profile';
import { appearanceChanged } from '@/stores/slices/appearance';
import { settingsChanged } from '@/stores/slices/settings';

import { FormFooter } from './form-footer';
import { NewSoldierFields } from './new-soldier-fields';

/** For someone whose dates exist already. */
function OtherWaysIn(): ReactNode {
  const t = useWords(profileWords);
  const column = textColumn(116);
  return (
    <View className="-mx-4 -mb-2 flex-row flex-wrap items-center">
      <View style={column}>
        <Button kind="quiet" label={t('follow')} onPress={() => router.push('/join')} />
      </View>
      <View style={column}>
        <HaveAccountButton />
      </View>
      <View style={column}>
        <Button kind="quiet" label={t('restore')} onPress={() => router.push('/restore')} />
      </View>
    </View>
  );
}

export function OnboardingScreen(): ReactNode {
  const t = useWords(profileWords);
  const language = useLanguage();
  const save = useSave();
  const form = useSoldierForm();
  const theme = useStartingTheme();
  const themeId = theme.themeFor(form.draft.version);
  const switchLanguage = (): unknown =>
    save(settingsChanged({ language: language === 'ko' ? 'en' : 'ko' }));

  return (
    <ThemeScope id={themeId}>
      <Screen
        tab
        noTabBar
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
        footer={
          <FormFooter form={form} label={t('start')} along={[appearanceChanged({ themeId })]} />
        }>
        <NewSoldierFields form={form}>
          <View className="gap-2">
            <Txt kind="caption">{t('promise')}</Txt>
            <Card ruled>
              <ThemeChoice value={themeId} onChange={theme.choose} />
            </Card>
            <OtherWaysIn />
          </View>
        </NewSoldierFields>
      </Screen>
    </ThemeScope>
  );
}
