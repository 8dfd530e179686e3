/** How to place a widget on this phone. A browser tells it for both systems. */
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Aside, Card, Section } from '@/components/ui/card';
import { Choices } from '@/components/ui/choices';
import { Notice } from '@/components/ui/states';
import { Txt } from '@/components/ui/txt';
import { useDevice } from '@/hooks/use-device';
import { useWords } from '@/hooks/use-words';
import { SLOTS, type WidgetStyle } from '@/lib/widgets/styles';
import { widgetNames } from '@/locales/widget-names';
import { widgetWords } from '@/locales/widgets';

const SYSTEMS = ['ios', 'android'] as const;
const STEPS = [1, 2, 3] as const;

export function AddingSteps({ widget, slot }: { widget: WidgetStyle; slot?: number }): ReactNode {
  const t = useWords(widgetWords);
  const name = useWords(widgetNames)(widget);
  const { homeWidgets } = useDevice();
  const [system, setSystem] = useState(homeWidgets?.system ?? 'ios');
  const steps = STEPS.map((step) => t(`${system}.${step}`, { name }));
  if (system === 'ios' && slot && slot > 1) steps.push(t('slot.choose', { slot }));
  return (
    <Section title={t('how')}>
      <View className="gap-3">
        {!homeWidgets && (
          <>
            <Notice icon="phone-portrait-outline" text={t('browser')} />
            <Choices
              fill
              label={t('how')}
              options={SYSTEMS.map((value) => ({ value, label: t(value) }))}
              value={system}
              onChange={setSystem}
            />
          </>
        )}
        {system === 'ios' && !slot && (
          <Notice kind="warning" text={t('slot.full', { count: SLOTS.length })} />
        )}
        <Card ruled>
          {steps.map((step, index) => (
            <View key={step} accessible className="flex-row gap-3 px-4 py-3">
              <Txt kind="number" tone="accent">
                {index + 1}
              </Txt>
              <Txt className="flex-1">{step}</Txt>
            </View>
          ))}
        </Card>
        <Aside>{t(`${system}.more`)}</Aside>
      </View>
    </Section>
  );
}
