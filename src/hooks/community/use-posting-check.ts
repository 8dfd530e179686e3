/** What posts and comments share on their way out: the question about units, and the reward. */
import { notify } from '@/hooks/notify';
import { useConfirm } from '@/hooks/use-confirm';
import { useWords } from '@/hooks/use-words';
import type { Rewarded } from '@/lib/api/posts';
import { unitMentions } from '@/lib/community/unit-mentions';
import { communityWords } from '@/locales/community';

const MOST_NAMED = 4;

interface PostingCheck {
  /** The warning that `text` calls for, if any. */
  unitWarning(text: string): string | undefined;
  /** Asks first when there is a warning. */
  mayPost(text: string): Promise<boolean>;
  tellPosted(result: Rewarded<unknown>): void;
}

export function usePostingCheck(): PostingCheck {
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
