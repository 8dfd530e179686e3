import { openURL } from 'expo-linking';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Card, Section } from '@/components/ui/card';
import { Row } from '@/components/ui/row';
import { OPERATOR } from '@/constants/operator';
import { notifyError } from '@/hooks/notify';
import { useWords } from '@/hooks/use-words';
import { aboutWords } from '@/locales/about';

/** Whom to ask about the service, and where to delete an account. */
export function OperatorSection(): ReactNode {
  const t = useWords(aboutWords);
  const { name, email } = OPERATOR;
  const write = (to: string): Promise<unknown> =>
    openURL(`mailto:${to}`).catch(() => notifyError(t('noMailApp', { email: to })));
  return (
    <Section title={name ? `${t('operator')} · ${name}` : t('operator')}>
      <Card ruled>
        <Row
          icon="mail-outline"
          title={t('contact')}
          detail={email || t('noContact')}
          onPress={email ? () => write(email) : undefined}
        />
        <Row
          icon="person-remove-outline"
          title={t('deletion')}
          onPress={() => router.push('/account')}
        />
      </Card>
    </Section>
  );
}
