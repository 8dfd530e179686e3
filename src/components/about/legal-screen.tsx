import type { ReactNode } from 'react';

import { Aside, Section } from '@/components/ui/card';
import { Screen } from '@/components/ui/screen';
import { Txt } from '@/components/ui/txt';
import type { Translate } from '@/lib/words/translate';

import { OperatorSection } from './operator-section';

interface LegalScreenProps<Topic extends string> {
  t: Translate<'title' | 'lead' | NoInfer<Topic | `${Topic}.text`>>;
  topics: readonly Topic[];
}

export function LegalScreen<Topic extends string>({
  t,
  topics,
}: LegalScreenProps<Topic>): ReactNode {
  return (
    <Screen title={t('title')}>
      <Aside>{t('lead')}</Aside>
      {topics.map((topic) => (
        <Section key={topic} title={t(topic)}>
          {t(`${topic}.text`)
            .split('\n')
            .map((paragraph) => (
              <Txt key={paragraph} selectable>
                {paragraph}
              </Txt>
            ))}
        </Section>
      ))}
      <OperatorSection />
    </Screen>
  );
}
