import type { ReactNode } from 'react';

import { Icon, type IconName } from '@/components/ui/icon';
import { Tap } from '@/components/ui/tap';
import { Txt } from '@/components/ui/txt';
import { useWords } from '@/hooks/use-words';
import type { Move } from '@/lib/games/schema';
import { gameWords } from '@/locales/games';

const ARROWS: Record<Move, IconName> = {
  L: 'arrow-back',
  U: 'arrow-up',
  D: 'arrow-down',
  R: 'arrow-forward',
};

interface MoveButtonProps {
  move: Move;
  onMove: (move: Move) => void;
  disabled: boolean;
  /** What lies that way. */
  detail?: string;
}

/** Does what a swipe does, for whoever can't swipe or would rather not. */
export function MoveButton({ move, onMove, disabled, detail }: MoveButtonProps): ReactNode {
  const direction = useWords(gameWords)(`move.${move}`);
  return (
    <Tap
      aria-label={detail ? `${direction}: ${detail}` : direction}
      disabled={disabled}
      onPress={() => onMove(move)}
      className={`min-h-14 flex-1 items-center justify-center border border-rule bg-card p-1 ${disabled ? 'opacity-40' : ''}`}>
      <Icon name={ARROWS[move]} />
      {detail ? (
        <Txt kind="label" selectable={false} className="text-center">
          {detail}
        </Txt>
      ) : null}
    </Tap>
  );
}
