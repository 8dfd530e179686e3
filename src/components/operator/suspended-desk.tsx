import type { ReactNode } from 'react';

import { PagedList } from '@/components/online/paged-list';
import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/row';
import { Empty } from '@/components/ui/states';
import { useSuspended, useSuspension } from '@/hooks/operator/use-suspension';
import { useAgo } from '@/hooks/use-ago';
import { useWords } from '@/hooks/use-words';
import { operatorWords } from '@/locales/operator';

export function SuspendedDesk(): ReactNode {
  const t = useWords(operatorWords);
  const ago = useAgo();
  const setSuspended = useSuspension();
  const people = useSuspended();
  return (
    <PagedList
      list={people}
      renderRow={(person) => (
        <Row
          key={person.id}
          title={person.displayName}
          detail={t('suspended.since', { when: ago(person.createdAt) })}
          trailing={
            <Button
              label={t('lift')}
              spoken={`${t('lift')}: ${person.displayName}`}
              onPress={() => setSuspended(person, false)}
            />
          }
        />
      )}
      empty={
        <Empty icon="ban-outline" title={t('suspended.empty')} message={t('suspended.hint')} />
      }
    />
  );
}
