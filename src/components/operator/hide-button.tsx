import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/states';
import { useHide } from '@/hooks/operator/use-cases';
import { useWords } from '@/hooks/use-words';
import type { Review } from '@/lib/api/moderation';
import { operatorWords } from '@/locales/operator';

interface HideButtonProps {
  target: Omit<Review, 'hidden'>;
  onHidden: () => void;
}

/** In the menu of a post or comment, so that an operator need not wait for a report. */
export function HideButton({ target, onHidden }: HideButtonProps): ReactNode {
  const t = useWords(operatorWords);
  const { hide, failure } = useHide(target, onHidden);
  return (
    <>
      {failure && <Notice kind="error" text={failure} />}
      <Button kind="danger" icon="eye-off-outline" label={t('hideForAll')} onPress={hide} />
    </>
  );
}
