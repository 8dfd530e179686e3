import { createContext, use } from 'react';

export interface Question {
  title: string;
  message?: string;
  /** The verb on the button that goes ahead. */
  confirm: string;
  cancel?: string;
  destructive?: boolean;
}

export type Confirm = (question: Question) => Promise<boolean>;

export const ConfirmContext = createContext<Confirm | null>(null);

/** Asks in a dialog, and answers whether the user went ahead. */
export function useConfirm(): Confirm {
  const confirm = use(ConfirmContext);
  if (!confirm) throw new Error('useConfirm needs AppProviders above it');
  return confirm;
}
