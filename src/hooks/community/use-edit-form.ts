/** Editing one's own post or comment. Only what the form changed is sent. */
import { useState } from 'react';
import { type Control, useFormState, useWatch } from 'react-hook-form';
import * as v from 'valibot';

import { notify } from '@/hooks/notify';
import { useCloseWhenDone } from '@/hooks/use-close-when-done';
import { useDiscardGuard, useSchemaForm } from '@/hooks/use-form';
import { useSend } from '@/hooks/use-online';
import { useWords } from '@/hooks/use-words';
import { type Comment, COMMENT_MAX, type Post, POST_MAX } from '@/lib/api/posts';
import { type Board, boardSchema } from '@/lib/community/boards';
import { isPost, postIdOf, targetOf } from '@/lib/community/writing';
import { changedFields } from '@/lib/saved/changed-fields';
import { requiredText } from '@/lib/text/fields';
import { commonWords } from '@/locales/common';
import { useEditWritingMutation } from '@/stores/api/posts';

import { usePostingCheck } from './use-posting-check';

interface Fields {
  text: string;
  board: Board | null;
  dropPhoto: boolean;
}

interface EditForm {
  control: Control<Fields>;
  limit: number;
  warning?: string;
  submit(): Promise<void>;
}

export function useEditForm(writing: Post | Comment): EditForm {
  const t = useWords(commonWords);
  const send = useSend();
  const { warningFor, mayPost } = usePostingCheck();
  const [editWriting] = useEditWritingMutation();
  const limit = isPost(writing) ? POST_MAX : COMMENT_MAX;
  const [opened] = useState<Fields>({
    text: writing.text,
    board: isPost(writing) ? writing.board : null,
    dropPhoto: false,
  });
  const { control, handleSubmit } = useSchemaForm(
    v.object({ text: requiredText(limit), board: v.nullable(boardSchema), dropPhoto: v.boolean() }),
    opened
  );
  const close = useDiscardGuard(useFormState({ control }).isDirty);
  const goBack = useCloseWhenDone(`/post/${postIdOf(writing)}`);

  const submit = handleSubmit(async (edited) => {
    const { dropPhoto, ...changed } = changedFields(opened, edited);
    if (changed.text && !(await mayPost(changed.text))) return;
    const imageId = dropPhoto ? null : undefined;
    if (!(await send(editWriting({ ...targetOf(writing), ...changed, imageId })))) return;
    notify(t('saved'));
    close(goBack);
  });

  return { control, limit, warning: warningFor(useWatch({ control, name: 'text' })), submit };
}
