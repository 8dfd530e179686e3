import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Txt } from '@/components/ui/txt';
import { useLanguage } from '@/hooks/use-words';
import type { Kind } from '@/lib/spaces/records';

import { type Difference, differences, recordName } from './record-lines';

interface ComparisonProps {
  heads: [string, string];
  lines: readonly Difference[];
}

/** Two states of a record side by side, in the lines where they differ. */
export function Comparison({ heads, lines }: ComparisonProps): ReactNode {
  return (
    <View className="gap-2" testID="comparison">
      <View aria-hidden className="flex-row gap-3 border-b border-rule pb-1">
        {heads.map((head) => (
          <Txt key={head} kind="strong" size={14} className="flex-1">
            {head}
          </Txt>
        ))}
      </View>
      {lines.map(({ label, one = '–', other = '–' }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}. ${heads[0]}: ${one}. ${heads[1]}: ${other}`}>
          <Txt kind="caption">{label}</Txt>
          <View className="flex-row gap-3">
            <Txt className="min-w-0 flex-1">{one}</Txt>
            <Txt className="min-w-0 flex-1">{other}</Txt>
          </View>
        </View>
      ))}
    </View>
  );
}

interface ChangeLinesProps {
  kind: Kind;
  before: object | null;
  after: object | null;
}

/** What a change did, a line for each thing. A record that came or went is given whole. */
export function ChangeLines({ kind, before, after }: ChangeLinesProps): ReactNode {
  const language = useLanguage();
  // A record that came or went is already headed by its name.
  const heading = before && after ? undefined : recordName(kind, after ?? before, language);
  const lines = differences(kind, before, after, language).filter(
    ({ one, other }) => (one ?? other) !== heading
  );
  return (
    <View className="gap-0.5">
      {lines.map(({ label, one, other }) => (
        <Txt key={label} size={14}>
          <Txt kind="caption">{label} </Txt>
          {before && after ? `${one ?? '–'} → ${other ?? '–'}` : (one ?? other)}
        </Txt>
      ))}
    </View>
  );
}
