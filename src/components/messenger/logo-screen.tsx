import type { ReactNode } from 'react';

import { Card, Section } from '@/components/ui/card';
import { Choices } from '@/components/ui/choices';
import { Panes, Screen } from '@/components/ui/screen';
import { useMessenger } from '@/hooks/messenger/use-messenger';
import { useSave } from '@/hooks/use-save';
import { useWords } from '@/hooks/use-words';
import { MESSENGER_IDS } from '@/lib/links/apps';
import { messengerWords } from '@/locales/messenger';
import { appearanceChanged } from '@/stores/slices/appearance';

import { LogoMaker } from './logo-maker';
import { MessengerButton } from './messenger-row';

export function LogoScreen(): ReactNode {
  const t = useWords(messengerWords);
  const save = useSave();
  const { id } = useMessenger();
  return (
    <Screen wide title={t('title')}>
      <Panes>
        <Section title={t('logo')}>
          <LogoMaker />
        </Section>
        <>
          <Section title={t('messenger')}>
            <Choices
              fill
              label={t('messenger')}
              options={MESSENGER_IDS.map((value) => ({ value, label: t(value) }))}
              value={id}
              onChange={(messengerId) => save(appearanceChanged({ messengerId }))}
            />
          </Section>
          <Section title={t('button')}>
            <Card ruled>
              <MessengerButton />
            </Card>
          </Section>
        </>
      </Panes>
    </Screen>
  );
}
