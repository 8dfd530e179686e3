import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Txt } from '@/components/ui/txt';
import { useAcceptTerms } from '@/hooks/community/use-terms';
import { useWords } from '@/hooks/use-words';
import { writingWords } from '@/locales/writing';

const RULES = [
  ['units', 'lock-closed-outline'],
  ['respect', 'heart-outline'],
  ['review', 'flag-outline'],
] as const;

/** The terms in brief, which a member accepts before writing for the first time. */
export function HouseRules({ onNavigate }: { onNavigate?: () => void }): ReactNode {
  const t = useWords(writingWords);
  const { accept, failure } = useAcceptTerms();

  function readTerms(): void {
    onNavigate?.();
    router.push('/terms');
  }

  return (
    <>
      {RULES.map(([rule, icon]) => (
        <View key={rule} className="flex-row gap-3">
          <Icon name={icon} tone="accent" />
          <Txt className="flex-1">{t(`terms.${rule}`)}</Txt>
        </View>
      ))}
      {failure && (
        <Txt kind="caption" tone="danger" role="alert">
          {failure}
        </Txt>
      )}
      <View className="flex-row flex-wrap gap-2">
        <Button className="grow" label={t('terms.read')} onPress={readTerms} />
        <Button className="grow" kind="main" label={t('terms.accept')} onPress={accept} />
      </View>
    </>
  );
}
