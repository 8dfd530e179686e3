/** The parts of Settings that concern what this device holds. */
import type { ReactNode } from 'react';

import { Card, Section } from '@/components/ui/card';
import { Row } from '@/components/ui/row';
import { useEraseDevice } from '@/hooks/erase/use-erase-device';
import { useKeptStorage } from '@/hooks/shell/use-desktop';
import { useSetAsideParts } from '@/hooks/storage/use-set-aside';
import { useDevice } from '@/hooks/use-device';
import { useWords } from '@/hooks/use-words';
import { eraseWords } from '@/locales/erase';
import { moreWords } from '@/locales/more';

export function BrowserSection(): ReactNode {
  const t = useWords(moreWords);
  const { desktop } = useDevice();
  const kept = useKeptStorage();
  if (!desktop) return null;
  const install = desktop.installer() ?? undefined;
  return (
    <Section title={t('browser')}>
      <Card ruled>
        <Row
          icon="desktop-outline"
          title={t('install')}
          detail={t(install ? 'install.now' : 'install.menu')}
          onPress={install}
        />
        {kept !== undefined && (
          <Row
            icon={kept ? 'shield-checkmark-outline' : 'shield-outline'}
            title={t('kept')}
            detail={t(kept ? 'kept.yes' : 'kept.no')}
          />
        )}
      </Card>
    </Section>
  );
}

export function SetAsideSection(): ReactNode {
  const t = useWords(moreWords);
  const parts = useSetAsideParts();
  if (parts.length === 0) return null;
  return (
    <Section title={t('aside')}>
      <Card ruled>
        {parts.map(({ key, name, bringBack }) => (
          <Row
            key={key}
            icon="file-tray-outline"
            title={name}
            detail={t('aside.detail')}
            onPress={bringBack}
          />
        ))}
      </Card>
    </Section>
  );
}

export function EraseSection(): ReactNode {
  const t = useWords(eraseWords);
  const offerErasing = useEraseDevice();
  return (
    <Section title={t('section')}>
      <Card ruled>
        <Row
          icon="trash-outline"
          tone="danger"
          title={t('erase')}
          detail={t('erase.detail')}
          onPress={() => offerErasing('everything')}
        />
      </Card>
    </Section>
  );
}
