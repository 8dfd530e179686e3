import type { ReactNode } from 'react';

import { useWords } from '@/hooks/use-words';
import { termsWords } from '@/locales/terms';

import { LegalScreen } from './legal-screen';

const TOPICS = ['dates', 'conduct', 'review', 'content', 'points', 'ending'] as const;

export function TermsScreen(): ReactNode {
  return <LegalScreen t={useWords(termsWords)} topics={TOPICS} />;
}
