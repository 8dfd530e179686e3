/** Authors, boards and badges in words. */
import { useLanguage, useWords } from '@/hooks/use-words';
import { AUTHOR_ALIAS, type Signature } from '@/lib/api/posts';
import { type Badge, badgeParts } from '@/lib/community/badges';
import { type Board, intakeParts, isIntake } from '@/lib/community/boards';
import { formatMonth } from '@/lib/dates/format';
import { serviceWords } from '@/lib/service/words';
import { boardWords } from '@/locales/boards';
import { communityWords } from '@/locales/community';

interface Names {
  /** 글쓴이 or 익명2. */
  alias(alias: number): string;
  /** As a thread calls them. */
  author(signature: Signature): string;
  board(board: Board): string;
  badge(badge: Badge): string;
}

export function useNames(): Names {
  const t = useWords(boardWords);
  const community = useWords(communityWords);
  const service = useWords(serviceWords);
  const language = useLanguage();
  const aliasName = (alias: number): string =>
    community(alias === AUTHOR_ALIAS ? 'alias.author' : 'alias.other', { number: alias });

  return {
    alias: aliasName,
    author: ({ anonymous, alias, authorName }) =>
      anonymous ? aliasName(alias ?? AUTHOR_ALIAS) : (authorName ?? community('formerMember')),
    board(board) {
      if (!isIntake(board)) return t(board);
      const { branch, firstDay } = intakeParts(board);
      return t('intake.of', {
        branch: branch === 'other' ? service('custom') : service(branch),
        month: formatMonth(firstDay, language),
      });
    },
    badge(badge) {
      const [version, stage] = badgeParts(badge);
      return stage === 'before' || stage === 'serving' || stage === 'after'
        ? t(`badge.${version}.${stage}`)
        : t(`badge.${version}`, { rank: service(stage) });
    },
  };
}
