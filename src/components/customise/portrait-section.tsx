import type { ReactNode } from 'react';

import { Card, Section } from '@/components/ui/card';
import { Row } from '@/components/ui/row';
import { usePortrait } from '@/hooks/pictures/use-portrait';
import { useSoldier } from '@/hooks/use-soldier';
import { useWords } from '@/hooks/use-words';
import { customiseWords } from '@/locales/customise';

import { KeptPicture } from './kept-picture';

export function PortraitSection(): ReactNode {
  const t = useWords(customiseWords);
  const { soldier } = useSoldier();
  const { shown, choosePhoto, chooseLogo, remove } = usePortrait(soldier.id);
  return (
    <Section title={t('portrait')}>
      <Card ruled>
        <Row
          leading={<KeptPicture name={shown} icon="person-outline" />}
          title={t(shown ? 'portrait.change' : 'portrait.choose')}
          detail={t('portrait.detail', { name: soldier.nickname })}
          onPress={choosePhoto}
        />
        {chooseLogo && (
          <Row
            icon="happy-outline"
            title={t('portrait.logo')}
            trailing={false}
            onPress={chooseLogo}
          />
        )}
        {remove && (
          <Row
            icon="trash-outline"
            tone="danger"
            title={t('portrait.remove')}
            trailing={false}
            onPress={remove}
          />
        )}
      </Card>
    </Section>
  );
}
