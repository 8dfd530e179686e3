/** What posts and comments share on their way out: the question about secrets, and the reward. */
import { notify } from '@/hooks/notify';
import { useConfirm } from '@/hooks/use-confirm';
import { useWords } from '@/hooks/use-words';
import type { Rewarded } from '@/lib/api/posts';
import { findSensitive } from '@/lib/community/sensitive';
import { writingWords } from '@/locales/writing';

const MOST_NAMED = 4;

const quoted = (found: string[]): string =>
  found
    .slice(0, MOST_NAMED)
    .map((each) => `‘${each}’`)
    .join(', ');

interface PostingCheck {
  /** The warning that `text` calls for, if any. */
  warningFor(text: string): string | undefined;
  /** Asks first when there is a warning. */
  mayPost(text: string): Promise<boolean>;
  tellPosted(result: Rewarded<unknown>): void;
}

export function usePostingCheck(): PostingCheck {
  const t = useWords(writingWords);
  const confirm = useConfirm();

  function warningFor(text: string): string | undefined {
    const lines = findSensitive(text).map(({ kind, found }) =>
      t(`check.${kind}`, { found: quoted(found) })
    );
    return lines.length ? [...lines, t('check.why')].join('\n') : undefined;
  }

  return {
    warningFor,
    async mayPost(text) {
      const message = warningFor(text);
      const answers = { confirm: t('check.confirm'), cancel: t('check.cancel') };
      return (
        !message || confirm({ title: t('check.title'), message, ...answers, destructive: true })
      );
    },
    tellPosted: ({ earned }) => notify(earned ? t('earned', { count: earned }) : t('posted')),
  };
}
