/** The ways to write to someone: a letter, a draft of one, and for the couple a cheer. */
import type { ReactNode } from 'react';

import { AlertsOffer } from '@/components/cheers/alerts-offer';
import { CheerComposer } from '@/components/cheers/cheer-composer';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/row';
import { usePartner } from '@/hooks/account/use-partner';
import { useDrafts } from '@/hooks/letters/use-drafts';
import { useWords } from '@/hooks/use-words';
import type { Listed } from '@/lib/letters/state';
import { letterWords } from '@/locales/letters';

import { Standing } from './standing';

const openingOf = (text: string): string =>
  text
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/^(.{24}).+/u, '$1…');

export function WritingDesk({ conversation }: { conversation: Listed }): ReactNode {
  const t = useWords(letterWords);
  const { drafts, open } = useDrafts(conversation);
  const partner = usePartner().data?.partner;
  const isCouple = partner?.uid === conversation.id;
  const isOpen = conversation.spaceId !== null;
  return (
    <>
      <Standing {...{ conversation, isCouple }} />
      {drafts.length > 0 && (
        <Card ruled>
          {drafts.map(({ id, edits, text }) => (
            <Row
              key={id}
              icon="create-outline"
              title={edits ? t('draft.edit', { number: edits }) : t('draft')}
              detail={openingOf(text)}
              onPress={() => open(id)}
            />
          ))}
        </Card>
      )}
      {isOpen && (
        <Button kind="main" icon="create-outline" label={t('write')} onPress={() => open()} />
      )}
      {isCouple && <CheerComposer partner={partner} main={!isOpen} />}
      {(isCouple || (isOpen && conversation.joined)) && <AlertsOffer />}
    </>
  );
}
