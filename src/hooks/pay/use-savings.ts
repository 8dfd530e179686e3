/** The savings calculator's choice. Its figures follow the typing; only a finished value is saved. */
import { type FinishedValue, useFinishedValue } from '@/hooks/fields/use-finished-value';
import { useSave } from '@/hooks/use-save';
import { useAppSelector } from '@/hooks/use-store';
import { formatWon } from '@/lib/pay/pay';
import type { SavingsChoice } from '@/lib/pay/savings';
import { typedDeposit, typedRate } from '@/lib/pay/schema';
import { payWords } from '@/locales/pay';
import { savingsChosen, selectSavings } from '@/stores/slices/savings';

export interface Savings {
  choice: SavingsChoice;
  fields: Record<'deposit' | 'rate', FinishedValue<number>['field']>;
  choose: (change: Partial<SavingsChoice>) => unknown;
}

export function useSavings(soldierId: string): Savings {
  const save = useSave();
  const saved = useAppSelector((state) => selectSavings(state, soldierId));
  const choose: Savings['choose'] = (change) => save(savingsChosen({ soldierId, ...change }));
  const deposit = useFinishedValue({
    value: formatWon(saved.deposit),
    rule: typedDeposit,
    onFinish: (won) => choose({ deposit: won }),
  });
  const rate = useFinishedValue({
    value: String(saved.rate),
    rule: typedRate,
    problems: payWords,
    onFinish: (percent) => choose({ rate: percent }),
  });
  return {
    choice: { ...saved, deposit: deposit.typed ?? saved.deposit, rate: rate.typed ?? saved.rate },
    fields: { deposit: deposit.field, rate: rate.field },
    choose,
  };
}
