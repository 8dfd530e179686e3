import { useAppSelector } from '@/hooks/use-store';
import { useVersion } from '@/hooks/use-words';
import { selectPeriods } from '@/stores/slices/cycle';

/** A partner has the period tab and a parent has not. A soldier chooses, while the note is empty. */
export function usePeriodTab(): { shown: boolean; optional: boolean } {
  const version = useVersion();
  const switchedOn = useAppSelector((state) => state.settings.periodNote ?? false);
  // A note that cannot be read may have entries.
  const empty = useAppSelector(
    (state) => selectPeriods(state).length === 0 && !state.storage.problems.cycle
  );
  const optional = version === 'soldier' && empty;
  return { shown: optional ? switchedOn : version !== 'parent', optional };
}
