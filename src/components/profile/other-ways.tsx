import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Card, Section } from '@/components/ui/card';
import { Row } from '@/components/ui/row';
import { useWords } from '@/hooks/use-words';
import { profileWords } from '@/locales/profile';

const ICONS = { follow: 'link-outline', restore: 'archive-outline' } as const;

/** Ways to get a soldier without typing him in. */
export function OtherWays({ ways }: { ways: (keyof typeof ICONS)[] }): ReactNode {
  const t = useWords(profileWords);
  return (
    <Section title={t('otherWays')}>
      <Card ruled>
        {ways.map((way) => (
          <Row
            key={way}
            icon={ICONS[way]}
            title={t(way)}
            detail={t(`${way}.detail`)}
            onPress={() => router.push(`/${way}`)}
          />
        ))}
      </Card>
    </Section>
  );
}
