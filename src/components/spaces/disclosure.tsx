/** What leaves the device for a space, and who then sees it. */
import type { ReactNode } from 'react';

import { Card, Section } from '@/components/ui/card';
import { Row } from '@/components/ui/row';
import { useWords } from '@/hooks/use-words';
import type { Role } from '@/lib/spaces/roster';
import { disclosureWords } from '@/locales/disclosure';

import { AUDIENCE_ICONS } from './sharing-mark';

const REACHES = [
  ['members', AUDIENCE_ICONS.family],
  ['couple', AUDIENCE_ICONS.couple],
  ['own', AUDIENCE_ICONS.self],
  ['device', 'phone-portrait-outline'],
] as const;

export function Disclosure({ role }: { role: Role }): ReactNode {
  const t = useWords(disclosureWords, role === 'family' ? 'parent' : role);
  const reaches = REACHES.filter(([reach]) => reach !== 'couple' || role !== 'family');
  return (
    <Section title={t('title')}>
      <Card ruled>
        {reaches.map(([reach, icon]) => (
          <Row key={reach} icon={icon} title={t(reach)} detail={t(`${reach}.what`)} />
        ))}
      </Card>
    </Section>
  );
}
