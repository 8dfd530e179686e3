import type { ReactNode } from 'react';

import { Card } from '@/components/ui/card';
import { Choices } from '@/components/ui/choices';
import { Field } from '@/components/ui/field';
import { SwitchRow } from '@/components/ui/row';
import { Screen } from '@/components/ui/screen';
import { usePeriodTab } from '@/hooks/cycle/use-period-tab';
import { useSave } from '@/hooks/use-save';
import { useAppSelector } from '@/hooks/use-store';
import { useWords } from '@/hooks/use-words';
import { settingsSchema } from '@/lib/saved/settings';
import { cycleWords } from '@/locales/cycle';
import { moreWords } from '@/locales/more';
import { settingsChanged } from '@/stores/slices/settings';

import { BrowserSection, EraseSection, SetAsideSection } from './device-sections';

function PeriodTabSwitch(): ReactNode {
  const t = useWords(cycleWords);
  const { shown, optional } = usePeriodTab();
  const save = useSave();
  if (!optional) return null;
  return (
    <Card ruled>
      <SwitchRow
        icon="water-outline"
        title={t('tab')}
        detail={t('tab.detail')}
        value={shown}
        onChange={(periodNote) => save(settingsChanged({ periodNote }))}
      />
    </Card>
  );
}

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
          options={settingsSchema.entries.language.options.map((value) => ({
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
          options={settingsSchema.entries.scheme.options.map((value) => ({
            value,
            label: t(`choice.${value}`),
          }))}
          value={settings.scheme}
          onChange={(scheme) => save(settingsChanged({ scheme }))}
        />
      </Field>
      <PeriodTabSwitch />
      <BrowserSection />
      <SetAsideSection />
      <EraseSection />
    </Screen>
  );
}
