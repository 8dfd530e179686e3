import { useKeepAwake } from 'expo-keep-awake';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Bar } from '@/components/ui/bar';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Txt } from '@/components/ui/txt';
import { useWords } from '@/hooks/use-words';
import { backupWords } from '@/locales/backup';
import { commonWords } from '@/locales/common';
import type { Step } from '@/stores/backup/progress';

interface JobProgressProps {
  step: Step;
  percent: number;
  onCancel: () => void;
}

export function JobProgress({ step, percent, onCancel }: JobProgressProps): ReactNode {
  const label = useWords(backupWords)(`step.${step}`);
  const common = useWords(commonWords);
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return (
    <Card accent>
      <View className="flex-row items-baseline justify-between gap-3">
        <Txt kind="prose" aria-live="polite" className="shrink">
          {label}
        </Txt>
        <Txt kind="figure">{percent}%</Txt>
      </View>
      <Bar share={percent / 100} label={label} />
      <Button label={common('cancel')} onPress={onCancel} />
    </Card>
  );
}
