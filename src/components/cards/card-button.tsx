import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { openCard } from '@/hooks/cards/open-card';
import { useWords } from '@/hooks/use-words';
import { themeWords } from '@/locales/themes';

export function CardButton(): ReactNode {
  const t = useWords(themeWords);
  return (
    <Button
      icon="images-outline"
      label={t('card')}
      spoken={t('card.make')}
      onPress={() => openCard()}
    />
  );
}
