import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Choices } from '@/components/ui/choices';
import { Field } from '@/components/ui/field';
import { Panes, Screen } from '@/components/ui/screen';
import { notify, notifyError } from '@/hooks/notify';
import { useDevice } from '@/hooks/use-device';
import { useSoldier } from '@/hooks/use-soldier';
import { useWords } from '@/hooks/use-words';
import { useWidgetDrafts } from '@/hooks/widgets/use-widget-drafts';
import { parseHex } from '@/lib/colour';
import { setupOf, stylesFor } from '@/lib/widgets/setup';
import type { WidgetStyle } from '@/lib/widgets/styles';
import { commonWords } from '@/locales/common';
import { widgetWords } from '@/locales/widgets';

import { AddingSteps } from './adding-steps';
import { ColourFields } from './colour-fields';
import { PhotoField } from './photo-field';
import { PreviewBoard } from './preview-board';

export function WidgetsScreen(): ReactNode {
  const t = useWords(widgetWords);
  const common = useWords(commonWords);
  const { homeWidgets } = useDevice();
  const styles = stylesFor(useSoldier().soldier.version);
  const { source, change, save } = useWidgetDrafts();
  const [style, setStyle] = useState(styles[0]!);
  // A half-typed code is not refused until the user leaves the field or saves.
  const [typed, setTyped] = useState<{ text: string; refused: boolean }>();
  const setup = setupOf(style, source.setups, source.soldiers)?.setup;
  if (!setup) return null;

  function choose(next: WidgetStyle): void {
    setStyle(next);
    setTyped(undefined);
  }

  function type(text: string): void {
    setTyped({ text, refused: false });
    const colour = parseHex(text);
    if (colour) change(style, { colour });
  }

  function checkTyped(): boolean {
    if (!typed || parseHex(typed.text)) return true;
    setTyped({ ...typed, refused: true });
    return false;
  }

  async function keep(then: () => unknown): Promise<void> {
    if (!checkTyped()) notifyError(t('hex.invalid'));
    else if ((await save()).ok) await then();
  }

  async function pin(): Promise<void> {
    const asked = await homeWidgets?.pin?.(style).catch(() => false);
    if (!asked) notifyError(t('pin.refused'));
  }

  const footer = (
    <View className="flex-row flex-wrap gap-2 lg:w-1/2 lg:self-end lg:pl-4">
      {homeWidgets?.pin && <Button className="grow" label={t('pin')} onPress={() => keep(pin)} />}
      <Button
        kind="main"
        className="grow"
        label={common('save')}
        onPress={() => keep(() => notify(common('saved')))}
      />
    </View>
  );

  return (
    <Screen wide title={t('title')} footer={footer}>
      <Panes>
        <PreviewBoard
          source={source}
          styles={styles}
          chosen={style}
          onChoose={choose}
          withLockScreen={homeWidgets?.system !== 'android'}
        />
        <>
          {style === 'photo' && (
            <PhotoField photo={setup.photo} onChange={(photo) => change(style, { photo })} />
          )}
          <ColourFields
            colour={setup.colour}
            typed={typed?.text ?? setup.colour}
            refused={Boolean(typed?.refused)}
            onChange={type}
            onBlur={checkTyped}
          />
          {source.soldiers.length > 1 && (
            <Field label={t('soldier')}>
              <Choices
                label={t('soldier')}
                options={source.soldiers.map(({ id, nickname }) => ({
                  value: id,
                  label: nickname,
                }))}
                value={setup.soldierId}
                onChange={(soldierId) => change(style, { soldierId })}
              />
            </Field>
          )}
          <AddingSteps widget={style} />
        </>
      </Panes>
    </Screen>
  );
}
