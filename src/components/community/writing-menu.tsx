/** Edits or deletes one's own post or comment, and reports or blocks over someone else's. */
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { Divider } from 'react-native-paper';

import { HideButton } from '@/components/operator/hide-button';
import { Button, IconButton } from '@/components/ui/button';
import { Choices } from '@/components/ui/choices';
import { Dialog } from '@/components/ui/dialog';
import { Field } from '@/components/ui/field';
import { Notice } from '@/components/ui/states';
import { useSignInFirst } from '@/hooks/account/use-sign-in-first';
import { usePinToggle } from '@/hooks/community/use-marks';
import { useNames } from '@/hooks/community/use-names';
import type { ShownPost } from '@/hooks/community/use-posts';
import { useReportForm, useWritingActions } from '@/hooks/community/use-writing-actions';
import { useAccount } from '@/hooks/use-account';
import { useWords } from '@/hooks/use-words';
import { REPORT_REASONS, type Target } from '@/lib/api/moderation';
import type { Comment } from '@/lib/api/posts';
import { isPost, postIdOf, targetOf } from '@/lib/community/writing';
import { commonWords } from '@/locales/common';
import { communityWords } from '@/locales/community';

function ReportForm({ target, onSent }: { target: Target; onSent: () => void }): ReactNode {
  const t = useWords(communityWords);
  const me = useAccount();
  const { reason, failure, setReason, submit } = useReportForm(target, onSent);

  return (
    <>
      <Field label={t('report.why')}>
        <Choices
          label={t('report.why')}
          options={REPORT_REASONS.map((value) => ({ value, label: t(`reason.${value}`) }))}
          value={reason}
          onChange={setReason}
        />
      </Field>
      {failure && <Notice kind="error" text={failure} />}
      <Button
        kind="main"
        icon="flag-outline"
        label={t('report.send')}
        disabled={!reason}
        onPress={submit}
      />
      {me?.operator && <HideButton target={{ ...target, reason }} onHidden={onSent} />}
    </>
  );
}

interface WritingMenuProps {
  writing: ShownPost | Comment;
  /** Called once the reader can no longer see it. */
  onGone?: () => void;
}

export function WritingMenu({ writing, onGone }: WritingMenuProps): ReactNode {
  const t = useWords(communityWords);
  const common = useWords(commonWords);
  const me = useAccount();
  const name = useNames().author(writing);
  const { id, mine, anonymous, authorUid } = writing;
  const target = targetOf(writing);
  const { kind } = target;
  const pinned = isPost(writing) && writing.pinned;
  const mayPin = me?.operator && (pinned || (kind === 'post' && mine && !anonymous));
  const [open, setOpen] = useState(false);
  const show = useSignInFirst(`${kind}/${id}`, () => setOpen(true));
  const { remove, block } = useWritingActions(writing, onGone);
  const togglePin = usePinToggle(id, pinned);

  const close = (): void => setOpen(false);
  const closing = (act: () => unknown) => () => {
    close();
    return act();
  };
  const edit = (): void =>
    router.push(
      `/post/edit?post=${postIdOf(writing)}${kind === 'comment' ? `&comment=${id}` : ''}`
    );

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        tone="faint"
        label={t(mine ? `own.menu.${kind}` : `menu.${kind}`, { name })}
        onPress={show}
      />
      {open && (
        <Dialog title={t(mine ? `own.${kind}` : 'report.title')} onClose={close}>
          {mayPin && (
            <Button
              icon="pin-outline"
              label={t(pinned ? 'unpin' : 'pin')}
              onPress={closing(togglePin)}
            />
          )}
          {mine ? (
            <>
              <Button icon="create-outline" label={common('edit')} onPress={closing(edit)} />
              <Button
                kind="danger"
                icon="trash-outline"
                label={common('delete')}
                onPress={closing(remove)}
              />
            </>
          ) : (
            <ReportForm target={target} onSent={close} />
          )}
          {!mine && (anonymous || authorUid) ? (
            <>
              <Divider bold />
              <Button
                kind="danger"
                icon="ban-outline"
                label={t('block', { name })}
                onPress={closing(block)}
              />
            </>
          ) : null}
        </Dialog>
      )}
    </>
  );
}
