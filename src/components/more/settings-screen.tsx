import type { ReactNode } from 'react';

import { Choices } from '@/components/ui/choices';
import { Field } from '@/components/ui/field';
import { Screen } from '@/components/ui/screen';
import { useSave } from '@/hooks/use-save';
import { useAppSelector } from '@/hooks/use-store';
import { useWords } from '@/hooks/use-words';
import { settingsSchema } from '@/lib/saved/settings';
import { moreWords } from '@/locales/more';
import { settingsChanged } from '@/stores/slices/settings';

import { BrowserSection, EraseSection, SetAsideSection } from './device-sections';

export function SettingsScreen(): ReactNode {
  const t = useWords(moreWords);
  const settings = useAppSelector((state) => state.settings);
  const save = useSave();
  return (
    <Screen title={t('settings')}>
      <Field label={t('language')}>
        <Choices
          fill
          label={t('language')}
          options={settingsSchema.shape.language.options.map((value) => ({
            value,
            label: t(`choice.${value}`),
          }))}
          value={settings.language}
          onChange={(language) => save(settingsChanged({ language }))}
        />
      </Field>
      <Field label={t('scheme')}>
        <Choices
          fill
          label={t('scheme')}
          options={settingsSchema.shape.scheme.options.map((value) => ({
            value,
            label: t(`choice.${value}`),
          }))}
          value={settings.scheme}
          onChange={(scheme) => save(settingsChanged({ scheme }))}
        />
      </Field>
      <BrowserSection />
      <SetAsideSection />
      <EraseSection />
    </Screen>
  );
}
