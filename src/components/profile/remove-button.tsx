import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { useRemoveSoldier } from '@/hooks/profile/use-remove-soldier';
import { useWords } from '@/hooks/use-words';
import type { Soldier } from '@/lib/service/soldier';
import { profileWords } from '@/locales/profile';

interface RemoveButtonProps {
  soldier: Soldier;
  onRemoved: () => void;
}

export function RemoveButton({ soldier, onRemoved }: RemoveButtonProps): ReactNode {
  const t = useWords(profileWords);
  const remove = useRemoveSoldier(soldier, onRemoved);
  return (
    <Button
      kind="danger"
      icon="trash-outline"
      label={t('remove', { name: soldier.nickname })}
      onPress={remove}
    />
  );
}
