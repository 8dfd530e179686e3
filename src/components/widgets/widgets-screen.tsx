import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Panes, Screen } from '@/components/ui/screen';
import { notify, notifyError } from '@/hooks/notify';
import { useDevice } from '@/hooks/use-device';
import { useWords } from '@/hooks/use-words';
import { useWidgetForm } from '@/hooks/widgets/use-widget-form';
import { stylesFor, takesTarget } from '@/lib/widgets/setup';
import { commonWords } from '@/locales/common';
import { widgetWords } from '@/locales/widgets';

import { AddingSteps } from './adding-steps';
import { ColourFields } from './colour-fields';
import { PhotoField } from './photo-field';
import { PreviewBoard } from './preview-board';
import { PlacedWidgets, SoldierField } from './soldier-fields';
import { TargetFields } from './target-fields';

export function WidgetsScreen(): ReactNode {
  const common = useWords(commonWords);
  const { homeWidgets } = useDevice();
  const form = useWidgetForm();
  const { soldier, style, source } = form;
  const t = useWords(widgetWords, soldier.version);
  const several = source.soldiers.length > 1;

  async function save(): Promise<void> {
    if (await form.save()) notify(common('saved'));
  }

  async function pin(): Promise<void> {
    if (!(await form.save())) return;
    const asked = await homeWidgets?.pin?.(style).catch(() => false);
    if (!asked) notifyError(t('pin.refused'));
  }

  const footer = (
    <View className="flex-row flex-wrap gap-2 lg:w-1/2 lg:self-end lg:pl-4">
      {homeWidgets?.pin && <Button className="grow" label={t('pin')} onPress={pin} />}
      <Button kind="main" className="grow" label={common('save')} onPress={save} />
    </View>
  );

  return (
    <Screen wide title={t('title', { name: soldier.nickname })} titleLines={2} footer={footer}>
      {several && (
        <SoldierField
          label={t('soldier')}
          soldiers={source.soldiers}
          value={soldier}
          onChange={(chosen) => form.choose({ soldier: chosen })}
        />
      )}
      <Panes>
        <PreviewBoard
          source={source}
          soldier={soldier}
          styles={stylesFor(soldier.version)}
          chosen={style}
          onChoose={(chosen) => form.choose({ style: chosen })}
          withLockScreen={homeWidgets?.system !== 'android'}
        />
        <>
          {style === 'photo' && (
            <PhotoField photo={form.setup.photo} onChange={(photo) => form.change({ photo })} />
          )}
          {takesTarget(style) && <TargetFields form={form} />}
          <ColourFields form={form} />
          {several && <PlacedWidgets form={form} />}
          <AddingSteps widget={style} slot={form.slot} />
        </>
      </Panes>
    </Screen>
  );
}
