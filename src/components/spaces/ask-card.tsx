import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Txt } from '@/components/ui/txt';

interface AskCardProps {
  title: string;
  detail: string;
  answers?: ComponentProps<typeof Button>[];
  children?: ReactNode;
  testID?: string;
}

/** Something that waits for the user's answer. */
export function AskCard({ title, detail, answers, children, testID }: AskCardProps): ReactNode {
  return (
    <Card accent testID={testID}>
      <View className="gap-1">
        <Txt kind="heading">{title}</Txt>
        <Txt kind="caption">{detail}</Txt>
      </View>
      {children}
      {answers && (
        <View className="flex-row flex-wrap gap-2">
          {answers.map((answer) => (
            <Button key={answer.label} className="shrink grow" {...answer} />
          ))}
        </View>
      )}
    </Card>
  );
}
