import { soldierEdited } from '@/hooks/profile/soldier-edited';
import { useCanEdit } from '@/hooks/spaces/use-space';
import { useSave } from '@/hooks/use-save';
import { useSoldier } from '@/hooks/use-soldier';
import { useToday } from '@/hooks/use-today';
import type { ChecklistItem } from '@/lib/service/checklists';
import { checklistOn, type ChecklistState } from '@/lib/today/checklist';

interface TickedChecklist extends ChecklistState {
  editable: boolean;
  tick: (item: ChecklistItem, done: boolean) => void;
}

/** The checklist that suits today, for the soldier on screen. */
export function useChecklist(): TickedChecklist {
  const serving = useSoldier();
  const today = useToday();
  const save = useSave();
  const canEdit = useCanEdit(serving.soldier);
  return {
    ...checklistOn(serving, today),
    editable: canEdit('service'),
    tick: (item, done) =>
      void save(
        soldierEdited(serving.soldier, ({ checklist }) => ({
          checklist: { ...checklist, [item]: done },
        }))
      ),
  };
}
