import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/states';
import { useWords } from '@/hooks/use-words';
import { onlineWords } from '@/locales/online';

/** Stands in for a form that the server would refuse. */
export function SuspendedNotice(): ReactNode {
  return <Notice kind="error" text={useWords(onlineWords)('suspended')} />;
}
