/** Edits or withdraws one's own letter, and deletes, reports or blocks over what was received. */
import { type ReactNode, useState } from 'react';
import { Divider } from 'react-native-paper';

import { Button, IconButton } from '@/components/ui/button';
import { Choices } from '@/components/ui/choices';
import { Dialog } from '@/components/ui/dialog';
import { Field } from '@/components/ui/field';
import { useMessageActions } from '@/hooks/letters/use-message-actions';
import { useWords } from '@/hooks/use-words';
import type { Message } from '@/lib/api/letters';
import { REPORT_REASONS, type ReportReason } from '@/lib/api/moderation';
import type { Listed } from '@/lib/letters/state';
import { letterTitle, paperWords } from '@/lib/letters/words';
import { commonWords } from '@/locales/common';
import { communityWords } from '@/locales/community';
import { letterWords } from '@/locales/letters';

interface MessageMenuProps {
  conversation: Listed;
  message: Message;
  /** Called once it is deleted or withdrawn. */
  onGone?: () => void;
}

function Actions({
  conversation,
  message,
  onGone,
  onClose,
}: MessageMenuProps & { onClose(): void }): ReactNode {
  const t = useWords(letterWords);
  const paper = useWords(paperWords);
  const common = useWords(commonWords);
  const community = useWords(communityWords);
  const { withdraws, edit, remove, report, block } = useMessageActions(
    conversation,
    message,
    onGone
  );
  const [reason, setReason] = useState<ReportReason>();
  const letter = message.kind === 'letter' ? message : undefined;
  const reasons = REPORT_REASONS.map((value) => ({ value, label: community(`reason.${value}`) }));

  function take(action: () => unknown): void {
    onClose();
    void action();
  }

  return (
    <Dialog title={letter ? letterTitle(paper, letter.number) : t('cheer')} onClose={onClose}>
      {edit && (
        <Button
          icon="create-outline"
          label={letter?.state === 'returned' ? t('resend') : common('edit')}
          onPress={() => take(edit)}
        />
      )}
      <Button
        icon="trash-outline"
        label={withdraws ? t('withdraw') : common('delete')}
        onPress={() => take(remove)}
      />
      {report && (
        <>
          <Divider />
          <Field label={community('report.why')} hint={t('report.hint')}>
            <Choices
              label={community('report.why')}
              options={reasons}
              value={reason}
              onChange={setReason}
            />
          </Field>
          <Button
            icon="flag-outline"
            label={community('report.send')}
            disabled={!reason}
            onPress={() => reason && take(() => report(reason))}
          />
        </>
      )}
      {block && (
        <Button
          kind="danger"
          icon="ban-outline"
          label={community('block', { name: conversation.name })}
          onPress={() => take(block)}
        />
      )}
    </Dialog>
  );
}

export function MessageMenu(props: MessageMenuProps): ReactNode {
  const t = useWords(letterWords);
  const [open, setOpen] = useState(false);
  const { message } = props;
  const label =
    message.kind === 'letter' ? t('menu.letter', { number: message.number }) : t('menu.cheer');
  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        tone="faint"
        label={label}
        onPress={() => setOpen(true)}
      />
      {open && <Actions {...props} onClose={() => setOpen(false)} />}
    </>
  );
}
