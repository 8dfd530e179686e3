import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/states';
import { notify } from '@/hooks/notify';
import { useFailureText } from '@/hooks/use-online';
import { useWords } from '@/hooks/use-words';
import type { Target } from '@/lib/api/moderation';
import { operatorWords } from '@/locales/operator';
import { useReviewMutation } from '@/stores/api/operator';

interface HideButtonProps {
  target: Target;
  onHidden: () => void;
}

/** In the menu of a post or comment, so that an operator need not wait for a report. */
export function HideButton({ target, onHidden }: HideButtonProps): ReactNode {
  const t = useWords(operatorWords);
  const failureText = useFailureText();
  const [review, { error }] = useReviewMutation();

  async function hide(): Promise<void> {
    if ((await review({ ...target, hidden: true })).error) return;
    onHidden();
    notify(t('hide.done'));
  }

  return (
    <>
      {error && <Notice kind="error" text={failureText(error)} />}
      <Button kind="danger" icon="eye-off-outline" label={t('hideForAll')} onPress={hide} />
    </>
  );
}
