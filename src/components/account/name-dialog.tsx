import type { ReactNode } from 'react';

import { Dialog } from '@/components/ui/dialog';
import { useWords } from '@/hooks/use-words';
import { accountWords } from '@/locales/account';
import { commonWords } from '@/locales/common';

import { NameForm } from './name-form';

export function NameDialog({ name, onClose }: { name: string; onClose: () => void }): ReactNode {
  const t = useWords(accountWords);
  const common = useWords(commonWords);
  return (
    <Dialog title={t('rename')} onClose={onClose}>
      <NameForm name={name} action={common('save')} onSaved={onClose} />
    </Dialog>
  );
}
