import type { ReactNode } from 'react';

import { useWords } from '@/hooks/use-words';
import { privacyWords } from '@/locales/privacy';

import { LegalScreen } from './legal-screen';

const TOPICS = [
  'device',
  'account',
  'sharing',
  'letters',
  'community',
  'others',
  'kept',
  'erase',
  'rights',
] as const;

export function PrivacyScreen(): ReactNode {
  return <LegalScreen t={useWords(privacyWords)} topics={TOPICS} />;
}
