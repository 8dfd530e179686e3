import Constants from 'expo-constants';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Aside, Card } from '@/components/ui/card';
import { Row } from '@/components/ui/row';
import { Screen } from '@/components/ui/screen';
import { Txt } from '@/components/ui/txt';
import { useWords } from '@/hooks/use-words';
import { aboutWords } from '@/locales/about';

import { OperatorSection } from './operator-section';

export function AboutScreen(): ReactNode {
  const t = useWords(aboutWords);
  const version = Constants.expoConfig?.version;
  return (
    <Screen title={t('title')}>
      <Aside>{t('meaning')}</Aside>
      <Card ruled>
        <Row
          icon="lock-closed-outline"
          title={t('privacy')}
          onPress={() => router.push('/privacy')}
        />
        <Row
          icon="document-text-outline"
          title={t('terms')}
          onPress={() => router.push('/terms')}
        />
        <Row
          icon="library-outline"
          title={t('licences')}
          onPress={() => router.push('/licences')}
        />
      </Card>
      <OperatorSection />
      {version ? <Txt kind="caption">{t('version', { version })}</Txt> : null}
    </Screen>
  );
}
