/** The name that every member and the link know him by. */
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { TextField } from '@/components/ui/field';
import { type NameInput, useSharedName } from '@/hooks/spaces/use-share-form';
import { useSave } from '@/hooks/use-save';
import { useWords } from '@/hooks/use-words';
import { MAX_NICKNAME } from '@/lib/service/soldier';
import { sharedName } from '@/lib/spaces/outbox';
import type { Space } from '@/lib/spaces/state';
import { commonWords } from '@/locales/common';
import { togetherWords } from '@/locales/together';
import { nameShared } from '@/stores/spaces/record-edits';

export function SharedNameField(input: NameInput): ReactNode {
  const t = useWords(togetherWords);
  return (
    <TextField
      {...input}
      label={t('name')}
      hint={t('name.hint')}
      limit={MAX_NICKNAME}
      autoComplete="off"
      autoCorrect={false}
    />
  );
}

export function SharedNameDialog({
  space,
  onClose,
}: {
  space: Space;
  onClose: () => void;
}): ReactNode {
  const t = useWords(togetherWords);
  const common = useWords(commonWords);
  const save = useSave();
  const [input, name] = useSharedName(sharedName(space));

  async function submit(): Promise<void> {
    if (name && (await save(nameShared(space.id, name))).ok) onClose();
  }

  return (
    <Dialog title={t('rename')} onClose={onClose}>
      <SharedNameField {...input} />
      <Button kind="main" label={common('save')} disabled={!name} onPress={submit} />
    </Dialog>
  );
}
