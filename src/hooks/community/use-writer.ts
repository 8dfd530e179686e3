import { useAppSelector } from '@/hooks/use-store';
import { useToday } from '@/hooks/use-today';
import { type Badge, badgeOf } from '@/lib/community/badges';
import { type Intake, intakeOf, type OpenBoard, USUAL_BOARD } from '@/lib/community/boards';
import { planService } from '@/lib/service';
import { selectActiveSoldier } from '@/stores/slices/soldiers';

/** What the user's own soldier opens in the community. None of it is sent unless she chooses it. */
export function useWriter(): { usualBoard: OpenBoard; intake?: Intake; badge?: Badge } {
  const soldier = useAppSelector(selectActiveSoldier);
  const today = useToday();
  if (!soldier) return { usualBoard: 'questions' };
  return {
    usualBoard: USUAL_BOARD[soldier.version],
    intake: intakeOf(soldier),
    badge: badgeOf(soldier.version, planService(soldier), today),
  };
}
