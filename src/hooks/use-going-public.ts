/** What posts and comments share on their way out: the question about units, and the reward. */
import type { Rewarded } from '@/lib/api/posts';
import { unitMentions } from '@/lib/online/unit-mentions';
import { communityWords } from '@/locales/community';

import { notify } from './notify';
import { useConfirm } from './use-confirm';
import { useWords } from './use-words';

const MOST_NAMED = 4;

interface GoingPublic {
  /** The warning that `text` calls for, if any. */
  unitWarning(text: string): string | undefined;
  /** Asks first when there is a warning. */
  mayPost(text: string): Promise<boolean>;
  tellPosted(result: Rewarded<unknown>): void;
}

export function useGoingPublic(): GoingPublic {
  const t = useWords(communityWords);
  const confirm = useConfirm();

  function unitWarning(text: string): string | undefined {
    const found = unitMentions(text)
      .slice(0, MOST_NAMED)
      .map((each) => `‘${each}’`)
      .join(', ');
    return found ? t('unit.message', { found }) : undefined;
  }

  return {
    unitWarning,
    async mayPost(text) {
      const message = unitWarning(text);
      const answers = { confirm: t('unit.confirm'), cancel: t('unit.cancel') };
      return (
        !message || confirm({ title: t('unit.title'), message, ...answers, destructive: true })
      );
    },
    tellPosted: ({ earned }) => notify(earned ? t('earned', { count: earned }) : t('posted')),
  };
}
