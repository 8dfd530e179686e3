/** Edits that were not applied: a conflict, a refusal, or a restored record that the space lacks. */
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Section } from '@/components/ui/card';
import { Notice } from '@/components/ui/states';
import { useQuestions } from '@/hooks/spaces/use-changes';
import { useLanguage, useWords } from '@/hooks/use-words';
import type { Question } from '@/lib/spaces/outbox';
import type { Space } from '@/lib/spaces/state';
import type { WordKey } from '@/lib/words/define';
import { changeWords } from '@/locales/changes';

import { AskCard } from './ask-card';
import { ChangeLines, Comparison } from './comparison';
import { differences, recordName } from './record-lines';

const SHOWN_AT_ONCE = 20;

/** The wording of the answers `theirs` and `mine`. */
function answersTo({
  reason,
  kind,
}: Question): [WordKey<typeof changeWords>, WordKey<typeof changeWords>] {
  if (reason === 'changed' || reason === 'gone') return ['useTheirs', 'useMine'];
  if (reason !== 'missing') return ['discard', 'retry'];
  return ['discard', kind === 'grant' ? 'bringBack.shared' : 'bringBack.private'];
}

export function Questions({ space }: { space: Space }): ReactNode {
  const t = useWords(changeWords);
  const language = useLanguage();
  const { questions, answer } = useQuestions(space);
  const restored = questions.filter(({ reason, kind }) => reason === 'missing' && kind === 'event');
  if (!questions.length) return null;

  function card(question: Question): ReactNode {
    const { id, kind, reason, mine, theirs } = question;
    const [yields, insists] = answersTo(question);
    const head = (side: 'mine' | 'theirs'): string =>
      question[side] ? t(side) : `${t(side)}: ${t('absent')}`;
    return (
      <AskCard
        key={id}
        testID="question"
        title={recordName(kind, theirs ?? mine, language)}
        detail={t(reason)}
        answers={[
          { label: t(insists), onPress: () => answer([question], 'mine') },
          { label: t(yields), onPress: () => answer([question], 'theirs') },
        ]}>
        {theirs || reason === 'gone' ? (
          <Comparison
            heads={[head('mine'), head('theirs')]}
            lines={differences(kind, mine, theirs, language)}
          />
        ) : (
          <ChangeLines kind={kind} before={null} after={mine} />
        )}
      </AskCard>
    );
  }

  return (
    <Section title={t('questions')}>
      <View className="gap-3">
        {restored.length > 1 && (
          <Notice
            icon="archive-outline"
            text={t('allAtOnce', { count: restored.length })}
            action={{ label: t('allAtOnce.action'), onPress: () => answer(restored, 'mine') }}
          />
        )}
        {questions.slice(0, SHOWN_AT_ONCE).map(card)}
      </View>
    </Section>
  );
}
