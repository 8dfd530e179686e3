/** Reported posts and comments, and what an operator decides about them. */
import { notify } from '@/hooks/notify';
import { useFailureText, useSend } from '@/hooks/use-online';
import { type Pages, usePages } from '@/hooks/use-remote';
import { useWords } from '@/hooks/use-words';
import type { Page } from '@/lib/api/common';
import type { ReportCase, Review } from '@/lib/api/moderation';
import { commonWords } from '@/locales/common';
import { operatorWords } from '@/locales/operator';
import { useCasesInfiniteQuery, useReviewMutation } from '@/stores/api/operator';

import { LIVE } from './live';

export function useCases(state: 'open' | 'hidden'): Pages<Page<ReportCase>> {
  return usePages(useCasesInfiniteQuery(state, LIVE));
}

export function useDecision(report: ReportCase, open: boolean): (hidden: boolean) => Promise<void> {
  const t = useWords(operatorWords);
  const common = useWords(commonWords);
  const send = useSend();
  const [review] = useReviewMutation();
  const { kind, targetId } = report;

  return async (hidden) => {
    if (!(await send(review({ kind, targetId, hidden })))) return;
    const undo = {
      label: common('undo'),
      onPress: () => send(review({ kind, targetId, hidden: report.hidden, open })),
    };
    const passed = report.postId ? 'show.done' : 'case.closed';
    notify(t(hidden ? 'hide.done' : passed), undo);
  };
}

/** Hides what nobody has reported yet. */
export function useHide(
  target: Omit<Review, 'hidden'>,
  onHidden: () => void
): { hide(): Promise<void>; failure?: string } {
  const t = useWords(operatorWords);
  const failureText = useFailureText();
  const [review, { error }] = useReviewMutation();

  async function hide(): Promise<void> {
    if ((await review({ ...target, hidden: true })).error) return;
    onHidden();
    notify(t('hide.done'));
  }

  return { hide, failure: error && failureText(error) };
}
