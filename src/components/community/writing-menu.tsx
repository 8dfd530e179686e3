/** Deletes one's own post or comment, and reports or blocks over someone else's. */
import { type ReactNode, useState } from 'react';
import { Divider } from 'react-native-paper';

import { HideButton } from '@/components/operator/hide-button';
import { Button, IconButton } from '@/components/ui/button';
import { Choices } from '@/components/ui/choices';
import { Dialog } from '@/components/ui/dialog';
import { Field } from '@/components/ui/field';
import { Notice } from '@/components/ui/states';
import { useSignInFirst } from '@/hooks/account/use-sign-in-first';
import { useReportForm, useWritingActions } from '@/hooks/community/use-writing-actions';
import { useAccount } from '@/hooks/use-account';
import { useWords } from '@/hooks/use-words';
import { REPORT_REASONS, type Target } from '@/lib/api/moderation';
import type { Writing } from '@/lib/api/posts';
import { commonWords } from '@/locales/common';
import { communityWords } from '@/locales/community';

function ReportForm({ target, onSent }: { target: Target; onSent: () => void }): ReactNode {
  const t = useWords(communityWords);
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
    </>
  );
}

interface WritingMenuProps {
  kind: Target['kind'];
  writing: Writing;
  /** The author, as shown. */
  name: string;
  /** Called once the reader can no longer see it. */
  onGone?: () => void;
}

export function WritingMenu({ kind, writing, name, onGone }: WritingMenuProps): ReactNode {
  const t = useWords(communityWords);
  const common = useWords(commonWords);
  const me = useAccount();
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  const show = useSignInFirst(`${kind}/${writing.id}`, () => setOpen(true));
  const target = { kind, targetId: writing.id };
  const { authorUid } = writing;
  const { remove, block } = useWritingActions(target, name, onGone);

  if (me && authorUid === me.uid) {
    return (
      <IconButton
        icon="trash-outline"
        tone="faint"
        label={`${common('delete')}: ${t(kind)}`}
        onPress={remove}
      />
    );
  }
  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        tone="faint"
        label={t(`menu.${kind}`, { name })}
        onPress={show}
      />
      {open && (
        <Dialog title={t('report.title')} onClose={close}>
          <ReportForm target={target} onSent={close} />
          {authorUid ? (
            <>
              <Divider bold />
              <Button
                kind="danger"
                icon="ban-outline"
                label={t('block', { name })}
                onPress={() => {
                  close();
                  return block(authorUid);
                }}
              />
            </>
          ) : null}
          {me?.operator && <HideButton target={target} onHidden={close} />}
        </Dialog>
      )}
    </>
  );
}
