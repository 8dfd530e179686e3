import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/states';
import { useWords } from '@/hooks/use-words';
import { profileWords } from '@/locales/profile';

/** For someone who sees his service but may not change it. */
export function ReadOnlyNotice(): ReactNode {
  const t = useWords(profileWords);
  return <Notice icon="lock-closed-outline" text={t('readOnly')} />;
}
