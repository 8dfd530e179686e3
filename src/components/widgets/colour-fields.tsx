import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';

import { Field, TextField } from '@/components/ui/field';
import { Tap } from '@/components/ui/tap';
import { useWords } from '@/hooks/use-words';
import type { WidgetForm } from '@/hooks/widgets/use-widget-form';
import { WIDGET_COLOURS } from '@/lib/widgets/setup';
import { widgetWords } from '@/locales/widgets';

const NAMES = Object.keys(WIDGET_COLOURS) as (keyof typeof WIDGET_COLOURS)[];
/** Leaves room for the spaces around a pasted code. */
const MAX_TYPED = 16;

export function ColourFields({ form }: { form: WidgetForm }): ReactNode {
  const t = useWords(widgetWords);
  const { colour } = form.setup;
  return (
    <>
      <Field label={t('colour')}>
        <View role="radiogroup" aria-label={t('colour')} className="-mx-1 flex-row flex-wrap">
          {NAMES.map((name) => {
            const chosen = WIDGET_COLOURS[name] === colour;
            return (
              <Tap
                key={name}
                role="radio"
                aria-label={t(name)}
                aria-checked={chosen}
                onPress={() => form.change({ colour: WIDGET_COLOURS[name] })}
                className={`h-11 grow basis-[18%] border-2 p-0.5 ${chosen ? 'border-text' : 'border-page'}`}>
                <View
                  className="flex-1 border border-rule"
                  style={{ backgroundColor: WIDGET_COLOURS[name] }}
                />
              </Tap>
            );
          })}
        </View>
      </Field>
      <TextField
        label={t('hex')}
        hint={t('hex.hint')}
        {...form.typed('colour')}
        maxLength={MAX_TYPED}
        // Latin letters, also on a phone that types Korean.
        keyboardType={Platform.select({ ios: 'ascii-capable', android: 'visible-password' })}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        selectTextOnFocus
        trailing={
          <View className="mx-2 h-7 w-7 border border-rule" style={{ backgroundColor: colour }} />
        }
      />
    </>
  );
}
