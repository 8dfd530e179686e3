import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { Card, Section } from '@/components/ui/card';
import { Row } from '@/components/ui/row';
import { useBlocked } from '@/hooks/account/use-blocked';
import { useNames } from '@/hooks/community/use-names';
import { useOnline } from '@/hooks/use-online';
import { useWords } from '@/hooks/use-words';
import { accountWords } from '@/locales/account';
import { communityWords } from '@/locales/community';
import { onlineWords } from '@/locales/online';

export function BlockedSection(): ReactNode {
  const t = useWords(accountWords);
  const more = useWords(onlineWords)('loadMore');
  const online = useOnline();
  const { data, pages, loadMore, unblock } = useBlocked();
  const community = useWords(communityWords);
  const names = useNames();
  const people = pages
    .flatMap(({ items }) => items)
    .map((whom) =>
      whom.uid === null
        ? {
            whom,
            displayName: names.alias(whom.alias),
            detail: community('blocked.in', {
              excerpt: whom.postExcerpt ?? community('gone.title'),
            }),
          }
        : { whom, displayName: whom.displayName }
    );

  if (!data) return null;
  return (
    <Section title={t('blocked')}>
      <Card ruled>
        {people.length === 0 && <Row icon="ban-outline" tone="faint" title={t('blocked.none')} />}
        {people.map(({ whom, displayName, detail }) => (
          <Row
            key={whom.id}
            detail={detail}
            title={displayName}
            trailing={
              <Button
                kind="quiet"
                className="-mr-4"
                label={t('unblock')}
                spoken={`${t('unblock')}: ${displayName}`}
                disabled={!online}
                onPress={() => unblock(whom)}
              />
            }
          />
        ))}
        {loadMore && <Button kind="quiet" label={more} disabled={!online} onPress={loadMore} />}
      </Card>
    </Section>
  );
}
