import type { ReactNode } from 'react';

import notices from '@/assets/licences.json';
import { Aside, Card, Section } from '@/components/ui/card';
import { Row } from '@/components/ui/row';
import { Panes, Screen } from '@/components/ui/screen';
import { Txt } from '@/components/ui/txt';
import { useWords } from '@/hooks/use-words';
import { aboutWords } from '@/locales/about';
import { licenceWords } from '@/locales/licences';

import { NoticeList } from './notice-list';

const DATA = ['rules', 'holidays', 'outline', 'weather', 'icons'] as const;

export function LicencesScreen(): ReactNode {
  const t = useWords(licenceWords);
  const about = useWords(aboutWords);
  return (
    <Screen wide title={about('licences')}>
      <Aside>{t('lead')}</Aside>
      <Panes>
        <>
          <Section title={t('data')}>
            <Card ruled>
              {DATA.map((name) => (
                <Row key={name} title={t(name)} detail={t(`${name}.credit`)} />
              ))}
            </Card>
          </Section>
          <Section title={t('fonts')}>
            <NoticeList notices={notices.fonts} paragraphs={notices.paragraphs} />
            <Txt kind="caption">{t('fonts.changes')}</Txt>
          </Section>
        </>
        <Section title={t('libraries')}>
          <NoticeList notices={notices.libraries} paragraphs={notices.paragraphs} />
        </Section>
      </Panes>
    </Screen>
  );
}
