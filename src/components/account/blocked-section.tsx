import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { Card, Section } from '@/components/ui/card';
import { Row } from '@/components/ui/row';
import { useOnline, useSend } from '@/hooks/use-online';
import { usePages } from '@/hooks/use-remote';
import { useWords } from '@/hooks/use-words';
import { accountWords } from '@/locales/account';
import { onlineWords } from '@/locales/online';
import { useBlocksInfiniteQuery, useSetBlockedMutation } from '@/stores/api/moderation';

export function BlockedSection(): ReactNode {
  const t = useWords(accountWords);
  const more = useWords(onlineWords)('loadMore');
  const online = useOnline();
  const send = useSend();
  const [setBlocked] = useSetBlockedMutation();
  const { data, pages, loadMore } = usePages(useBlocksInfiniteQuery(), 'blocks');
  const people = pages.flatMap(({ items }) => items);

  if (!data) return null;
  return (
    <Section title={t('blocked')}>
      <Card ruled>
        {people.length === 0 && <Row icon="ban-outline" tone="faint" title={t('blocked.none')} />}
        {people.map(({ uid, displayName }) => (
          <Row
            key={uid}
            title={displayName}
            trailing={
              <Button
                kind="quiet"
                className="-mr-4"
                label={t('unblock')}
                spoken={`${t('unblock')}: ${displayName}`}
                disabled={!online}
                onPress={() => send(setBlocked({ uid, blocked: false }))}
              />
            }
          />
        ))}
        {loadMore && <Button kind="quiet" label={more} disabled={!online} onPress={loadMore} />}
      </Card>
    </Section>
  );
}
