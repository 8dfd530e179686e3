import { type ReactNode, useState } from 'react';

import { Choices } from '@/components/ui/choices';
import { Field } from '@/components/ui/field';
import { useNames } from '@/hooks/community/use-names';
import { useWriter } from '@/hooks/community/use-writer';
import { useWords } from '@/hooks/use-words';
import { type Board, isIntake, OPEN_BOARDS } from '@/lib/community/boards';
import { boardWords } from '@/locales/boards';

interface BoardFieldProps {
  value: Board | null;
  onChange: (board: Board) => unknown;
}

export function BoardField({ value, onChange }: BoardFieldProps): ReactNode {
  const t = useWords(boardWords);
  const names = useNames();
  const own = useWriter().intake;
  // A post may stand on the intake of another soldier than the one on screen.
  const [intake] = useState(value && isIntake(value) ? value : own);
  return (
    <Field
      label={t('board')}
      hint={value && isIntake(value) ? t('intake.hint', { board: names.board(value) }) : undefined}>
      <Choices<Board>
        label={t('board')}
        options={[
          ...OPEN_BOARDS.map((board) => ({ value: board, label: t(board) })),
          ...(intake ? [{ value: intake, label: t('intake') }] : []),
        ]}
        value={value ?? undefined}
        onChange={onChange}
      />
    </Field>
  );
}
