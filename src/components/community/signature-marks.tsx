/** The choices that a post and a comment share: anonymous or named, with a badge or without. */
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Notice } from '@/components/ui/states';
import type { DraftForm } from '@/hooks/community/use-draft';
import { useNames } from '@/hooks/community/use-names';
import { useWriter } from '@/hooks/community/use-writer';
import { useWords } from '@/hooks/use-words';
import { communityWords } from '@/locales/community';
import { writingWords } from '@/locales/writing';

import { MarkButton } from './marks';

function Tick({ on, ...tick }: { label: string; on: boolean; onPress: () => void }): ReactNode {
  return (
    <MarkButton
      {...tick}
      on={on}
      icon={on ? 'checkbox' : 'square-outline'}
      tone={on ? 'accent' : 'faint'}
    />
  );
}

export function SignatureMarks({
  form: { draft, change, sending },
}: {
  form: DraftForm;
}): ReactNode {
  const t = useWords(communityWords);
  const names = useNames();
  const own = useWriter().badge;
  const badge = draft.badge ?? own;
  return (
    <View className="shrink flex-row flex-wrap justify-end">
      {badge && (
        <Tick
          label={names.badge(badge)}
          on={draft.badge !== null}
          onPress={() => sending || change({ badge: draft.badge ? null : badge })}
        />
      )}
      <Tick
        label={t('anonymous')}
        on={draft.anonymous}
        onPress={() => sending || change({ anonymous: !draft.anonymous })}
      />
    </View>
  );
}

/** For a draft whose earlier try was stored, though its answer never came. */
export function ArrivedNotice({ form }: { form: DraftForm }): ReactNode {
  const t = useWords(writingWords);
  return (
    form.arrived && (
      <Notice
        icon="checkmark-circle-outline"
        text={t('arrived')}
        action={{ label: t('arrived.clear'), onPress: form.clear }}
      />
    )
  );
}
