/** Starts a space with nobody else in it, or turns a link from release 1.0 into one. */
import type { ReactNode } from 'react';

import { notify } from '@/hooks/notify';
import { useShareForm } from '@/hooks/spaces/use-share-form';
import { useSpace } from '@/hooks/spaces/use-space';
import { useGoBack } from '@/hooks/use-go-back';
import { useSoldier } from '@/hooks/use-soldier';
import { useWords } from '@/hooks/use-words';
import { inviteWords } from '@/locales/invite';
import { togetherWords } from '@/locales/together';

import { ShareGate } from './share-gate';
import { ShareStep } from './share-step';

export function KeepScreen(): ReactNode {
  const t = useWords(inviteWords);
  const title = useWords(togetherWords)('keep');
  const goBack = useGoBack('/together');
  const { soldier } = useSoldier();
  const form = useShareForm(soldier, 'self');
  const intro = t(useSpace(soldier.id)?.link.open ? 'keep.withLink' : 'keep.how');

  function close(): void {
    notify(t('kept'));
    goBack();
  }

  return (
    <ShareGate title={title}>
      <ShareStep form={form} title={title} intro={intro} action={title} onAgreed={close} />
    </ShareGate>
  );
}
