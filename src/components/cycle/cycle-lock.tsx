/** The lock's two faces: the gate before the note, and the switch inside it. */
import type { ReactNode } from 'react';

import { Card } from '@/components/ui/card';
import { SwitchRow } from '@/components/ui/row';
import { Empty } from '@/components/ui/states';
import { useCycleLock, useNoteInView } from '@/hooks/cycle/use-cycle-lock';
import { useWords } from '@/hooks/use-words';
import { cycleWords } from '@/locales/cycle';

export function WhenUnlocked({ children }: { children: ReactNode }): ReactNode {
  const t = useWords(cycleWords);
  const { shut, open } = useCycleLock();
  useNoteInView();
  if (!shut) return children;
  return (
    <Empty
      icon="lock-closed-outline"
      title={t('lock.title')}
      message={t('lock.message')}
      action={{ label: t('lock.open'), onPress: open }}
    />
  );
}

export function LockSwitch(): ReactNode {
  const t = useWords(cycleWords);
  const { availability, enabled, setEnabled } = useCycleLock();
  return (
    <Card ruled>
      <SwitchRow
        icon="lock-closed-outline"
        title={t('lock')}
        detail={availability && t(`lock.${availability}`)}
        value={enabled}
        disabled={availability !== 'ready'}
        onChange={setEnabled}
      />
    </Card>
  );
}
